import { test as baseTest, expect } from '@playwright/test';

/** A Friday. `Date.now()` returns this time until a test sets another, and timers still run. */
const START_TIME = new Date('2027-01-08T12:00:00Z');

export const test = baseTest.extend<{ pageErrors: string[] }>({
  async page({ page }, provide) {
    await page.clock.setFixedTime(START_TIME);
    await provide(page);
  },

  /** Fails the test on a page error, a console error or a request to another origin. */
  pageErrors: [
    async ({ page, baseURL }, provide) => {
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(`Page error: ${error.message}`));
      page.on('console', (message) => {
        // React logs the error that the "crash" scenario throws into the error boundary.
        if (message.text().includes('Injected failure in setInAppAlertActive')) return;
        if (message.type() === 'error') errors.push(`Console error: ${message.text()}`);
      });
      page.on('websocket', (socket) => errors.push(`WebSocket: ${socket.url()}`));
      page.on('request', (request) => {
        if (new URL(request.url()).origin !== baseURL) {
          errors.push(`Cross-origin request: ${request.url()}`);
        }
      });
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});
