import type { FakeDevice } from '@fivetill/dev/fakes/fake-device';
import { FakeDialogHost } from '@fivetill/dev/fakes/ui/fake-dialogs';
import { createFakeUi } from '@fivetill/dev/fakes/ui/fake-ui';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { SpotDraft } from '@/domain/spot';
import { createServices, type Services } from '@/services/create-services';
import { createApp } from '@/start-app';

import { createTestDevice, flushPromises, startSessionAtSpot } from './test-device';
import { parseTime } from './time';

type RenderOptions = {
  device?: FakeDevice;
  ui?: ReturnType<typeof createFakeUi>;
  /** Stores data before the app launches. Onboarding is complete unless this resets it. */
  prepare?: (services: Services, device: FakeDevice) => Promise<unknown>;
};

/** A render can mount a query whose result mounts another; the deepest screen takes three. */
const QUERY_DEPTH = 4;
const CONTROL_ROLE = /^(button|tab|radio|checkbox)$/;

/** Launches and renders the whole app on a fake device. */
export async function renderApp({
  device = createTestDevice(),
  ui = createFakeUi(),
  prepare,
}: RenderOptions = {}) {
  const earlierServices = createServices(device);
  await earlierServices.settings.updateSettings({ isOnboardingComplete: true });
  await prepare?.(earlierServices, device);
  await flushPromises();

  const { App, services } = createApp(device, ui);
  await render(
    <>
      <App />
      <FakeDialogHost dialogs={ui.dialogs} />
    </>,
  );
  await runAndSettle(() => undefined);
  return { device, ui, services };
}

/** Renders the app with a session that arrived at "Office garage" at 10:00. */
export function renderWithSession(spotOverrides: Partial<SpotDraft> = {}, device?: FakeDevice) {
  return renderApp({ device, prepare: (services) => startSessionAtSpot(services, spotOverrides) });
}

/** Runs `action`, then waits for the writes, reads and renders that follow from it. */
export async function runAndSettle(action: () => unknown) {
  await act(async () => {
    await action();
  });
  for (let depth = 0; depth < QUERY_DEPTH; depth += 1) await act(flushPromises);
}

/** Presses the control whose label is `label`, or starts with it before a comma. */
export async function pressControl(label: string) {
  const name = new RegExp(`^${label.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}(,|$)`);
  const control = screen.getByRole(CONTROL_ROLE, { name });
  await fireEvent.press(control);
  await runAndSettle(() => undefined);
}

export async function pressControls(...labels: string[]) {
  for (const label of labels) await pressControl(label);
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await runAndSettle(() => undefined);
}

/** getByRole recognizes only the iOS switch. */
function getSwitch(label: string) {
  return screen.getAllByLabelText(label).find(({ props }) => props.accessibilityRole === 'switch');
}

export function isSwitchOn(label: string): boolean {
  const { props } = getSwitch(label);
  return Platform.OS === 'android' ? props.on : props.value;
}

export async function setSwitch(label: string, isOn: boolean) {
  await fireEvent(getSwitch(label), 'valueChange', isOn);
  await runAndSettle(() => undefined);
}

/** Answers the open time picker. */
export async function pickTime(time: string) {
  await fillField('Time as HH:MM', time);
  await pressControl('Set time');
}

/** Moves the clock to `time` with the app on screen. */
export function advanceTo(device: FakeDevice, time: string) {
  return runAndSettle(() => device.clock.setNow(parseTime(time)));
}
