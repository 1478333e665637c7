import type { Charge } from './charge-schedule';
import { MINUTE_MS } from './time';

export type TimeLimitInput = {
  arrivalAt: number;
  maxStayMin: number | null;
  paidUntilAt: number | null;
};

export type TimeLimit = { kind: 'max_stay' | 'paid_until'; endAt: number };

/** Returns the earlier of the maximum stay and the end of the prepaid ticket. */
export function findTimeLimit(session: TimeLimitInput): TimeLimit | null {
  const { arrivalAt, maxStayMin, paidUntilAt } = session;
  const maxStayEndAt = maxStayMin ? arrivalAt + maxStayMin * MINUTE_MS : Infinity;
  if (paidUntilAt && paidUntilAt < maxStayEndAt) return { kind: 'paid_until', endAt: paidUntilAt };
  return maxStayMin ? { kind: 'max_stay', endAt: maxStayEndAt } : null;
}

/** Whether a prepaid ticket already covers `charge`, so that leaving before it saves nothing. */
export function isPrepaid(charge: Charge, { paidUntilAt }: TimeLimitInput): boolean {
  return charge.boundaryAt < (paidUntilAt ?? -Infinity);
}
