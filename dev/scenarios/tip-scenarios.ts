import { encodeGeohash6 } from '@fivetill/contract';

import { DAY_MS } from '@/domain/time';
import type { TipDraft } from '@/domain/tips/outbox';

import { addSpot, selectUsUnits, setDevice, setPermission, setSettings } from './actions';
import type { Scenario, ScenarioAction } from './scenario';
import { removeMap } from './spot-scenarios';
import { GARAGE_POSITION } from '../fakes/device-state';
import type { Route, SimulatedErrorCode } from '../fakes/tips/fake-tips-server';

const NEAREST_TIP_TEXT = 'Curbside bays on 4th are free after 19:00 on weekdays.';

const NEARBY_TIPS: (TipDraft & { ageInDays: number })[] = [
  { lat: 37.785, lng: -122.407, ageInDays: 2, category: 'free_hours', text: NEAREST_TIP_TEXT },
  {
    lat: 37.783,
    lng: -122.406,
    ageInDays: 8,
    category: 'validation',
    text: 'The cinema desk stamps your ticket for three free hours.',
  },
  {
    lat: 37.781,
    lng: -122.408,
    ageInDays: 22,
    category: 'entrance',
    text: 'Use the north ramp. The main one queues from 17:00.',
  },
  {
    lat: 37.789,
    lng: -122.404,
    ageInDays: 40,
    category: 'cheaper_rate',
    text: 'The roof level is half price before 09:00.',
  },
];

const OWN_TIP: TipDraft = {
  ...GARAGE_POSITION,
  category: 'entrance',
  text: 'The side gate on Jessie St opens at 6:00 and never has a line.',
};

const optIn = setSettings({ communityOptIn: true });
const goOffline = setDevice({ isOnline: false });
const removeFix = setDevice({ position: null });
const denyLocation = setPermission('location', 'denied');

const addNearbyTips: ScenarioAction = ({ device }) => {
  for (const { ageInDays, ...draft } of NEARBY_TIPS) {
    const newTip = { ...draft, id: device.generateId(), geohash6: encodeGeohash6(draft) };
    device.tips.server.addTip(newTip, device.clock.getNow() - ageInDays * DAY_MS);
  }
};

const postOwnTip: ScenarioAction = async ({ services: { tips } }) =>
  tips.sendEntry(await tips.queueTip(OWN_TIP));

const removeServer: ScenarioAction = ({ device }) => {
  device.tips.httpClient = null;
};

const storeNewerOutbox: ScenarioAction = ({ device }) =>
  device.tips.storage.setItem('tips.outbox', JSON.stringify({ version: 2 }));

function refuseRequests(
  route: Route,
  code: SimulatedErrorCode,
  retryAfterSeconds?: number,
): ScenarioAction {
  return ({ device }) => device.tips.server.refuseRequests(route, code, retryAfterSeconds);
}

function blockRequests(route: Route): ScenarioAction {
  return ({ device }) => void device.tips.server.blockRequests(route);
}

const WITH_TIPS = [optIn, addNearbyTips];
const WITH_REFUSED_TIP = [...WITH_TIPS, refuseRequests('post', 'invalid_request'), postOwnTip];
const OPEN_FORM = ['Tips', 'Add tip'];
const FILL_FORM = [...OPEN_FORM, 'Entrance', { fill: 'Your tip', text: OWN_TIP.text }];
const POST_TIP = [...FILL_FORM, 'Post tip'];
const START_REPORT = ['Tips', `Report tip, ${NEAREST_TIP_TEXT}`];
const TOGGLE_OPT_IN = ['Settings', 'Community tips'];

/** Each is captured on Home's card and on the Tips tab. */
const SHARED_STATES: Record<string, ScenarioAction[]> = {
  'before-opt-in': [addNearbyTips],
  'no-permission': [optIn, denyLocation],
  'no-fix': [optIn, removeFix],
  loading: [optIn, blockRequests('list')],
  empty: [optIn],
  list: [...WITH_TIPS, addSpot()],
  offline: [goOffline],
  'server-down': [optIn, refuseRequests('list', 'unavailable')],
  'no-server': [removeServer],
};

/** Each is captured on a small screen and with large text. */
const LAYOUT_STATES: Scenario[] = [
  { name: 'tips-card', setup: [addNearbyTips], steps: [{ scrollTo: 'Tips nearby' }] },
  { name: 'tips-list', setup: WITH_TIPS, steps: ['Tips'] },
  { name: 'tips-refused', setup: WITH_REFUSED_TIP, steps: ['Tips'] },
  { name: 'tips-opt-in', steps: OPEN_FORM },
  { name: 'tips-add', setup: [optIn], steps: FILL_FORM },
];

export const TIP_SCENARIOS: Scenario[] = [
  ...Object.entries(SHARED_STATES).flatMap(([state, setup]) => [
    { name: `tips-card-${state}`, setup },
    { name: `tips-${state}`, setup, steps: ['Tips'] },
  ]),
  { name: 'tips-us-units', setup: [...WITH_TIPS, selectUsUnits], steps: ['Tips'] },
  { name: 'tips-filter-empty', setup: WITH_TIPS, steps: ['Tips', 'Other'] },
  { name: 'tips-offline-list', setup: WITH_TIPS, steps: ['Tips', goOffline] },
  { name: 'tips-queued', setup: [optIn, goOffline, postOwnTip], steps: ['Tips'] },
  { name: 'tips-refused', setup: WITH_REFUSED_TIP, steps: ['Tips'] },
  { name: 'tips-newer-outbox', setup: [...WITH_TIPS, storeNewerOutbox], steps: ['Tips'] },
  { name: 'tips-report', setup: WITH_TIPS, steps: START_REPORT },
  { name: 'tips-reported', setup: WITH_TIPS, steps: [...START_REPORT, 'Report'] },
  { name: 'tips-delete', setup: [...WITH_TIPS, postOwnTip], steps: ['Tips', 'Delete tip'] },

  { name: 'tips-opt-in', steps: OPEN_FORM },
  { name: 'tips-add', setup: [optIn], steps: FILL_FORM },
  { name: 'tips-add-no-map', setup: [optIn, removeMap], steps: OPEN_FORM },
  {
    name: 'tips-add-invalid',
    setup: [optIn, removeFix],
    steps: [...OPEN_FORM, { fill: 'Your tip', text: OWN_TIP.text.repeat(5) }, 'Post tip'],
  },
  { name: 'tips-add-sending', setup: [optIn, blockRequests('post')], steps: POST_TIP },
  { name: 'tips-add-posted', setup: WITH_TIPS, steps: POST_TIP },
  { name: 'tips-add-queued', setup: [optIn, goOffline], steps: POST_TIP },
  {
    name: 'tips-add-rate-limited',
    setup: [...WITH_TIPS, refuseRequests('post', 'rate_limited', 5 * 3600)],
    steps: POST_TIP,
  },

  { name: 'tips-opt-out', setup: [optIn], steps: TOGGLE_OPT_IN },
  { name: 'tips-opt-out-queued', setup: [optIn, goOffline, postOwnTip], steps: TOGGLE_OPT_IN },
  { name: 'tips-opt-out-posted', setup: [optIn, postOwnTip], steps: TOGGLE_OPT_IN },
  {
    name: 'tips-opt-out-failed',
    setup: [optIn, postOwnTip, goOffline],
    steps: [...TOGGLE_OPT_IN, 'Delete my tips'],
  },

  ...(['small', 'large-text'] as const).flatMap((display) =>
    LAYOUT_STATES.map((state) => ({ ...state, name: `${state.name}-${display}`, display })),
  ),
];
