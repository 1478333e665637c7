import type { IconName } from '@/components/icon';

import { DEFAULT_STEP_DURATION_MIN, type PeriodValues, type StepValues } from './custom-rates-form';

/** A starting point for the editor. Prices that only the sign can supply are left empty. */
export type Template<Values> = { icon: IconName; title: string; example: string; values: Values };

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

export function buildStepValues(unitMin: number | null, price = ''): StepValues {
  return { durationMin: DEFAULT_STEP_DURATION_MIN, unitMin, price };
}

export const STEP_TEMPLATES: Template<StepValues[]>[] = [
  {
    icon: 'gift-outline',
    title: 'First hours free',
    example: 'Free for 2 hours, then by the hour',
    values: [{ ...buildStepValues(null, '0'), durationMin: 120 }, buildStepValues(60)],
  },
  {
    icon: 'timer-outline',
    title: 'Every 15 or 30 minutes',
    example: 'The same price for each short block',
    values: [buildStepValues(30)],
  },
  {
    icon: 'trending-up-outline',
    title: 'Price rises with time',
    example: 'A first-hour price, then another',
    values: [buildStepValues(null), buildStepValues(30)],
  },
  {
    icon: 'ticket-outline',
    title: 'Flat fee',
    example: 'One price, however long you stay',
    values: [buildStepValues(null)],
  },
];

export const PERIOD_TEMPLATES: Template<PeriodValues>[] = [
  {
    icon: 'partly-sunny-outline',
    title: 'Flat evening fee',
    example: 'One price per entry, until the morning',
    values: {
      weekdays: EVERY_DAY,
      startTime: '18:00',
      endTime: '07:00',
      steps: [buildStepValues(null)],
    },
  },
  {
    icon: 'moon-outline',
    title: 'Free nights',
    example: 'No charge until the morning',
    values: {
      weekdays: EVERY_DAY,
      startTime: '19:00',
      endTime: '08:00',
      steps: [buildStepValues(null, '0')],
    },
  },
  {
    icon: 'calendar-outline',
    title: 'Weekends',
    example: 'Another price on Saturday and Sunday',
    values: {
      weekdays: [6, 7],
      startTime: '00:00',
      endTime: '00:00',
      steps: [buildStepValues(null)],
    },
  },
  {
    icon: 'options-outline',
    title: 'Other days and hours',
    example: 'Choose them yourself',
    values: {
      weekdays: EVERY_DAY,
      startTime: '09:00',
      endTime: '17:00',
      steps: [buildStepValues(60)],
    },
  },
];
