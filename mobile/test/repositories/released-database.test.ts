import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createTestDevice, launchServices, listPendingTimes } from '../support/test-device';

async function launchOnDump(fileName: string) {
  const device = createTestDevice();
  const database = await device.openDatabase();
  await database.execAsync(readFileSync(path.join(__dirname, 'fixtures', fileName), 'utf8'));
  return launchServices(device);
}

describe.each(['version-4.sql'])('a database restored from %s', (fileName) => {
  it('has its spot', async () => {
    const { services } = await launchOnDump(fileName);

    expect(await services.spots.listSpots()).toMatchObject([
      { name: 'Riverside Mall', paymentApp: { scheme: 'mypark://' }, tariff: { kind: 'custom' } },
    ]);
  });

  it('has its history', async () => {
    const { services } = await launchOnDump(fileName);

    const { sessions } = await services.history.getPage(null);

    expect(sessions).toMatchObject([{ estimatedCost: 600, paidAmount: 650, note: 'Café' }]);
  });

  it('has its settings', async () => {
    const { services } = await launchOnDump(fileName);

    expect(await services.settings.getSettings()).toMatchObject({ leadMin: 10, adsRemoved: true });
  });

  it('has its audio clip', async () => {
    const { services } = await launchOnDump(fileName);

    expect(await services.audio.listClips()).toMatchObject([{ ttsText: 'Time to pay' }]);
  });

  it('schedules the alerts of its active session', async () => {
    const { device } = await launchOnDump(fileName);

    expect(listPendingTimes(device)).toEqual(['11:45', '12:15']);
  });
});
