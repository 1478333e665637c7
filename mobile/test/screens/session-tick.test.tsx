import { screen } from '@testing-library/react-native';

import { AppText } from '@/components/app-text';

import { advanceTo, pressControl, renderWithSession } from '../support/render-app';

jest.mock('@/components/app-text', () => ({
  AppText: jest.fn(jest.requireActual('@/components/app-text').AppText),
}));

/** Lists the texts that render during the tick from 10:25:07 to 10:25:08. */
async function recordTextsOfOneTick(device) {
  await advanceTo(device, '10:25:07');
  jest.mocked(AppText).mockClear();
  await advanceTo(device, '10:25:08');
  return jest.mocked(AppText).mock.calls.map(([props]) => props.children);
}

it('re-renders only the timer on a tick', async () => {
  const { device } = await renderWithSession();

  expect(await recordTextsOfOneTick(device)).toEqual([
    'Next charge in',
    '34:52',
    '+$2.00 at 11:00',
  ]);
});

it('renders nothing on a tick while Session is off screen', async () => {
  const { device } = await renderWithSession();
  await pressControl('Spots');

  expect(await recordTextsOfOneTick(device)).toEqual([]);
});

it('gives screen readers the countdown in whole minutes', async () => {
  const { device } = await renderWithSession();

  await advanceTo(device, '10:25:08');

  expect(screen.getByLabelText('Next charge in 34 min, +$2.00 at 11:00')).toBeOnTheScreen();
});
