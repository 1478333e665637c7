import { listRequiredPermissions } from '@/domain/detection/availability';
import type { PermissionKind } from '@/domain/permission';
import type { DetectionSource } from '@/domain/session';
import { usePermissions, useSettings } from '@/hooks/use-app-state';
import { useAdapters } from '@/hooks/use-dependencies';

import { useDetectionStatus } from './use-detection-status';

export type DetectorCondition = {
  missingPermissions: PermissionKind[];
  /** Whether it is switched on and has its permissions. */
  isOn: boolean;
  /** Whether it lacks a permission or failed to start. */
  isLimited: boolean;
  isWorking: boolean;
};

export function useDetectorCondition(): (source: DetectionSource) => DetectorCondition {
  const { platform } = useAdapters();
  const { detectors } = useSettings();
  const { failedSources } = useDetectionStatus();
  const permissions = usePermissions();

  return function getCondition(source) {
    const missingPermissions = listRequiredPermissions(source, platform).filter(
      (kind) => permissions[kind] !== 'granted',
    );
    const isOn = detectors[source] && missingPermissions.length === 0;
    const isLimited = missingPermissions.length > 0 || (isOn && failedSources.includes(source));
    return { missingPermissions, isOn, isLimited, isWorking: isOn && !isLimited };
  };
}
