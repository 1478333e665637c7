import { findControl } from '@fivetill/dev/browser/find-control';
import { test as baseTest, type Page } from '@playwright/test';

function createPreview(page: Page) {
  const phone = page.getByRole('main');
  return {
    phone,
    async tapControls(...labels: string[]) {
      for (const label of labels) await findControl(phone, label).click();
    },
    async tapSimulator(...labels: string[]) {
      for (const label of labels) await findControl(page.getByRole('complementary'), label).click();
    },
    fillField: (label: string, text: string) => phone.getByLabel(label, { exact: true }).fill(text),
  };
}

/** Each test gets a new browser profile, which is a fresh install. */
export const test = baseTest.extend<{ preview: ReturnType<typeof createPreview> }>({
  async preview({ page }, runTest) {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await page.goto('/');
    await runTest(createPreview(page));
    baseTest.expect(errors).toEqual([]);
  },
});
