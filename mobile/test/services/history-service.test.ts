import { HISTORY_PAGE_SIZE } from '@/services/history-service';

import { storeEndedSession } from '../support/history';
import { launchServices } from '../support/test-device';
import { parseTime } from '../support/time';

async function launchWithHistory(entries: object[]) {
  const { device, services } = await launchServices();
  const sessions = [];
  for (const entry of entries) sessions.push(await storeEndedSession(device, entry));
  return { device, history: services.history, sessions };
}

it('pages through sessions with equal arrival times without a gap or a repeat', async () => {
  const { history, sessions } = await launchWithHistory(
    Array(HISTORY_PAGE_SIZE + 5).fill({ arrival: '08:00' }),
  );

  const firstPage = await history.getPage(null);
  const secondPage = await history.getPage(firstPage.nextCursor);

  const ids = [...firstPage.sessions, ...secondPage.sessions].map(({ id }) => id);
  expect(ids.sort()).toEqual(sessions.map(({ id }) => id).sort());
});

it('sums the paid amount where there is one, even if it is 0', async () => {
  const { history } = await launchWithHistory([{ paidAmount: 550 }, { paidAmount: 0 }, {}]);

  const [{ totals }] = await history.listMonthTotals(1);

  expect(totals).toEqual([{ currency: 'USD', amount: 750, sessionCount: 3 }]);
});

it('counts a session in the local month of its arrival', async () => {
  const { history } = await launchWithHistory([{ arrival: '2026-12-31T23:50' }]);

  const months = await history.listMonthTotals(2);

  expect(months.map(({ totals }) => totals.length)).toEqual([1, 0]);
});

it('recalculates the estimate for a corrected arrival', async () => {
  const { history, sessions } = await launchWithHistory([{ arrival: '08:00' }]);
  const [{ id, endedAt }] = sessions;

  await history.correctSession(id, {
    arrivalAt: parseTime('07:00'),
    endedAt,
    paidAmount: null,
    note: null,
  });

  expect((await history.findSession(id)).estimatedCost).toBe(400);
});

it('exports only the sessions of the chosen month', async () => {
  const { device, history } = await launchWithHistory([
    { arrival: '2026-12-31T23:50', note: 'December' },
    { arrival: '08:00', note: 'January' },
  ]);
  const [{ month }] = await history.listMonthTotals(1);

  await history.exportSessions(month);

  expect(device.fileSharing.sharedFiles[0].content.match(/December|January/g)).toEqual(['January']);
});
