import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/flex';
import { RADII } from '@/constants/layout';
import { RECORDING_DURATION_MS_RANGE } from '@/domain/audio-clip';
import { createStyleHook } from '@/hooks/use-theme';
import type { RecordingProgress } from '@/ports/audio';

const BAR_COUNT = 40;
const BAR_DURATION_MS = RECORDING_DURATION_MS_RANGE.max / BAR_COUNT;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 44;

/** Draws the input level over the length of a recording, filling from the left. */
export function LevelMeter({ samples }: { samples: RecordingProgress[] }): ReactNode {
  const styles = useStyles();
  const { durationMs, level } = samples.at(-1) ?? { durationMs: 0, level: 0 };

  return (
    <Row
      accessible
      role="progressbar"
      aria-label="Microphone level"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(level * 100)}
      gap="xxs"
      style={styles.meter}
    >
      {Array.from({ length: BAR_COUNT }, (_, barIndex) => (
        <View
          key={barIndex}
          style={[
            styles.bar,
            barIndex * BAR_DURATION_MS < durationMs && styles.recorded,
            { height: getPeakLevel(samples, barIndex) * MAX_BAR_HEIGHT },
          ]}
        />
      ))}
    </Row>
  );
}

function getPeakLevel(samples: RecordingProgress[], barIndex: number): number {
  const levels = samples
    .filter(({ durationMs }) => Math.floor(durationMs / BAR_DURATION_MS) === barIndex)
    .map(({ level }) => level);
  return Math.max(0, ...levels);
}

const useStyles = createStyleHook((colors) => ({
  meter: { height: MAX_BAR_HEIGHT },
  bar: {
    flex: 1,
    minHeight: MIN_BAR_HEIGHT,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  recorded: { backgroundColor: colors.accentText },
}));
