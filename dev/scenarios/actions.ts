import type { PermissionKind, PermissionStatus } from '@/domain/permission';
import type { Settings } from '@/domain/settings';
import type { SpotDraft } from '@/domain/spot';
import { setTimeOfDay, type TimeOfDay } from '@/domain/time';

import type { DeviceState } from '../fakes/device-state';
import { GARAGE_SPOT, loadSampleData, SAMPLE_TERMS } from '../sample-data';
import type { ScenarioAction, ScenarioContext, UserInput } from './scenario';

export const addSampleData: ScenarioAction = ({ device, services }) =>
  loadSampleData(device, services);

export const selectUsUnits: ScenarioAction = ({ device }) =>
  device.state.setState(({ locale }) => ({
    locale: { ...locale, uses24HourClock: false, usesMetricUnits: false },
  }));

export function setDevice(changes: Partial<DeviceState>): ScenarioAction {
  return ({ device }) => device.state.setState(changes);
}

export function setPermission(kind: PermissionKind, status: PermissionStatus): ScenarioAction {
  return ({ device }) => device.permissions.setStatus(kind, status);
}

export function setSettings(changes: Partial<Settings>): ScenarioAction {
  return ({ services }) => services.settings.updateSettings(changes);
}

export function setTime(time: TimeOfDay, dayOffset = 0): ScenarioAction {
  return ({ device: { clock } }) => clock.setNow(setTimeOfDay(clock.getNow(), time, dayOffset));
}

export function addSpot(overrides: Partial<SpotDraft> = {}): ScenarioAction {
  return ({ services }) => services.spots.createSpot({ ...GARAGE_SPOT, ...overrides });
}

/** Saves the garage with `overrides` and starts a session there now. */
export function startAtSpot(overrides: Partial<SpotDraft> = {}): ScenarioAction {
  return async ({ device, services }) => {
    const spot = await services.spots.createSpot({ ...GARAGE_SPOT, ...overrides });
    await services.sessions.startSession({ spot, terms: spot, arrivalAt: device.clock.getNow() });
  };
}

export const startAdHocSession: ScenarioAction = ({ device, services }) =>
  services.sessions.startSession({ terms: SAMPLE_TERMS, arrivalAt: device.clock.getNow() });

export function setSessionTime(
  field: 'plannedLeaveAt' | 'paidUntilAt',
  time: TimeOfDay,
): ScenarioAction {
  return async (context) => {
    const at = setTimeOfDay(context.device.clock.getNow(), time);
    await context.services.sessions.updateSession(await getActiveSessionId(context), {
      [field]: at,
    });
  };
}

export const endActiveSession: ScenarioAction = async (context) =>
  context.services.sessions.endSession(await getActiveSessionId(context));

/** The steps that answer an open time picker. */
export function pickTime(time: TimeOfDay): UserInput[] {
  return [{ fill: 'Time as HH:MM', text: time }, 'Set time'];
}

async function getActiveSessionId({ services }: ScenarioContext): Promise<string> {
  const session = await services.sessions.findActiveSession();
  if (!session) throw new Error('The scenario has no active session');
  return session.id;
}
