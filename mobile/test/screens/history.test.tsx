import { screen } from '@testing-library/react-native';

import { buildCustomTariff, buildStep } from '../support/builders';
import { storeEndedSession } from '../support/history';
import {
  advanceTo,
  fillField,
  pickTime,
  pressControl,
  pressControls,
  renderApp,
  renderWithSession,
  runAndSettle,
} from '../support/render-app';
import { createTestDevice, openAppAt } from '../support/test-device';

async function endSessionAt(time: string, spotOverrides = {}) {
  const app = await renderWithSession(spotOverrides);
  await advanceTo(app.device, time);
  await pressControl('End');
  return app;
}

async function openHistory(sessions: object[], device = createTestDevice()) {
  for (const session of sessions) await storeEndedSession(device, session);
  const app = await renderApp({ device });
  await pressControl('History');
  return app;
}

describe('Summary', () => {
  it('shows the duration, the billed hours and the total', async () => {
    await endSessionAt('11:57');

    expect(screen.getByLabelText('Duration: 1:57')).toBeOnTheScreen();
    expect(screen.getByLabelText('Billed hours: 2 × $2.00')).toBeOnTheScreen();
    expect(screen.getByText('$4.00')).toBeOnTheScreen();
  });

  it('shows no billed hours for a custom tariff', async () => {
    await endSessionAt('11:57', { tariff: buildCustomTariff([buildStep(0, 30, 100)]) });

    expect(screen.queryByText('Billed hours')).toBeNull();
  });

  it('says when the driver left shortly before a charge', async () => {
    await endSessionAt('11:57');

    expect(screen.getByText('Left 3 min before the next $2.00')).toBeOnTheScreen();
  });

  it('saves the note and leads to History', async () => {
    await endSessionAt('11:57');
    await fillField('Note', 'Client visit');

    await pressControl('Done');

    expect(screen.getByText('10:00 – 11:57 · Client visit')).toBeOnTheScreen();
  });

  it('saves the amount paid', async () => {
    await endSessionAt('11:57');
    await fillField('Amount paid', '4.50');

    await pressControl('Done');

    expect(screen.getByRole('button', { name: /^Office garage.*\$4\.50$/ })).toBeOnTheScreen();
  });

  it.each([
    ['11:58', 'History'],
    ['12:10', 'Ready to park'],
  ])('is followed, on reopening the app at %s, by %s', async (time, expectedTitle) => {
    const { device } = await endSessionAt('11:57');
    await pressControl('Done');

    await runAndSettle(() => openAppAt(device, time));

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('resumes the session', async () => {
    await endSessionAt('11:57');

    await pressControl('Resume');

    expect(screen.getByText('Parked since 10:00')).toBeOnTheScreen();
  });

  it('lets the driver correct the end time after a timeout', async () => {
    const { device } = await renderWithSession();
    await advanceTo(device, '2027-01-07T12:00');
    await pressControls('Review', 'Set when I left', 'Left');
    await pickTime('12:30');

    await pressControl('Save changes');

    expect(screen.getByLabelText('Billed hours: 3 × $2.00')).toBeOnTheScreen();
  });
});

describe('History', () => {
  it('groups sessions by day, newest first', async () => {
    await openHistory([
      { arrival: '2027-01-04T08:00' },
      { arrival: '07:00' },
      { arrival: '08:00' },
    ]);

    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);

    expect(headings).toEqual(['History', 'Today', 'Monday 4 January']);
  });

  it('marks a session that ended on the next day', async () => {
    await openHistory([{ arrival: '2027-01-05T23:45' }]);

    expect(screen.getByText('23:45 – 00:15 next day · 0:30')).toBeOnTheScreen();
  });

  it('shows one total per currency', async () => {
    await openHistory([
      { arrival: '06:00' },
      { arrival: '07:00' },
      { arrival: '08:00', currency: 'EUR' },
    ]);

    expect(screen.getByText('$4.00 + €2.00')).toBeOnTheScreen();
  });

  it('shows the month whose bar is tapped', async () => {
    await openHistory([{ arrival: '2026-11-03T08:00' }]);

    await pressControl('November');

    expect(screen.getByText('November · 1 session')).toBeOnTheScreen();
  });

  it('shows an entered paid amount in place of the estimate', async () => {
    await openHistory([{ arrival: '08:00' }]);
    await pressControls('Unsaved spot', 'Edit times');
    await fillField('Amount paid', '3,50');

    await pressControls('Save changes', 'Back');

    expect(screen.getByRole('button', { name: /^Unsaved spot.*\$3\.50$/ })).toBeOnTheScreen();
  });

  it('refuses a corrected end time in the future', async () => {
    await openHistory([{ arrival: '08:00' }]);
    await pressControls('Unsaved spot', 'Edit times', 'Left');
    await pickTime('15:00');

    await pressControl('Save changes');

    expect(screen.getByRole('alert')).toHaveTextContent(/between your arrival and now/);
  });

  it('deletes a session after confirmation', async () => {
    await openHistory([{ arrival: '08:00' }]);

    await pressControls('Unsaved spot', 'Delete session', 'Delete');

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });

  it('shares the chosen month', async () => {
    const { device } = await openHistory([{ arrival: '08:00' }]);

    await pressControls('Export', 'January 2027');

    expect(device.fileSharing.sharedFiles).toMatchObject([
      { fileName: 'fivetill-parking-2027-01.csv' },
    ]);
  });

  it('reports a failed export', async () => {
    await openHistory([{ arrival: '08:00' }], createTestDevice({ isSharingFailing: true }));

    await pressControls('Export', 'Everything');

    expect(screen.getByText(/^Couldn’t export/)).toBeOnTheScreen();
  });

  it('recovers from a storage error on retry', async () => {
    const { device } = await renderApp();
    device.state.setState({ isStorageFailing: true });
    await pressControl('History');
    device.state.setState({ isStorageFailing: false });

    await pressControl('Try again');

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });
});
