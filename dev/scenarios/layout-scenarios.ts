import {
  addSampleData,
  addSpot,
  endActiveSession,
  selectUsUnits,
  setSessionTime,
  setTime,
  startAtSpot,
} from './actions';
import type { Scenario } from './scenario';
import { setOnboardingStep } from './settings-scenarios';

const LONG_NAME = { name: 'Internationales Congress Centrum Parkway' };
const PARKED = [
  startAtSpot(LONG_NAME),
  setSessionTime('plannedLeaveAt', '12:10'),
  setTime('11:25'),
];

const MAIN_SCREENS: Scenario[] = [
  { name: 'onboarding', setup: setOnboardingStep(3, 'undetermined') },
  { name: 'home', setup: [addSpot(LONG_NAME)] },
  { name: 'start', setup: [addSpot(LONG_NAME)], steps: ['Start parking here'] },
  {
    name: 'start-custom',
    steps: [
      'Start parking here',
      'Not hourly?',
      'Price rises with time',
      { scrollTo: 'Rates on the sign' },
    ],
  },
  { name: 'session', setup: PARKED },
  { name: 'session-actions', setup: PARKED, steps: [{ scrollTo: 'Parked for' }] },
  { name: 'leave-time', setup: PARKED, steps: ['Leave time'] },
  { name: 'summary', setup: PARKED, steps: ['End'] },
  { name: 'history', setup: [addSampleData, ...PARKED, endActiveSession], steps: ['History'] },
  { name: 'spots', setup: [addSampleData, ...PARKED], steps: ['Spots'] },
  { name: 'spot-editor', setup: [addSpot(LONG_NAME)], steps: ['Spots', LONG_NAME.name] },
  { name: 'settings', steps: ['Settings'] },
];

/** The main screens with long names and 12-hour times, on a small phone and with large text. */
export const LAYOUT_SCENARIOS: Scenario[] = (['small', 'large-text'] as const).flatMap((display) =>
  MAIN_SCREENS.map(({ name, setup = [], steps }) => ({
    name: `${display}-${name}`,
    display,
    setup: [selectUsUnits, ...setup],
    steps,
  })),
);
