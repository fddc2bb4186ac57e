import path from 'node:path';

import { chromium } from '@playwright/test';
import { build } from 'esbuild';
import { findChromium, SOFTWARE_WEBGL_FLAGS } from '../../chromium';

export interface ImageRenderer {
  /** Returns WebP files. */
  renderImages: (usdz: Uint8Array) => Promise<{ thumbnail: Buffer; topView: Buffer }>;
  close: () => Promise<void>;
}

function decodeDataUrl(dataUrl: string): Buffer {
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

/** Runs page.ts in Chromium with software WebGL, so the images do not depend on a GPU. */
export async function launchImageRenderer(): Promise<ImageRenderer> {
  const bundle = await build({
    entryPoints: [path.join(__dirname, 'page.ts')],
    bundle: true,
    write: false,
  });
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: SOFTWARE_WEBGL_FLAGS,
  });
  const page = await browser.newPage();
  await page.addScriptTag({ content: bundle.outputFiles[0].text });
  return {
    renderImages: async (usdz) => {
      const { thumbnailUrl, topViewUrl } = await page.evaluate(
        (usdzBase64) => window.renderCatalogImages(usdzBase64),
        Buffer.from(usdz).toString('base64'),
      );
      return { thumbnail: decodeDataUrl(thumbnailUrl), topView: decodeDataUrl(topViewUrl) };
    },
    close: () => browser.close(),
  };
}
