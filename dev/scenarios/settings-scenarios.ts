import type { PermissionStatus } from '@/domain/permission';

import { setDevice, setSettings } from './actions';
import type { Scenario, ScenarioAction } from './scenario';
import { buildPermissionStatuses } from '../fakes/device-state';

const ONBOARDING_STEP_NAMES = [
  'intro',
  'notifications',
  'location',
  'background',
  'bluetooth',
  'motion',
];

/** Launching with a stored step is also how an interrupted onboarding resumes. */
export function setOnboardingStep(
  onboardingStepIndex: number,
  status: PermissionStatus,
): ScenarioAction[] {
  return [
    setSettings({ isOnboardingComplete: false, onboardingStepIndex }),
    setDevice({ permissions: buildPermissionStatuses(status) }),
  ];
}

export const SETTINGS_SCENARIOS: Scenario[] = [
  ...ONBOARDING_STEP_NAMES.map((stepName, index) => ({
    name: `onboarding-${index + 1}-${stepName}`,
    setup: setOnboardingStep(index, 'undetermined'),
  })),
  {
    name: 'onboarding-exact-alarms',
    setup: setOnboardingStep(1, 'undetermined'),
    steps: ['Allow notifications'],
  },
  { name: 'onboarding-granted', setup: setOnboardingStep(2, 'granted') },
  { name: 'onboarding-denied', setup: setOnboardingStep(2, 'denied') },
  { name: 'onboarding-blocked', setup: setOnboardingStep(3, 'blocked') },
  { name: 'settings-default', steps: ['Settings'] },
  { name: 'settings-end', steps: ['Settings', { scrollTo: 'Preferences' }] },
  {
    name: 'settings-all-skipped',
    setup: [setDevice({ permissions: buildPermissionStatuses('undetermined') })],
    steps: ['Settings'],
  },
  { name: 'settings-lead-time', steps: ['Settings', 'Warn me before a charge'] },
  { name: 'settings-theme', steps: ['Settings', 'Theme'] },
  {
    name: 'settings-currency',
    steps: ['Settings', 'Currency', { fill: 'Search currencies', text: 'kron' }],
  },
  { name: 'settings-erase', steps: ['Settings', 'Erase all data'] },
];
