import type { ReactNode } from 'react';

import { Notice } from '@/components/notice';
import type { Session } from '@/domain/session';
import { useDetectionStatus } from '@/features/detection/hooks/use-detection-status';
import { useDetectorCondition } from '@/features/detection/hooks/use-detector-condition';
import { useSpot } from '@/features/spots/hooks/use-spots';
import { useSettings } from '@/hooks/use-app-state';

import { SuspensionNotice } from './suspension-notice';

export function AutoEndNotice({ session }: { session: Session }): ReactNode {
  const { autoEnd } = useSettings();
  const { data: spot } = useSpot(session.spotId);
  const { driveAwayDeadlineAt } = useDetectionStatus();
  const getCondition = useDetectorCondition();
  const hasDetector = getCondition('activity').isWorking || getCondition('bluetooth').isWorking;

  if (!autoEnd || !hasDetector || spot?.isAutoEndEnabled === false) return null;
  if (driveAwayDeadlineAt === null) {
    return <SuspensionNotice subject="Auto-end" advice="Tap End when you leave." />;
  }
  return (
    <Notice
      icon="car-sport-outline"
      tone="accent"
      title="Driving away?"
      message="After 2 minutes of driving, this session ends at the time you set off."
    />
  );
}
