import { chromium } from '@playwright/test';

import { BRAND_GRADIENT } from '@/config/designTokens';
import { findChromium } from '../chromium';

const OUTPUT_DIRECTORY = 'assets/images';

/** A tack pinned into the floor of a room corner, on a 100-unit canvas. */
const MARK = `
  <g fill="#fff" stroke="#fff" stroke-width="3" stroke-linejoin="round">
    <path d="M47.6 16.5 20 32.4v31.4l27.6-15.9z" opacity=".22"/>
    <path d="M52.4 16.5 80 32.4v31.4L52.4 47.9z" opacity=".38"/>
    <path d="M50 52 22.4 68 50 84l27.6-16z"/>
  </g>
  <ellipse cx="50" cy="69" rx="11" ry="6.2" fill="#DBEAFE"/>
  <ellipse cx="50" cy="69" rx="4.4" ry="2.5" fill="#93C5FD"/>
  <path d="M48.5 54h3v9L50 69.5 48.5 63z" fill="#1E3A8A"/>
  <g stroke-width="2" stroke-linejoin="round">
    <path d="M45.4 34h9.2l1 11.4q6.4 3 6.4 8.6H38q0-5.6 6.4-8.6z" fill="#FF9500" stroke="#FF9500"/>
    <rect x="40" y="28" width="20" height="7" rx="3.5" fill="#FFB340"/>
  </g>`;

function createBackground(cornerRadius: number): string {
  return `
    <linearGradient id="brand" x1="0" y1="1" x2="1" y2="0">
      <stop stop-color="${BRAND_GRADIENT[0]}"/><stop offset="1" stop-color="${BRAND_GRADIENT[1]}"/>
    </linearGradient>
    <rect width="100" height="100" rx="${cornerRadius}" fill="url(#brand)"/>`;
}

const IMAGES = [
  // The App Store refuses an icon with an alpha channel.
  { fileName: 'icon.png', size: 1024, isOpaque: true, content: createBackground(0) + MARK },
  { fileName: 'splash-icon.png', size: 512, isOpaque: false, content: createBackground(23) + MARK },
  {
    fileName: 'adaptive-icon.png',
    size: 1024,
    isOpaque: false,
    // Android launchers may crop everything outside the central 66%.
    content: `<g transform="translate(15 15) scale(.7)">${MARK}</g>`,
  },
];

async function buildIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { fileName, size, isOpaque, content } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100">${content}</svg>`);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}`, omitBackground: !isOpaque });
  }
  await browser.close();
}

void buildIcons();
