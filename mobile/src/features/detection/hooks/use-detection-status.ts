import { useServices } from '@/hooks/use-dependencies';
import { useLocalQuery } from '@/hooks/use-local-query';
import type { DetectionStatus } from '@/services/detection/detection-service';

const IDLE_STATUS: DetectionStatus = { prompt: null, driveAwayDeadlineAt: null, failedSources: [] };

/** Idle while loading or after a storage error, which the surrounding screen reports. */
export function useDetectionStatus(): DetectionStatus {
  const { detection } = useServices();
  return useLocalQuery(['detection-status'], () => detection.getStatus()).data ?? IDLE_STATUS;
}
