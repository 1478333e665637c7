import { format } from 'date-fns/format';
import { useEffect, useState, type ReactNode } from 'react';

import { MINUTE_MS } from '@/domain/time';
import { formatMinutes } from '@/lib/format-duration';

import { ControlButton, ControlGroup, type ControlsProps } from './controls';

const ADVANCE_CHOICES_MIN = [1, 5, 30, 60, 1440];

export function ClockControls({ device }: ControlsProps): ReactNode {
  const { clock, notifications } = device;
  const [now, setNow] = useState(() => clock.getNow());
  useEffect(() => clock.subscribeToTicks(() => setNow(clock.getNow())), [clock]);

  function advanceToNextNotification(): void {
    const [notification] = notifications.listPending();
    if (notification) clock.setNow(notification.at);
  }

  return (
    <ControlGroup title={`Clock · ${format(now, 'EEE HH:mm:ss')}`}>
      {ADVANCE_CHOICES_MIN.map((durationMin) => (
        <ControlButton
          key={durationMin}
          label={`+${formatMinutes(durationMin)}`}
          onPress={() => clock.advanceBy(durationMin * MINUTE_MS)}
        />
      ))}
      <ControlButton label="To next alert" onPress={advanceToNextNotification} />
    </ControlGroup>
  );
}
