import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** Fails on any console error, uncaught error or request to another host. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const previewHost = new URL(baseURL!).host;
    const problems: string[] = [];
    page.on('console', (message) => {
      if (message.type() !== 'error') return;
      problems.push(`Console error: ${message.text()} (${message.location().url})`);
    });
    page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.stack ?? error}`));
    page.on('request', (request) => {
      const { host } = new URL(request.url());
      // blob: and data: URLs have no host.
      if (host !== '' && host !== previewHost) problems.push(`External request: ${request.url()}`);
    });

    await runTest(page);

    expect(problems).toEqual([]);
  },
});
