import { addSampleData, pickTime, setDevice, setPermission, setTime, startAtSpot } from './actions';
import type { Scenario, ScenarioAction, UserInput } from './scenario';

const OPEN_FORM = 'Start parking here';
const ENTER_RATE: UserInput[] = [OPEN_FORM, { fill: 'Hourly rate', text: '3.00' }];
const ENTER_SIGN: UserInput[] = [
  OPEN_FORM,
  'Not hourly?',
  'Price rises with time',
  { fill: 'Step 1 price', text: '2' },
  { fill: 'Step 2 price', text: '1' },
];

const neverResolvePosition: ScenarioAction = ({ device }) => {
  device.location.getPosition = () => new Promise(() => undefined);
};

export const START_SCENARIOS: Scenario[] = [
  { name: 'app-storage-error', setup: [setDevice({ isStorageFailing: true })] },
  { name: 'home-no-spots' },
  { name: 'home-nearby', setup: [addSampleData] },
  {
    name: 'home-none-nearby',
    setup: [addSampleData, setDevice({ position: { lat: 37.7, lng: -122.4 } })],
  },
  { name: 'home-locating', setup: [addSampleData, neverResolvePosition] },
  { name: 'home-no-fix', setup: [addSampleData, setDevice({ position: null })] },
  { name: 'home-location-denied', setup: [addSampleData, setPermission('location', 'denied')] },
  { name: 'home-timed-out', setup: [startAtSpot(), setTime('12:00', 1)] },
  { name: 'start-empty', steps: [OPEN_FORM] },
  { name: 'start-ad-hoc', steps: [...ENTER_RATE, '10 minutes ago'] },
  { name: 'start-saved-spot', setup: [addSampleData], steps: [OPEN_FORM] },
  { name: 'start-choose-spot', setup: [addSampleData], steps: [OPEN_FORM, 'Change spot'] },
  { name: 'start-arrival-yesterday', steps: [...ENTER_RATE, 'Arrival time', ...pickTime('22:30')] },
  { name: 'start-charge-imminent', steps: [...ENTER_RATE, 'Arrival time', ...pickTime('09:03')] },
  {
    name: 'start-invalid',
    steps: [
      OPEN_FORM,
      { fill: 'First hour', text: '2.555' },
      { fill: 'Grace', text: '75' },
      { fill: 'Usual minimum stay', text: '700' },
      { fill: 'Daily maximum', text: '-2' },
      { fill: 'Maximum stay', text: 'long' },
      { fill: 'Walk back to the car', text: '45' },
      'Start session',
      { scrollTo: 'Rate · per 60 min' },
    ],
  },
  { name: 'start-custom-templates', steps: [OPEN_FORM, 'Not hourly?'] },
  { name: 'start-custom-rates', steps: [...ENTER_SIGN, { scrollTo: 'Rates on the sign' }] },
  { name: 'start-custom-unit', steps: [...ENTER_SIGN, 'Step 2 unit'] },
  {
    name: 'start-custom-period',
    steps: [
      ...ENTER_SIGN,
      'Add evening or weekend rates',
      'Flat evening fee',
      'Start session',
      { scrollTo: 'Special rate 1' },
    ],
  },
];
