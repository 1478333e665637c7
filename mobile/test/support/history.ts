import type { FakeDevice } from '@fivetill/dev/fakes/fake-device';

import { endSession, type Session } from '@/domain/session';
import { MINUTE_MS } from '@/domain/time';
import { createRepositories } from '@/repositories/create-repositories';

import { buildSession } from './builders';
import { parseTime } from './time';

type EndedSessionOptions = Partial<Session> & { arrival?: string; durationMin?: number };

/** By default, 30 minutes from 10:00 for 2.00. */
export function buildEndedSession({
  arrival = '10:00',
  durationMin = 30,
  ...overrides
}: EndedSessionOptions = {}) {
  const session = buildSession({ arrivalAt: parseTime(arrival), ...overrides });
  return endSession(
    session,
    session.arrivalAt + durationMin * MINUTE_MS,
    overrides.endReason ?? 'user',
  );
}

export async function storeEndedSession(device: FakeDevice, options: EndedSessionOptions) {
  const session = buildEndedSession({ id: device.generateId(), ...options });
  await createRepositories(device).sessions.saveSession(session);
  return session;
}
