import { screen } from '@testing-library/react-native';

import { OWN_TIP_TEXT, renderTipsTab } from './support';
import {
  fillField,
  pressControl,
  pressControls,
  renderApp,
  runAndSettle,
} from '../support/render-app';
import { createTestDevice } from '../support/test-device';

async function renderFilledForm(device = createTestDevice()) {
  const app = await renderTipsTab(device);
  await pressControls('Add tip', 'Entrance');
  await fillField('Your tip', OWN_TIP_TEXT);
  return app;
}

it('opens the form after the user opts in', async () => {
  await renderApp();

  await pressControls('Tips', 'Add tip', 'Turn on community tips');

  expect(screen.getByText('Add a tip')).toBeOnTheScreen();
});

it('lists the posted tip as the user’s own', async () => {
  await renderFilledForm();

  await pressControl('Post tip');

  expect(screen.getByText(OWN_TIP_TEXT)).toBeOnTheScreen();
  expect(screen.getByText(/today · yours$/)).toBeOnTheScreen();
});

it('posts at a typed position', async () => {
  const { server } = await renderFilledForm();
  await fillField('Latitude', '48.85837, 2.29448');

  await pressControl('Post tip');

  expect([...server.tips.values()]).toMatchObject([{ lat: 48.858, lng: 2.294 }]);
});

it('counts an emoji as one character', async () => {
  await renderFilledForm();

  await fillField('Your tip', '🚗🚗🚗');

  expect(screen.getByText('3 / 280')).toBeOnTheScreen();
});

it.each([
  ['Write your tip.', '   '],
  ['Use at least 10 characters.', 'Too short'],
  ['Use up to 280 characters.', 'a'.repeat(281)],
])('shows "%s" and posts nothing', async (message, text) => {
  const { server } = await renderFilledForm();
  await fillField('Your tip', text);

  await pressControl('Post tip');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(server.tips.size).toBe(0);
});

it('requires a category', async () => {
  await renderTipsTab();

  await pressControls('Add tip', 'Post tip');

  expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
});

it('ignores a second tap while sending', async () => {
  const { server } = await renderFilledForm();
  const unblockRequests = server.blockRequests('post');

  await pressControls('Post tip', 'Sending…');
  await runAndSettle(unblockRequests);

  expect(server.tips.size).toBe(1);
});

it('stays on Tips when a post completes after the form was closed', async () => {
  const { server } = await renderFilledForm();
  const unblockRequests = server.blockRequests('post');
  await pressControls('Post tip', 'Close');

  await runAndSettle(unblockRequests);

  expect(screen.getByText('Within 1 km')).toBeOnTheScreen();
});

it('shows an offline tip as queued', async () => {
  await renderFilledForm(createTestDevice({ isOnline: false }));

  await pressControl('Post tip');

  expect(screen.getByText('You’re offline. We’ll post it when you reconnect.')).toBeOnTheScreen();
});

it('says when a rate-limited tip will be posted', async () => {
  const { server } = await renderFilledForm();
  server.refuseRequests('post', 'rate_limited', 7200);

  await pressControl('Post tip');

  expect(screen.getByText(/^You’ve reached the limit.*after 12:00\.$/)).toBeOnTheScreen();
});

it('keeps the text in the form if it cannot be saved', async () => {
  const { device } = await renderFilledForm();
  jest.spyOn(device.tips.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

  await pressControl('Post tip');

  expect(screen.getByText(/^Couldn’t save your tip\. Your phone’s storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your tip')).toHaveDisplayValue(OWN_TIP_TEXT);
});

it('asks before discarding typed text', async () => {
  await renderFilledForm();

  await pressControl('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
