import {
  connectCar,
  disconnectCar,
  endSession,
  enterGarage,
  findPrompt,
  getPositionNorthOfGarage,
  joinWifi,
  launchPhone,
  leaveGarage,
  leaveWifi,
  listDeliveries,
  listSessions,
  moveTo,
  openApp,
  playSteps,
  PROCESS_MODES,
  sendResponse,
  startDriving,
  startSession,
  startWalking,
} from './timeline';
import { parseTime } from '../support/time';

describe.each(PROCESS_MODES)('the prompt $name', ({ isRestarting }) => {
  /** Enters the garage at 10:00, so the prompt appears at 10:03. */
  async function launchPromptedPhone() {
    const phone = await launchPhone({ isRestarting });
    await playSteps(phone, ['10:00', enterGarage, joinWifi], ['10:03']);
    return phone;
  }

  it('stores a detected session', async () => {
    const phone = await launchPromptedPhone();

    expect(await listSessions(phone)).toMatchObject([
      { state: 'detected', source: 'geofence', spotId: phone.spot.id },
    ]);
  });

  it('stores where the car stopped away from a saved spot', async () => {
    const phone = await launchPhone({ isRestarting });
    const carPosition = getPositionNorthOfGarage(5000);

    await playSteps(phone, ['10:00', moveTo(carPosition), disconnectCar]);

    expect(await listSessions(phone)).toMatchObject([{ state: 'detected', ...carPosition }]);
  });

  it.each([
    ['confirm', '10:08', '10:00'],
    ['open', '10:32', '10:00'],
    ['confirm_backdated', '10:04', '09:54'],
    ['confirm_backdated', '10:20', '10:00'],
  ] as const)('answers %s at %s with an arrival of %s', async (action, time, arrivalTime) => {
    const phone = await launchPromptedPhone();

    await playSteps(phone, [time, sendResponse(action)]);

    expect(phone.services.notificationRouter.takeDestination()).toMatchObject({
      kind: 'session_start',
      prefill: { spotId: phone.spot.id, detection: { arrivalAt: parseTime(arrivalTime) } },
    });
  });

  it('opens an ordinary Session Start 30 minutes after it appeared', async () => {
    const phone = await launchPromptedPhone();

    await playSteps(phone, ['10:33', sendResponse('confirm')]);

    expect(phone.services.notificationRouter.takeDestination()).toEqual({
      kind: 'session_start',
      prefill: {},
    });
  });

  it('deletes the detected session and its notification on the first wake after expiry', async () => {
    const phone = await launchPromptedPhone();

    await playSteps(phone, ['10:33', startWalking]);

    expect(await listSessions(phone)).toEqual([]);
    expect(await phone.device.notifications.listIds()).toEqual([]);
  });

  it('does not return after "Not now" while the driver stays for hours', async () => {
    const phone = await launchPromptedPhone();

    await playSteps(
      phone,
      ['10:04', sendResponse('dismiss')],
      ['11:00', leaveWifi],
      ['12:00', joinWifi],
      ['13:00', leaveGarage],
      ['13:01', enterGarage],
      ['14:00', connectCar],
      ['14:01', disconnectCar],
      ['17:00', openApp],
      ['18:00'],
    );

    expect(listDeliveries(phone, 'park_prompt')).toEqual(['10:03']);
  });

  it('does not return after being ignored while the driver stays', async () => {
    const phone = await launchPromptedPhone();

    await playSteps(
      phone,
      ['10:20', leaveWifi, joinWifi],
      ['11:00', leaveWifi, joinWifi],
      ['12:00'],
    );

    expect(listDeliveries(phone, 'park_prompt')).toEqual(['10:03']);
  });

  it('returns after "Not now" on the next visit', async () => {
    const phone = await launchPromptedPhone();

    await playSteps(
      phone,
      ['10:04', sendResponse('dismiss')],
      ['11:00', leaveGarage],
      ['15:00', enterGarage],
      ['16:00'],
    );

    expect(listDeliveries(phone, 'park_prompt')).toEqual(['10:03', '15:03']);
  });

  it.each([
    ['10:10', ['10:00']],
    ['10:11', ['10:00', '10:14']],
  ])('after "Not now" at 10:01, a detection at %s gives prompts at %j', async (time, expected) => {
    const phone = await launchPhone({ isRestarting });

    await playSteps(
      phone,
      ['10:00', disconnectCar],
      ['10:01', sendResponse('dismiss')],
      [time, joinWifi],
      ['10:20'],
    );

    expect(listDeliveries(phone, 'park_prompt')).toEqual(expected);
  });

  it('returns within 10 minutes when the driver has driven on and parked again', async () => {
    const phone = await launchPromptedPhone();

    await playSteps(
      phone,
      ['10:04', sendResponse('dismiss'), startDriving, leaveWifi, leaveGarage],
      ['10:08', startWalking],
    );

    expect(listDeliveries(phone, 'park_prompt')).toEqual(['10:03', '10:08']);
  });

  it('stays when the driver walks out of the spot', async () => {
    const phone = await launchPromptedPhone();

    await playSteps(phone, ['10:05', startWalking, leaveWifi, leaveGarage]);

    expect(await findPrompt(phone)).toMatchObject({ arrivalAt: parseTime('10:00') });
  });

  it('is withdrawn when the driver drives out of the spot', async () => {
    const phone = await launchPromptedPhone();

    await playSteps(phone, ['10:05', startDriving, leaveGarage]);

    expect(await phone.device.notifications.listIds()).toEqual([]);
  });

  it('is withdrawn when driving follows drive-then-walk', async () => {
    const phone = await launchPhone({ isRestarting });

    await playSteps(
      phone,
      ['09:50', startDriving],
      ['10:00', startWalking],
      ['10:01', startDriving],
    );

    expect(await phone.device.notifications.listIds()).toEqual([]);
  });

  it.each([
    ['10:39', []],
    ['10:40', ['10:43']],
  ])(
    'after an end at 10:30, entering the spot at %s gives prompts at %j',
    async (time, expected) => {
      const phone = await launchPhone({ isRestarting });

      await playSteps(
        phone,
        ['10:00', startSession],
        ['10:30', endSession],
        [time, enterGarage],
        ['11:00'],
      );

      expect(listDeliveries(phone, 'park_prompt')).toEqual(expected);
    },
  );
});
