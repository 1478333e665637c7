import { MALL_SPOT } from '../sample-data';
import {
  setDevice,
  setPermission,
  setSessionTime,
  setTime,
  startAdHocSession,
  startAtSpot,
} from './actions';
import type { Scenario } from './scenario';

const FREE_TARIFF = { kind: 'hourly', hourlyRate: 0, firstHourRate: null, dailyMax: null } as const;
const PARKED = [startAtSpot(), setTime('11:25')];
const PLANNED_PAST_BOUNDARY = [startAtSpot(), setSessionTime('plannedLeaveAt', '12:10')];

export const SESSION_SCENARIOS: Scenario[] = [
  { name: 'session-normal', setup: PARKED },
  { name: 'session-ad-hoc', setup: [startAdHocSession, setTime('10:30')] },
  { name: 'session-imminent', setup: [startAtSpot(), setTime('11:56')] },
  { name: 'session-in-grace', setup: [startAtSpot({ graceMin: 15 }), setTime('10:05')] },
  { name: 'session-free', setup: [startAtSpot({ tariff: FREE_TARIFF }), setTime('11:25')] },
  { name: 'session-free-hours', setup: [startAtSpot(MALL_SPOT), setTime('10:20')] },
  { name: 'session-held-back', setup: [startAtSpot({ minStayMin: 120 }), setTime('10:40')] },
  { name: 'session-capped', setup: [startAtSpot(), setTime('17:10')] },
  { name: 'session-planned', setup: [...PARKED, setSessionTime('plannedLeaveAt', '12:50')] },
  { name: 'session-saving', setup: [...PLANNED_PAST_BOUNDARY, setTime('11:56')] },
  { name: 'session-overstayed', setup: [...PLANNED_PAST_BOUNDARY, setTime('12:30')] },
  {
    name: 'session-paid',
    setup: [startAtSpot({ graceMin: 15 }), setTime('13:10')],
    steps: ['Mark paid'],
  },
  { name: 'session-alerts-off', setup: [...PARKED, setPermission('notifications', 'blocked')] },
  { name: 'session-alerts-late', setup: [...PARKED, setPermission('exactAlarms', 'denied')] },
  { name: 'session-alerts-failed', setup: [...PARKED, setDevice({ isSchedulerFailing: true })] },
  { name: 'session-rates', setup: PARKED, steps: ['Rates and limits'] },
  { name: 'session-muted', setup: PARKED, steps: ['Mute fee alerts'] },
  { name: 'session-limit-near', setup: [startAtSpot({ maxStayMin: 90 }), setTime('11:27')] },
  {
    name: 'session-limit-passed',
    setup: [startAtSpot(), setSessionTime('paidUntilAt', '11:30'), setTime('11:42')],
  },
  { name: 'session-back-date', setup: PARKED, steps: ['Back-date', '10 minutes earlier'] },
  {
    name: 'session-leave-time',
    setup: [...PLANNED_PAST_BOUNDARY, setTime('10:30')],
    steps: ['Leave time'],
  },
  {
    name: 'session-coming-charges',
    setup: [...PARKED, setSessionTime('plannedLeaveAt', '14:00')],
    steps: ['Alert at 13:55'],
  },
  {
    name: 'session-bay-note',
    setup: PARKED,
    steps: ['Add level or bay', { fill: 'Level or bay', text: 'B2, row F' }],
  },
  { name: 'pay-no-app-chosen', setup: [...PARKED, setDevice({ platform: 'ios' })], steps: ['Pay'] },
  {
    name: 'pay-invalid-link',
    setup: PARKED,
    steps: ['Pay', 'Add another app', { fill: 'Link', text: 'file:///data' }, 'Save app'],
  },
  { name: 'pay-app-opened', setup: PARKED, steps: ['Pay', 'EasyPark'] },
  {
    name: 'pay-store-opened',
    setup: [...PARKED, setDevice({ isPaymentAppInstalled: false })],
    steps: ['Pay', 'EasyPark'],
  },
  {
    name: 'pay-nothing-opened',
    setup: [...PARKED, setDevice({ isPaymentAppInstalled: false, isStoreInstalled: false })],
    steps: ['Pay', 'EasyPark'],
  },
];
