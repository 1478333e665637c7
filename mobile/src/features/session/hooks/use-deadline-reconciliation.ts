import { useEffect } from 'react';

import { getTimeoutAt, type Session } from '@/domain/session';
import { useAdapters, useServices } from '@/hooks/use-dependencies';

/** Reconciles when the next alert or the 24-hour timeout passes while the session is on screen. */
export function useDeadlineReconciliation(session: Session, now: number): void {
  const { store } = useServices();
  const { logger } = useAdapters();
  const deadlineAt = session.nextAlertAt ?? getTimeoutAt(session);

  useEffect(() => {
    if (now < deadlineAt) return;
    store
      .reconcileState()
      .catch((error: unknown) => logger.logError('Reconciling at a deadline failed', error));
  }, [deadlineAt, logger, now, store]);
}
