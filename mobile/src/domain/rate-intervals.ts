import { getISODay } from 'date-fns/getISODay';

import type { CustomTariff, RatePeriod, RateStep } from './tariff';
import { setTimeOfDay } from './time';

/** The steps that are in force during [startAt, endAt). */
export type RateInterval = { startAt: number; endAt: number; steps: RateStep[] };

type PeriodOccurrence = { startAt: number; endAt: number; period: RatePeriod };

/** Yesterday's period can wrap midnight, and 24 hours can span three dates at a clock change. */
const DAY_OFFSETS = [-1, 0, 1, 2];

/** Splits [startAt, endAt), of at most 24 hours, wherever the period in force changes. */
export function buildRateIntervals(
  tariff: CustomTariff,
  startAt: number,
  endAt: number,
): RateInterval[] {
  const occurrences = tariff.periods.flatMap((period) => listOccurrences(period, startAt));
  const findPeriod = (at: number): RatePeriod | undefined =>
    occurrences.find((occurrence) => at >= occurrence.startAt && at < occurrence.endAt)?.period;

  const edgeTimes = new Set(occurrences.flatMap((entry) => [entry.startAt, entry.endAt]));
  const changeTimes = [...edgeTimes]
    .filter((at) => at > startAt && at < endAt && findPeriod(at) !== findPeriod(at - 1))
    .sort((first, second) => first - second);

  return [startAt, ...changeTimes].map((intervalStartAt, index) => ({
    startAt: intervalStartAt,
    endAt: changeTimes[index] ?? endAt,
    steps: findPeriod(intervalStartAt)?.steps ?? tariff.steps,
  }));
}

function listOccurrences(period: RatePeriod, referenceAt: number): PeriodOccurrence[] {
  const endDayOffset = period.endTime <= period.startTime ? 1 : 0;
  return DAY_OFFSETS.map((dayOffset) => ({
    startAt: setTimeOfDay(referenceAt, period.startTime, dayOffset),
    endAt: setTimeOfDay(referenceAt, period.endTime, dayOffset + endDayOffset),
    period,
  })).filter((occurrence) => period.weekdays.includes(getISODay(occurrence.startAt)));
}
