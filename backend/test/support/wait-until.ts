import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 20;

export async function waitUntil(predicate: () => boolean | Promise<boolean>) {
  const deadlineAt = Date.now() + TIMEOUT_MS;
  while (!(await predicate())) {
    if (Date.now() > deadlineAt) throw new Error(`${predicate} was false for ${TIMEOUT_MS} ms`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
