import { launchServices, startSessionAtSpot } from '../support/test-device';

async function launchAndErase() {
  const app = await launchServices();
  const { services } = app;
  await startSessionAtSpot(services);
  await services.settings.updateSettings({ leadMin: 9, adsRemoved: true });
  await services.history.exportSessions(null);
  await services.erasure.eraseAllData();
  return app;
}

it.each(['sessions', 'spots', 'alertLogs'])('empties the %s table', async (table) => {
  const { device } = await launchAndErase();
  const database = await device.openDatabase();

  expect(await database.getAllAsync(`SELECT * FROM ${table}`, [])).toEqual([]);
});

it('cancels every alert', async () => {
  const { device } = await launchAndErase();

  expect(await device.notifications.listIds()).toEqual([]);
});

it('deletes exported files', async () => {
  const { device } = await launchAndErase();

  expect(device.fileSharing.sharedFiles).toEqual([]);
});

it('resets the settings except the purchase', async () => {
  const { services } = await launchAndErase();

  expect(await services.settings.getSettings()).toMatchObject({ leadMin: 5, adsRemoved: true });
});
