import type { TipCategory } from '@fivetill/contract';

import type { Tone } from '@/constants/colors';

type CategoryDisplay = { label: string; tone: Tone; placeholder: string };

export const CATEGORY_DISPLAYS: Record<TipCategory, CategoryDisplay> = {
  free_hours: {
    label: 'Free hours',
    tone: 'success',
    placeholder: 'Where and when is parking free?',
  },
  cheaper_rate: {
    label: 'Cheaper rate',
    tone: 'success',
    placeholder: 'What’s the rate, and how do you get it?',
  },
  validation: {
    label: 'Validation',
    tone: 'accent',
    placeholder: 'Who validates tickets, and for how long?',
  },
  entrance: { label: 'Entrance', tone: 'warning', placeholder: 'Which way in works best?' },
  other: { label: 'Other', tone: 'neutral', placeholder: 'What should other drivers know?' },
};
