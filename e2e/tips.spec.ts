import { expect } from '@playwright/test';

import { test } from './preview';

test('a posted tip comes back from the server after a restart', async ({ page, preview }) => {
  const { phone, tapControls, tapSimulator, fillField } = preview;
  const text = `The side gate is number ${Date.now()}.`;
  await tapSimulator('location: undetermined', 'Load sample data');
  await tapControls('Tips', 'Add tip', 'Turn on community tips', 'Entrance');
  await fillField('Your tip', text);
  await tapControls('Post tip');
  await expect(phone.getByText('Tip posted. Thank you!')).toBeVisible();

  await page.reload();
  await tapControls('Tips');

  await expect(phone.getByText(text).last()).toBeVisible();
});
