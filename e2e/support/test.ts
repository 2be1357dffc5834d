import { test as baseTest, expect } from "@playwright/test";

/** Fails a test during which the page throws an uncaught error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors: string[] = [];
    page.on("pageerror", (error) => pageErrors.push(error.message));
    // Against the development server, an edit would otherwise reload the page during a test.
    await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
