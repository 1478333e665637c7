import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Badge } from '@/components/badge';
import { DETECTION_SOURCES } from '@/domain/detection/availability';
import { useDetectorCondition } from '@/features/detection/hooks/use-detector-condition';
import { useSuspension } from '@/features/detection/hooks/use-suspension';

/** With less room at the current text size, the badge would truncate the screen's title. */
const MIN_HEADER_WIDTH = 320;

export function DetectionBadge(): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const suspension = useSuspension();
  const conditions = DETECTION_SOURCES.map(useDetectorCondition());

  if (width < MIN_HEADER_WIDTH * fontScale) return null;
  if (!conditions.some(({ isWorking }) => isWorking)) return <Badge label="Detection off" />;
  if (suspension) return <Badge label={suspension.reason === 'paused' ? 'Paused' : 'Off hours'} />;
  return <Badge label="Detection on" tone="success" />;
}
