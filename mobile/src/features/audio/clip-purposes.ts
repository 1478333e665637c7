import type { IconName } from '@/components/icon';
import type { ClipPurpose } from '@/domain/audio-clip';

type PurposeDetails = {
  icon: IconName;
  title: string;
  /** `title` as it reads inside a sentence. */
  name: string;
  description: string;
  exampleText: string;
};

export const PURPOSE_DETAILS: Record<ClipPurpose, PurposeDetails> = {
  park_prompt: {
    icon: 'car-outline',
    title: 'Park prompt',
    name: 'park prompt',
    description: 'When Fivetill thinks you’ve just parked',
    exampleText: 'Did you just park?',
  },
  pay_alert: {
    icon: 'alarm-outline',
    title: 'Pay alert',
    name: 'pay alert',
    description: 'Before a charge, leave time or time limit',
    exampleText: 'Time to pay or move the car.',
  },
};
