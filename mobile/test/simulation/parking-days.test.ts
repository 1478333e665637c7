import { CAR_DEVICE } from '@fivetill/dev/fakes/detection/fake-bluetooth-detector';

import { setTimeOfDay } from '@/domain/time';
import { createRepositories } from '@/repositories/create-repositories';

import { Random } from './random';
import { HOME_POSITION, SimulatedDriver } from './simulated-driver';
import { SimulatedPhone } from './simulated-phone';
import { buildSpotDraft } from '../support/builders';
import { createTestDevice, launchServices } from '../support/test-device';
import { parseTime } from '../support/time';

/** `npm run test:simulation` sets this to 1,000. The two runs below share the days. */
const TOTAL_DAY_COUNT = Number(process.env.SIMULATION_DAY_COUNT ?? 40);
const DAY_COUNT = TOTAL_DAY_COUNT / 2;
const RANDOM_VALUES_PER_DAY = 200;

async function runSimulation(firstDay: string, seed: number) {
  const { device, services } = await launchServices(createTestDevice({ position: HOME_POSITION }));
  await services.settings.updateSettings({ isOnboardingComplete: true, carDevice: CAR_DEVICE });
  const spot = await services.spots.createSpot(buildSpotDraft());
  const phone = new SimulatedPhone(device, services);
  const driver = new SimulatedDriver(
    phone,
    new Random(seed, DAY_COUNT * RANDOM_VALUES_PER_DAY),
    spot,
  );

  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex += 1) {
    await driver.simulateDay(setTimeOfDay(parseTime(`${firstDay}T12:00`), '12:00', dayIndex));
  }
  return { phone, driver };
}

describe.each([
  ['spring', '2027-03-04', 1],
  ['autumn', '2027-10-28', 2],
])(`${DAY_COUNT} parking days across the %s clock change`, (_season, firstDay, seed) => {
  let phone: SimulatedPhone;
  let driver: SimulatedDriver;

  beforeAll(async () => {
    ({ phone, driver } = await runSimulation(firstDay, seed));
  }, 900_000);

  it('include alerts, restarts and failed schedule calls', () => {
    const counts = [
      phone.listDeliveredAlertIds().length,
      phone.restartCount,
      phone.failedReconciliationCount,
    ];

    expect(Math.min(...counts)).toBeGreaterThan(DAY_COUNT / 10);
  });

  it('miss no alert', () => {
    expect(phone.missedAlertIds).toEqual([]);
  });

  it('deliver no alert twice', () => {
    const ids = phone.listDeliveredAlertIds();

    expect(ids.filter((id, index) => ids.indexOf(id) !== index)).toEqual([]);
  });

  it('deliver no alert for an ended session', () => {
    expect(phone.endedSessionAlertIds).toEqual([]);
  });

  it('record every stay with its real times', async () => {
    const { history } = createRepositories(phone.device);

    const sessions = (await history.listPage(null, DAY_COUNT + 1)).reverse();

    expect(sessions.map(({ id, arrivalAt, endedAt }) => ({ id, arrivalAt, endedAt }))).toEqual(
      driver.stays,
    );
  });
});
