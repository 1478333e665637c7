import type { Session } from '@/domain/session';

import type { RowOf } from './sql';

export type SessionRow = RowOf<Session>;

export function serializeSession(session: Session): SessionRow {
  return {
    ...session,
    tariff: JSON.stringify(session.tariff),
    paymentApp: JSON.stringify(session.paymentApp),
    isMuted: Number(session.isMuted),
    isPaymentPending: Number(session.isPaymentPending),
    needsReview: Number(session.needsReview),
  };
}

export function deserializeSession(row: SessionRow): Session {
  return {
    ...row,
    tariff: JSON.parse(row.tariff),
    paymentApp: JSON.parse(row.paymentApp),
    isMuted: row.isMuted === 1,
    isPaymentPending: row.isPaymentPending === 1,
    needsReview: row.needsReview === 1,
  };
}
