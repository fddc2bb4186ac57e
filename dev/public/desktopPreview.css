.desktop-preview {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  padding: 12px;
  background: #e2e8f0;
  color: #0f172a;
  font:
    13px/1.45 system-ui,
    sans-serif;
}

.desktop-preview .phone {
  position: relative;
  flex: none;
  overflow: hidden;
  border: 10px solid #111113;
  border-radius: 16px;
  background: #f2f2f7;
  box-shadow: 0 20px 50px #0f172a40;
}

.desktop-preview iframe {
  display: block;
  max-height: calc(100vh - 44px);
  border: 0;
}

/* A shorter window shrinks the screen to that of a phone with a home button. */
@media (min-height: 781px) {
  .desktop-preview .edge-to-edge {
    border-radius: 60px;
  }

  .desktop-preview .edge-to-edge::before,
  .desktop-preview .edge-to-edge::after {
    content: '';
    position: absolute;
    left: 50%;
    translate: -50%;
    border-radius: 20px;
    pointer-events: none;
  }

  .desktop-preview .edge-to-edge::before {
    top: 11px;
    width: 124px;
    height: 36px;
    background: #000000;
  }

  .desktop-preview .edge-to-edge::after {
    bottom: 8px;
    width: 138px;
    height: 5px;
    background: #808080;
  }
}

.desktop-preview aside {
  box-sizing: border-box;
  width: 420px;
  max-height: 100%;
  overflow: auto;
  padding: 20px 24px;
  border-radius: 24px;
  background: #ffffff;
}

.desktop-preview h1 {
  margin: 0;
  font-size: 20px;
}

.desktop-preview h2 {
  margin: 14px 0 6px;
  font-size: 14px;
}

.desktop-preview p,
.desktop-preview label {
  margin: 0;
  color: #475569;
}

.desktop-preview .buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.desktop-preview .options {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px 12px;
}

.desktop-preview button,
.desktop-preview select {
  height: 30px;
  padding: 0 9px;
  border: 1px solid #cbd5e1;
  border-radius: 8px;
  background: #f8fafc;
  color: #0f172a;
  font: inherit;
  cursor: pointer;
}

.desktop-preview select {
  width: 100%;
}

.desktop-preview button[aria-pressed='true'] {
  background: #2563eb;
  color: #ffffff;
}
