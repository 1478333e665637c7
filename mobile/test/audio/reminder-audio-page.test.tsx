import { screen } from '@testing-library/react-native';

import { saveRecording } from './recording-helpers';
import { fillField, pressControls, renderApp, runAndSettle } from '../support/render-app';

const TEXT_LABEL = 'What should it say?';

async function openPage(prepare?) {
  const app = await renderApp({ prepare });
  await pressControls('Settings', 'Reminder audio');
  return app;
}

function openPageWithRecording() {
  return openPage((services, device) => saveRecording({ services, device }));
}

function openPageWithMicrophone(status, promptResult = 'granted') {
  return openPage((_services, device) => {
    device.permissions.setStatus('microphone', status);
    device.state.setState({ promptResult });
  });
}

async function recordFor(device, durationMs) {
  await pressControls('Record pay alert', 'Start recording');
  await runAndSettle(() => device.clock.advanceBy(durationMs));
}

async function typePayAlert(text) {
  await pressControls('Type text for pay alert');
  await fillField(TEXT_LABEL, text);
}

it('starts with the notification sound for both reminders', async () => {
  await openPage();

  expect(screen.getAllByText('Notification sound')).toHaveLength(2);
});

it('says when a clip is heard', async () => {
  await openPage();

  expect(screen.getByText('Plays while Fivetill is on screen')).toBeOnTheScreen();
});

describe('the microphone', () => {
  it('is requested on the first Record and not before', async () => {
    const { device } = await openPageWithMicrophone('undetermined');
    expect(await device.permissions.getStatus('microphone')).toBe('undetermined');

    await pressControls('Record pay alert');

    expect(await device.permissions.getStatus('microphone')).toBe('granted');
  });

  it('when denied, shows a notice instead of the recorder', async () => {
    await openPageWithMicrophone('undetermined', 'denied');

    await pressControls('Record pay alert');

    expect(screen.getByText('The microphone is off')).toBeOnTheScreen();
    expect(screen.queryByText('Start recording')).toBeNull();
  });

  it('when blocked, leads to the system settings', async () => {
    const { device } = await openPageWithMicrophone('blocked');
    const openSystemSettings = jest.spyOn(device.permissions, 'openSystemSettings');

    await pressControls('Open settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

describe('the recorder', () => {
  it('shows the countdown and the level', async () => {
    const { device } = await openPage();

    await recordFor(device, 4000);

    expect(screen.getByLabelText(/^Time left 6 seconds/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Microphone level')).not.toHaveAccessibilityValue({ now: 0 });
  });

  it('stops at 10 seconds and says so', async () => {
    const { device } = await openPage();

    await recordFor(device, 10_000);

    expect(screen.getByLabelText('Recorded 10 seconds, Time limit reached')).toBeOnTheScreen();
  });

  it('plays a draft before it is saved', async () => {
    const { device } = await openPage();
    await recordFor(device, 4000);

    await pressControls('Stop recording', 'Listen');

    expect(device.audio.files.listFiles()).toEqual([device.audio.player.currentSource]);
  });

  it('saves a draft as the clip', async () => {
    const { device } = await openPage();
    await recordFor(device, 4000);

    await pressControls('Stop recording', 'Save recording');

    expect(screen.getByLabelText('Your recording, 4 seconds')).toBeOnTheScreen();
  });

  it('explains an interruption', async () => {
    const { device } = await openPage();
    await recordFor(device, 4000);

    await runAndSettle(() => device.audio.recorder.interruptRecording());

    expect(screen.getByText('Recording interrupted')).toBeOnTheScreen();
  });

  it('releases the microphone and leaves no file when it is closed', async () => {
    const { device } = await openPage();
    await recordFor(device, 4000);

    await pressControls('Close sheet');

    expect(device.audio.recorder.isRecording).toBe(false);
    expect(device.audio.files.listFiles()).toEqual([]);
  });
});

describe('typed text', () => {
  it('is saved without its surrounding spaces', async () => {
    await openPage();
    await typePayAlert(' Pay now ');

    await pressControls('Save');

    expect(screen.getByLabelText('Spoken text, “Pay now”')).toBeOnTheScreen();
  });

  it('is spoken before it is saved', async () => {
    const { device } = await openPage();
    await typePayAlert('Pay now');

    await pressControls('Listen');

    expect(device.audio.player.currentSource).toBe('Pay now');
  });

  it.each([
    ['Type what you’d like to hear.', ' '],
    ['Use up to 120 characters. This has 121.', 'a'.repeat(121)],
  ])('is refused with "%s"', async (expectedMessage, text) => {
    await openPage();
    await typePayAlert(text);

    await pressControls('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('stays in the field after a failed save', async () => {
    const { device } = await openPage();
    await typePayAlert('Pay now');
    device.state.setState({ isStorageFailing: true });

    await pressControls('Save');

    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('Pay now');
  });

  it('is still there when the sheet reopens', async () => {
    await openPage();
    await typePayAlert('Pay now');

    await pressControls('Close sheet', 'Type text for pay alert');

    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('Pay now');
  });

  it('is not discarded without a question', async () => {
    await openPage();
    await typePayAlert('Pay now');

    await pressControls('Close sheet', 'Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('a saved recording', () => {
  it('shows that it is playing until it ends', async () => {
    const { device } = await openPageWithRecording();
    await pressControls('Play pay alert');
    expect(screen.getByText('Playing…')).toBeOnTheScreen();

    await runAndSettle(() => device.clock.advanceBy(3000));

    expect(screen.queryByText('Playing…')).toBeNull();
  });

  it.each(['Stop pay alert', 'Back'])('stops playing on "%s"', async (label) => {
    const { device } = await openPageWithRecording();

    await pressControls('Play pay alert', label);

    expect(device.audio.player.currentSource).toBeNull();
  });

  it('reports a failed preview', async () => {
    const { device } = await openPageWithRecording();
    device.audio.player.behavior = 'fail';

    await pressControls('Play pay alert');

    expect(screen.getByText(/^Couldn’t play that/)).toBeOnTheScreen();
  });

  it.each([
    ['Delete', 0],
    ['Keep', 1],
  ])('after "%s" in the delete dialog is listed %i times', async (answer, expectedCount) => {
    await openPageWithRecording();

    await pressControls('Delete pay alert', answer);

    expect(screen.queryAllByText('Your recording')).toHaveLength(expectedCount);
  });

  it.each([
    ['Replace', 'Spoken text'],
    ['Keep', 'Your recording'],
  ])('after "%s" when saving text over it, shows "%s"', async (answer, expectedTitle) => {
    await openPageWithRecording();
    await typePayAlert('Pay now');

    await pressControls('Save', answer);

    expect(screen.getByText(expectedTitle, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('is marked if its file is missing', async () => {
    await openPage(async (services, device) =>
      device.audio.files.deleteFile(await saveRecording({ services, device })),
    );

    expect(screen.getByText('Recording missing')).toBeOnTheScreen();
  });
});
