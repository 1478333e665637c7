import type { IconName } from '@/components/icon';
import type { PermissionKind } from '@/domain/permission';

export type OnboardingStep = {
  title: string;
  message: string;
  /** Null shows the countdown ring in place of an icon. */
  icon: IconName | null;
  /** An example of what the driver gains, drawn as a notification. */
  example: { title: string; body: string };
  /** The permissions to request, in order. Empty for the introduction. */
  permissionKinds: PermissionKind[];
  buttonLabel: string;
};

export const ONBOARDING_STEPS: OnboardingStep[] = [
  {
    title: 'Stop paying an hour for five minutes',
    message:
      'Fivetill notices when you park, keeps time and cost in view, and warns you before the next fee.',
    icon: 'car-sport',
    example: { title: 'Parked for 1:55', body: 'Your next fee is 5 minutes away.' },
    permissionKinds: [],
    buttonLabel: 'Get started',
  },
  {
    title: 'Know before the next hour starts',
    message: 'Alerts come from your phone, so they work underground and offline.',
    icon: null,
    example: { title: 'Next hour starts in 5 min', body: 'Leave now to skip another fee.' },
    permissionKinds: ['notifications', 'exactAlarms'],
    buttonLabel: 'Allow notifications',
  },
  {
    title: 'Start at your usual spot with one tap',
    message:
      'With your location we offer saved spots nearby and show how far away your car is. Your exact position stays on your phone.',
    icon: 'navigate',
    example: { title: 'You’re at a saved spot', body: 'One tap starts the timer.' },
    permissionKinds: ['location'],
    buttonLabel: 'Allow location',
  },
  {
    title: 'Never forget to start the timer',
    message:
      'Allow location all the time, and we notice you parking even when Fivetill isn’t open. You can set hours for it, or pause it.',
    icon: 'location',
    example: { title: 'Did you just park?', body: 'You arrived at a saved spot.' },
    permissionKinds: ['backgroundLocation'],
    buttonLabel: 'Allow all the time',
  },
  {
    title: 'Let your car tell us you’ve parked',
    message:
      'When your car’s Bluetooth disconnects, we ask if you parked. Choose your car in Settings.',
    icon: 'bluetooth',
    example: { title: 'Did you just park?', body: 'Your car disconnected.' },
    permissionKinds: ['bluetooth'],
    buttonLabel: 'Allow Bluetooth',
  },
  {
    title: 'Drive off, and the timer stops itself',
    message:
      'Motion tells driving from walking, so we notice you parking anywhere and end the session when you leave.',
    icon: 'walk',
    example: { title: 'Session ended', body: 'You drove away.' },
    permissionKinds: ['motion'],
    buttonLabel: 'Allow motion',
  },
];
