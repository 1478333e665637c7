import fc from 'fast-check';

import { MAX_PENDING_ALERT_COUNT, planAlerts } from '@/domain/alert-plan';
import { buildChargeSchedule, calculateCost } from '@/domain/charge-schedule';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import {
  customTariffArbitrary,
  elapsedMsArbitrary,
  hourlyTariffArbitrary,
  PROPERTY_OPTIONS,
  sessionArbitrary,
} from '../support/arbitraries';
import { buildCustomTariff, buildSession, buildStep } from '../support/builders';

fc.configureGlobal(PROPERTY_OPTIONS);

function listAlertedBoundaries(session) {
  return planAlerts(session, 5, session.arrivalAt)
    .filter((alert) => alert.kind === 'pre_charge')
    .map((alert) => alert.targetAt);
}

it('the cost never falls as time passes', () => {
  fc.assert(
    fc.property(
      sessionArbitrary,
      elapsedMsArbitrary,
      elapsedMsArbitrary,
      (session, elapsedMs, extraMs) => {
        const now = session.arrivalAt + elapsedMs;

        expect(calculateCost(session, now + extraMs)).toBeGreaterThanOrEqual(
          calculateCost(session, now),
        );
      },
    ),
  );
});

it('marking a session paid leaves its current cost unchanged', () => {
  fc.assert(
    fc.property(sessionArbitrary, elapsedMsArbitrary, (session, elapsedMs) => {
      const now = session.arrivalAt + elapsedMs;

      const paidCost = calculateCost({ ...session, paidAt: now }, now);

      expect(paidCost).toBe(calculateCost({ ...session, paidAt: null }, now));
    }),
  );
});

it('the hourly cost equals the closed-form formula', () => {
  fc.assert(
    fc.property(
      hourlyTariffArbitrary,
      fc.nat(60),
      elapsedMsArbitrary,
      (tariff, graceMin, elapsedMs) => {
        const session = buildSession({ tariff, graceMin });
        const hourCount = Math.max(1, Math.ceil((elapsedMs - graceMin * MINUTE_MS) / HOUR_MS));
        const firstHourRate = tariff.firstHourRate ?? tariff.hourlyRate;
        const uncappedCost = firstHourRate + (hourCount - 1) * tariff.hourlyRate;

        const cost = calculateCost(session, session.arrivalAt + elapsedMs);

        expect(cost).toBe(Math.min(uncappedCost, tariff.dailyMax ?? Infinity));
      },
    ),
  );
});

it('each hourly price rise after the minimum stay has exactly one alert', () => {
  fc.assert(
    fc.property(hourlyTariffArbitrary, fc.nat(60), fc.nat(600), (tariff, graceMin, minStayMin) => {
      const session = buildSession({ tariff, graceMin, minStayMin });
      const expectedBoundaries = Array.from(
        { length: 24 },
        (_, index) => (index + 1) * 60 + graceMin,
      )
        .filter((offsetMin) => offsetMin > minStayMin && offsetMin * MINUTE_MS < DAY_MS)
        .map((offsetMin) => session.arrivalAt + offsetMin * MINUTE_MS)
        .filter((at) => calculateCost(session, at + 1) > calculateCost(session, at));

      expect(listAlertedBoundaries(session)).toEqual(expectedBoundaries);
    }),
  );
});

it('a custom price rise lacks an alert only if it repeats a short unit or follows an alert', () => {
  fc.assert(
    fc.property(customTariffArbitrary, (tariff) => {
      const session = buildSession({ tariff });
      const alertedBoundaries = listAlertedBoundaries(session);

      const unexplainedCharges = buildChargeSchedule(session)
        .filter(({ amount, boundaryAt }) => amount > 0 && boundaryAt > session.arrivalAt)
        .filter(({ boundaryAt }) => !alertedBoundaries.includes(boundaryAt))
        .filter(({ boundaryAt, repeatUnitMin }) => {
          const previousAt = alertedBoundaries.findLast((at) => at < boundaryAt) ?? -Infinity;
          const isSpacedOut = boundaryAt - previousAt >= 30 * MINUTE_MS;
          return repeatUnitMin === null || (repeatUnitMin >= 15 && isSpacedOut);
        });

      expect(unexplainedCharges).toEqual([]);
    }),
  );
});

it('no boundary has two alerts', () => {
  fc.assert(
    fc.property(sessionArbitrary, (session) => {
      const boundaries = listAlertedBoundaries(session);

      expect(new Set(boundaries).size).toBe(boundaries.length);
    }),
  );
});

it('every alert precedes its target', () => {
  fc.assert(
    fc.property(sessionArbitrary, (session) => {
      const alerts = planAlerts(session, 5, session.arrivalAt);

      expect(alerts.filter((alert) => alert.triggerAt >= alert.targetAt)).toEqual([]);
    }),
  );
});

describe('a plan with more alerts than the OS keeps', () => {
  const steps = Array.from({ length: 12 }, (_, index) => buildStep(index * 2, 15, 100));
  const periods = ['12', '14', '16', '18', '20', '22'].map((hour) => ({
    weekdays: [3],
    startTime: `${hour}:00`,
    endTime: `${hour}:16`,
    steps: [buildStep(0, null, 50)],
  }));
  const session = buildSession({ tariff: buildCustomTariff(steps, { periods }), maxStayMin: 1440 });
  const alerts = planAlerts(session, 1, session.arrivalAt);

  it('is cut to the maximum', () => {
    expect(alerts).toHaveLength(MAX_PENDING_ALERT_COUNT);
  });

  it('keeps the time-limit alert', () => {
    expect(alerts.at(-1).kind).toBe('time_limit');
  });
});
