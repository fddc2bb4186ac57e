import { LIGHT_PALETTE } from '@/config/designTokens';

const { text, secondaryText, divider, link } = LIGHT_PALETTE;

/** Each section is one page and pads itself, so the margins do not depend on the print engine. */
export const DOCUMENT_STYLES = `
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; }
body {
  font: 13px/1.3 Inter, -apple-system, Roboto, Helvetica, Arial, sans-serif;
  color: ${text};
  -webkit-text-size-adjust: none;
}
section { padding: 48px 48px 0; }
section + section { break-before: page; }
header { display: flex; align-items: baseline; gap: 24px; }
h1 { flex: 1; font-size: 26px; letter-spacing: -0.4px; }
h2 { margin-bottom: 6px; font-size: 17px; }
h1, h2, td { overflow-wrap: anywhere; }
p, small, th { color: ${secondaryText}; }
small { display: block; font-size: 11px; }
figure { margin: 14px 0 20px; }
figcaption { margin-top: 8px; }
svg { display: block; width: 100%; border: 1px solid ${divider}; border-radius: 12px; font-weight: 600; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tr { break-inside: avoid; }
th, td { padding: 0 8px; border-bottom: 1px solid ${divider}; text-align: left; }
th { height: 28px; font-size: 11px; font-weight: 600; }
td { height: 46px; }
img { display: block; width: 40px; height: 40px; object-fit: contain; }
.brand, td.number { color: ${link}; font-weight: 700; }
.number { width: 44px; }
.picture { width: 56px; }
.size { width: 220px; }
.quantity { width: 72px; text-align: right; }
`;
