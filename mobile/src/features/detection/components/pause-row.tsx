import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { TimePickerTrigger } from '@/components/time-select';
import { DAY_MS, findNextOccurrence, getTimeOfDay, HOUR_MS } from '@/domain/time';
import { useFormatter, useSettings } from '@/hooks/use-app-state';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useNow } from '@/hooks/use-now';
import { useUpdateSettings } from '@/hooks/use-update-settings';

const PAUSE_CHOICES = [
  { label: 'For 1 hour', durationMs: HOUR_MS },
  { label: 'For 4 hours', durationMs: 4 * HOUR_MS },
  { label: 'For a day', durationMs: DAY_MS },
  { label: 'For a week', durationMs: 7 * DAY_MS },
];

export function PauseRow(): ReactNode {
  const { pausedUntil } = useSettings();
  const formatter = useFormatter();
  const updateSettings = useUpdateSettings();
  const sheet = useDisclosure();
  const now = useNow();
  const isPaused = pausedUntil !== null && pausedUntil > now;

  function setPauseEnd(at: number | null): void {
    sheet.close();
    void updateSettings({ pausedUntil: at });
  }

  function describePauseEnd(at: number): string {
    return `Until ${formatter.formatRelativeTime(at, now)}`;
  }

  return (
    <>
      <ListRow
        leading={<Icon name="pause-circle-outline" />}
        title="Pause checks"
        value={isPaused ? describePauseEnd(pausedUntil) : 'Off'}
        valueColor={isPaused ? 'warning' : undefined}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title="Pause checks" onClose={sheet.close}>
          <AppText color="textSecondary">
            While paused we don’t detect parking or end sessions. Fee alerts still arrive.
          </AppText>
          <ListGroup>
            {PAUSE_CHOICES.map(({ label, durationMs }) => (
              <ListRow
                key={label}
                title={label}
                value={describePauseEnd(now + durationMs)}
                hasChevron={false}
                onPress={() => setPauseEnd(now + durationMs)}
              />
            ))}
            <TimePickerTrigger
              title="Pause until"
              time={getTimeOfDay(isPaused ? pausedUntil : now + HOUR_MS)}
              onChange={(time) => setPauseEnd(findNextOccurrence(time, now))}
            >
              {(openPicker) => <ListRow title="Choose a time" onPress={openPicker} />}
            </TimePickerTrigger>
          </ListGroup>
          {isPaused && (
            <Button label="Resume checks" icon="play" onPress={() => setPauseEnd(null)} />
          )}
        </Sheet>
      )}
    </>
  );
}
