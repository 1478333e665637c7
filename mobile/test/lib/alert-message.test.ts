import { planAlerts } from '@/domain/alert-plan';
import { buildAlertMessage } from '@/lib/alert-message';
import { Formatter } from '@/lib/formatter';

import { buildHourlyTariff, buildSession } from '../support/builders';
import { parseTime } from '../support/time';

const formatter = new Formatter({
  languageTag: 'en-US',
  currency: 'USD',
  uses24HourClock: true,
  usesMetricUnits: true,
});

function buildFirstMessage(overrides, time = '10:05') {
  const session = buildSession(overrides);
  const [alert] = planAlerts(session, 5, parseTime(time));
  return buildAlertMessage(alert, { session, deliveryAt: alert.triggerAt, formatter });
}

it('names the boundary and the amount in a pre-charge alert', () => {
  expect(buildFirstMessage({})).toEqual({
    title: 'Next hour starts in 5 min',
    body: 'Leave by 11:00 to save $2.00.',
  });
});

it('quotes only the amount that remains under dailyMax', () => {
  const { body } = buildFirstMessage({ tariff: buildHourlyTariff({ dailyMax: 250 }) });

  expect(body).toBe('Leave by 11:00 to save $0.50.');
});

it('rounds the leave-by time down', () => {
  const { body } = buildFirstMessage({ arrivalAt: parseTime('10:00:59') });

  expect(body).toContain('Leave by 11:00');
});

it.each([
  ['12:10', '10:30', 'Leave by 12:00 to save $2.00.'],
  ['12:00', '10:30', 'Leave by 12:00 to save $2.00.'],
  ['12:15', '10:30', 'Parking until then comes to $6.00. Staying past 13:00 adds $2.00.'],
  ['10:40', '10:05', 'Parking until then comes to $2.00. Staying past 11:00 adds $2.00.'],
  ['12:10', '12:02', 'Parking until then comes to $6.00. Staying past 13:00 adds $2.00.'],
])('words a plan for %s saved at %s as "%s"', (plannedTime, time, expectedBody) => {
  const { body } = buildFirstMessage({ plannedLeaveAt: parseTime(plannedTime) }, time);

  expect(body).toBe(expectedBody);
});

it('says to start walking when walkDurationMin is set', () => {
  expect(buildFirstMessage({ walkDurationMin: 10 }).body).toContain('Start walking back now.');
});

it('includes the bay note', () => {
  expect(buildFirstMessage({ bayNote: 'B2, row F' }).body).toContain('Your car: B2, row F');
});

it('names a maximum stay as a time limit', () => {
  expect(buildFirstMessage({ maxStayMin: 30 })).toEqual({
    title: 'Time limit in 5 min',
    body: 'Move your car by 10:30.',
  });
});

it('names paidUntilAt as the end of the ticket', () => {
  expect(buildFirstMessage({ paidUntilAt: parseTime('10:30') }).title).toBe('Ticket ends in 5 min');
});
