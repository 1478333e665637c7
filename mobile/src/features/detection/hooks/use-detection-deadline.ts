import { useEffect } from 'react';

import { useServices } from '@/hooks/use-dependencies';

import { useDetectionStatus } from './use-detection-status';
import { useHasPassed } from './use-has-passed';

/** Ends a session or discards a prompt on time while the app is on screen. */
export function useDetectionDeadline(): void {
  const { detection } = useServices();
  const { prompt, driveAwayDeadlineAt } = useDetectionStatus();
  const hasPassed = useHasPassed(driveAwayDeadlineAt ?? prompt?.expiresAt ?? null);

  useEffect(() => {
    if (hasPassed) void detection.handleDeadline();
  }, [detection, hasPassed]);
}
