import { MALL_SPOT } from '../sample-data';
import {
  addSampleData,
  endActiveSession,
  pickTime,
  setDevice,
  setTime,
  startAtSpot,
} from './actions';
import type { Scenario, ScenarioAction } from './scenario';

const ENDED = [startAtSpot(), setTime('11:57'), endActiveSession];
const OPEN_DETAILS = ['History', 'Market Street Garage'];

const deleteSpots: ScenarioAction = async ({ services: { spots } }) => {
  for (const spot of await spots.listSpots()) await spots.deleteSpot(spot.id);
};

const neverResolveHistory: ScenarioAction = ({ services }) => {
  services.history.getPage = () => new Promise(() => undefined);
};

export const HISTORY_SCENARIOS: Scenario[] = [
  { name: 'summary-by-user', setup: [startAtSpot(), setTime('11:57')], steps: ['End'] },
  { name: 'summary-free', setup: [startAtSpot(MALL_SPOT), setTime('11:20')], steps: ['End'] },
  { name: 'summary-capped', setup: [startAtSpot(), setTime('18:20')], steps: ['End'] },
  { name: 'summary-timed-out', setup: [startAtSpot(), setTime('12:00', 1)], steps: ['Review'] },
  { name: 'history-loading', steps: [neverResolveHistory, 'History'] },
  { name: 'history-storage-error', steps: [setDevice({ isStorageFailing: true }), 'History'] },
  { name: 'history-empty', steps: ['History'] },
  { name: 'history-list', setup: [addSampleData, ...ENDED], steps: ['History'] },
  {
    name: 'history-mixed-overnight',
    setup: [
      addSampleData,
      startAtSpot({ name: 'Gare du Nord', currency: 'EUR' }),
      setTime('07:40', 1),
      endActiveSession,
      startAtSpot(),
    ],
    steps: ['History'],
  },
  { name: 'history-export', setup: [addSampleData], steps: ['History', 'Export'] },
  {
    name: 'history-export-failed',
    setup: [...ENDED, setDevice({ isSharingFailing: true })],
    steps: ['History', 'Export', 'Everything'],
  },
  { name: 'details-spot-deleted', setup: [...ENDED, deleteSpots], steps: OPEN_DETAILS },
  { name: 'details-delete', setup: ENDED, steps: [...OPEN_DETAILS, 'Delete session'] },
  { name: 'details-edit', setup: ENDED, steps: [...OPEN_DETAILS, 'Edit times'] },
  {
    name: 'details-edit-invalid',
    setup: ENDED,
    steps: [...OPEN_DETAILS, 'Edit times', 'Left', ...pickTime('15:00'), 'Save changes'],
  },
];
