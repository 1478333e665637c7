import fc from 'fast-check';

import { DAY_MS, MINUTE_MS } from '@/domain/time';

import { buildSession } from './builders';
import { parseTime } from './time';

export const PROPERTY_OPTIONS = { seed: 20270106, numRuns: 150 };

const priceArbitrary = fc.oneof(fc.constant(0), fc.integer({ min: 1, max: 900 }));
const dailyMaxArbitrary = fc.option(fc.integer({ min: 1, max: 9000 }), { freq: 2 });
const timeOfDayArbitrary = fc.constantFrom('00:00', '02:30', '07:00', '12:15', '18:00', '23:59');

const stepsArbitrary = fc
  .array(
    fc.record({
      durationMin: fc.integer({ min: 5, max: 240 }),
      unitMin: fc.constantFrom(null, 5, 15, 20, 30, 60, 120),
      price: priceArbitrary,
    }),
    { minLength: 1, maxLength: 4 },
  )
  .map((rows) =>
    rows.map(({ unitMin, price }, index) => ({
      startOffsetMin: rows.slice(0, index).reduce((total, row) => total + row.durationMin, 0),
      unitMin,
      price,
    })),
  );

export const hourlyTariffArbitrary = fc.record({
  kind: fc.constant('hourly'),
  hourlyRate: priceArbitrary,
  firstHourRate: fc.option(priceArbitrary),
  dailyMax: dailyMaxArbitrary,
});

export const customTariffArbitrary = fc.record({
  kind: fc.constant('custom'),
  steps: stepsArbitrary,
  periods: fc.array(
    fc.record({
      weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
      startTime: timeOfDayArbitrary,
      endTime: timeOfDayArbitrary,
      steps: stepsArbitrary,
    }),
    { maxLength: 3 },
  ),
  freeExitMin: fc.constantFrom(0, 10, 30),
  dailyMax: dailyMaxArbitrary,
});

export const elapsedMsArbitrary = fc.integer({ min: 0, max: DAY_MS });

/** An ordinary day and the evening before each clock change. */
const arrivalArbitrary = fc
  .tuple(fc.constantFrom('10:00', '2027-03-13T12:00', '2027-11-06T12:00'), elapsedMsArbitrary)
  .map(([time, offsetMs]) => parseTime(time) + offsetMs);

export const sessionArbitrary = fc
  .record({
    tariff: fc.oneof(hourlyTariffArbitrary, customTariffArbitrary),
    arrivalAt: arrivalArbitrary,
    graceMin: fc.integer({ min: 0, max: 60 }),
    minStayMin: fc.constantFrom(0, 45, 120),
    walkDurationMin: fc.integer({ min: 0, max: 30 }),
    maxStayMin: fc.option(fc.integer({ min: 1, max: 1440 })),
    paidOffsetMin: fc.option(fc.integer({ min: 0, max: 600 })),
  })
  .map(({ paidOffsetMin, ...fields }) =>
    buildSession({
      ...fields,
      paidAt: paidOffsetMin === null ? null : fields.arrivalAt + paidOffsetMin * MINUTE_MS,
    }),
  );
