import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** Fails any flow that throws in the page or makes a request outside the preview's own origin. */
export const test = baseTest.extend({
  pageGuard: [
    async ({ context, page, baseURL }, runTest) => {
      const externalUrls = [];
      const pageErrors = [];
      await context.route(
        (url) => url.protocol.startsWith('http') && url.origin !== baseURL,
        (route) => {
          externalUrls.push(route.request().url());
          return route.abort();
        },
      );
      // A dev server's hot reload would restart the app in the middle of a flow.
      await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
      page.on('pageerror', (error) => pageErrors.push(error.message));
      await runTest();
      expect(externalUrls).toEqual([]);
      expect(pageErrors).toEqual([]);
    },
    { auto: true },
  ],
});

/** Opens the app on a fixed clock. `records` seeds the database; the other options are those of dev/devOptions.ts. */
export async function openApp(page, { records, ...options } = {}) {
  const parameters = new URLSearchParams({ now: '2027-03-22T10:00', ...options });
  if (records !== undefined) {
    await page.addInitScript(
      (json) => sessionStorage.setItem('customRecords', json),
      JSON.stringify(records),
    );
    parameters.set('demo', 'custom');
  }
  await page.goto(`/?${parameters}`);
  await page.getByRole('heading').first().waitFor({ timeout: 90_000 });
}

/** Taps a control. A string `name` matches from the start of the accessible name. */
export async function tap(page, name, role = 'button') {
  const pattern =
    typeof name === 'string'
      ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(?![\\p{L}\\d])`, 'u')
      : name;
  await page.getByRole(role, { name: pattern }).last().click();
}

export async function fillField(page, label, text) {
  await page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
}

export async function confirmDialog(page) {
  await page.getByRole('alertdialog').getByRole('button').last().click();
}
