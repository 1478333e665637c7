import type { Range } from '@/domain/range';
import type { CustomTariff, RateStep } from '@/domain/tariff';
import type { TimeOfDay } from '@/domain/time';
import {
  formatAmountField,
  formatMinutesField,
  parseAmountField,
  parseMinutesField,
} from '@/lib/field-parsers';
import type { ParsedField, ReadField } from '@/lib/form-parser';

export const MAX_STEP_COUNT = 12;
export const MAX_PERIOD_COUNT = 6;
export const STEP_DURATION_RANGE: Range = { min: 1, max: 1440 };
export const DEFAULT_STEP_DURATION_MIN = 60;
const FREE_EXIT_RANGE: Range = { min: 0, max: 600 };

/** One line of a sign. The last step lasts indefinitely, so its `durationMin` is unused. */
export type StepValues = { durationMin: number; unitMin: number | null; price: string };

export type PeriodValues = {
  weekdays: number[];
  startTime: TimeOfDay;
  endTime: TimeOfDay;
  steps: StepValues[];
};

export type CustomRatesValues = {
  steps: StepValues[];
  periods: PeriodValues[];
  freeExitMin: string;
};

export type StepListName = 'customRates.steps' | `customRates.periods.${number}.steps`;

export function formatCustomRates(tariff: CustomTariff, currency: string): CustomRatesValues {
  return {
    steps: formatSteps(tariff.steps, currency),
    periods: tariff.periods.map((period) => ({
      ...period,
      steps: formatSteps(period.steps, currency),
    })),
    freeExitMin: formatMinutesField(tariff.freeExitMin),
  };
}

export function parseCustomRates(
  values: CustomRatesValues,
  currency: string,
  readField: ReadField,
): Omit<CustomTariff, 'dailyMax'> {
  function parseSteps(name: StepListName, steps: StepValues[]): RateStep[] {
    return steps.map((step, index) => ({
      startOffsetMin: readField(
        `${name}.${index - 1}.durationMin`,
        sumDurations(steps.slice(0, index)),
      ),
      unitMin: step.unitMin,
      price: readField(`${name}.${index}.price`, parseAmountField(step.price, currency)),
    }));
  }

  // The first matching period applies, and on a sign "Saturday" overrides "every evening".
  const periods = [...values.periods.entries()]
    .sort(([, first], [, second]) => first.weekdays.length - second.weekdays.length)
    .map(([index, period]) => ({
      ...period,
      weekdays: readField(`customRates.periods.${index}.weekdays`, parseWeekdays(period.weekdays)),
      steps: parseSteps(`customRates.periods.${index}.steps`, period.steps),
    }));

  return {
    kind: 'custom',
    steps: parseSteps('customRates.steps', values.steps),
    periods,
    freeExitMin: readField(
      'customRates.freeExitMin',
      parseMinutesField(values.freeExitMin, 'Free exit', FREE_EXIT_RANGE),
    ),
  };
}

function formatSteps(steps: RateStep[], currency: string): StepValues[] {
  return steps.map((step, index) => {
    const nextStep = steps[index + 1];
    return {
      durationMin: nextStep
        ? nextStep.startOffsetMin - step.startOffsetMin
        : DEFAULT_STEP_DURATION_MIN,
      unitMin: step.unitMin,
      price: formatAmountField(step.price, currency),
    };
  });
}

function sumDurations(steps: StepValues[]): ParsedField<number> {
  const totalMin = steps.reduce((total, step) => total + step.durationMin, 0);
  if (totalMin < STEP_DURATION_RANGE.max) return { value: totalMin };
  return { error: 'This reaches 24 hours, so the next price would never apply.' };
}

function parseWeekdays(weekdays: number[]): ParsedField<number[]> {
  return weekdays.length > 0 ? { value: weekdays } : { error: 'Choose at least one day.' };
}
