import { defineConfig } from '@playwright/test';

import { STANDARD_PHONE_SIZE } from './dev/phoneMetrics';
import { findChromium, SOFTWARE_WEBGL_FLAGS } from './scripts/chromium';

const STATIC_SERVER_HOST = '127.0.0.1';
const STATIC_SERVER_PORT = 8099;
const staticServerUrl = `http://${STATIC_SERVER_HOST}:${STATIC_SERVER_PORT}`;
/** A preview that is already running. Without it, the tests build and serve their own. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  testIgnore: '**/e2e/screenshots/**',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // The limits suit software WebGL on two cores.
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: previewUrl ?? staticServerUrl,
    viewport: STANDARD_PHONE_SIZE,
    hasTouch: true,
    isMobile: true,
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Only WebGL runs on the emulated GPU: compositing the page there is far slower.
      args: [...SOFTWARE_WEBGL_FLAGS, '--disable-gpu-compositing'],
    },
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run build:preview && npx sirv dev/dist --quiet --host ${STATIC_SERVER_HOST} --port ${STATIC_SERVER_PORT}`,
        cwd: __dirname,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
        url: staticServerUrl,
        timeout: 900_000,
      },
});
