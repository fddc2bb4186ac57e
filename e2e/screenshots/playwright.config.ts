import { defineConfig } from '@playwright/test';

import { SMALL_PHONE_SIZE, STANDARD_PHONE_SIZE } from '@/dev/phoneMetrics';
import baseConfig from '@/playwright.config';

const COLOR_SCHEMES = ['light', 'dark'] as const;

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  projects: [STANDARD_PHONE_SIZE, SMALL_PHONE_SIZE].flatMap((viewport) =>
    COLOR_SCHEMES.map((colorScheme) => ({
      name: `${colorScheme}-${viewport.width}`,
      use: { viewport, colorScheme, deviceScaleFactor: 2 },
    })),
  ),
});
