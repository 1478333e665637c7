import { addSampleData, addSpot, setDevice, startAtSpot } from './actions';
import type { Scenario, ScenarioAction } from './scenario';
import { GARAGE_SSID } from '../fakes/device-state';

const OPEN_NEW_SPOT = ['Spots', 'Add a spot'];
const OPEN_GARAGE = ['Spots', 'Market Street Garage'];

export const removeMap: ScenarioAction = ({ ui }) => {
  ui.PinMap = null;
};

export const SPOT_SCENARIOS: Scenario[] = [
  { name: 'spots-empty', steps: ['Spots'] },
  { name: 'spots-list', setup: [addSampleData], steps: ['Spots'] },
  { name: 'spot-new', steps: OPEN_NEW_SPOT },
  { name: 'spot-edit', setup: [addSpot()], steps: OPEN_GARAGE },
  {
    name: 'spot-edit-detection',
    setup: [addSpot()],
    steps: [...OPEN_GARAGE, { scrollTo: 'Detection' }],
  },
  {
    name: 'spot-invalid',
    steps: [
      ...OPEN_NEW_SPOT,
      { fill: 'Latitude', text: '95' },
      { fill: 'Radius', text: '20' },
      'Save spot',
    ],
  },
  {
    name: 'spot-unsaved-changes',
    steps: [...OPEN_NEW_SPOT, { fill: 'Name', text: 'Gym' }, 'Back'],
  },
  { name: 'spot-no-map', setup: [removeMap], steps: OPEN_NEW_SPOT },
  {
    name: 'spot-no-fix',
    setup: [setDevice({ position: null })],
    steps: [...OPEN_NEW_SPOT, 'Use my position'],
  },
  { name: 'spot-no-wifi', setup: [addSpot()], steps: [...OPEN_GARAGE, 'Wi-Fi'] },
  {
    name: 'spot-wifi',
    setup: [setDevice({ wifi: { status: 'connected', ssid: GARAGE_SSID } })],
    steps: [...OPEN_NEW_SPOT, 'Wi-Fi'],
  },
  { name: 'spot-delete-in-use', setup: [startAtSpot()], steps: [...OPEN_GARAGE, 'Delete spot'] },
];
