import { createFakeUi } from '@fivetill/dev/fakes/ui/fake-ui';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';

import { AndroidTimePicker } from '@/adapters/time-picker/android-time-picker';
import { IosTimePicker } from '@/adapters/time-picker/ios-time-picker';

import {
  advanceTo,
  pressControl,
  pressControls,
  renderApp,
  runAndSettle,
} from '../support/render-app';
import { formatTime } from '../support/time';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@/adapters/device-locale', () => ({
  getDeviceLocale: () => ({ uses24HourClock: true }),
}));

const PICKED_DATE = new Date('2025-01-15T09:41');

async function openArrivalPicker(TimePicker) {
  const app = await renderApp({ ui: { ...createFakeUi(), TimePicker } });
  await pressControls('Start parking here', 'Arrival time');
  return app;
}

describe('the Android picker', () => {
  it('opens at the current value, in the phone’s clock format', async () => {
    await openArrivalPicker(AndroidTimePicker);

    const [{ mode, value, is24Hour }] = DateTimePickerAndroid.open.mock.lastCall;
    expect([mode, formatTime(value), is24Hour]).toEqual(['time', '10:00', true]);
  });

  it('does not reopen when the screen re-renders', async () => {
    const { device } = await openArrivalPicker(AndroidTimePicker);

    await advanceTo(device, '10:02');

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('reports the picked time', async () => {
    await openArrivalPicker(AndroidTimePicker);

    await runAndSettle(() =>
      DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, PICKED_DATE),
    );

    expect(screen.getByLabelText('Arrival time, 09:41')).toBeOnTheScreen();
  });
});

it('the iOS picker reports the time on its wheel once confirmed', async () => {
  await openArrivalPicker(IosTimePicker);
  await runAndSettle(() => DateTimePicker.mock.lastCall[0].onValueChange({}, PICKED_DATE));

  await pressControl('Set time');

  expect(screen.getByLabelText('Arrival time, 09:41')).toBeOnTheScreen();
});
