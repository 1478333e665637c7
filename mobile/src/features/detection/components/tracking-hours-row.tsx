import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { FieldRow } from '@/components/field-row';
import { Icon } from '@/components/icon';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { TimeSelect } from '@/components/time-select';
import { ToggleRow } from '@/components/toggle-row';
import { useFormatter, useSettings } from '@/hooks/use-app-state';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useUpdateSettings } from '@/hooks/use-update-settings';

const ALL_DAY = { trackFrom: '00:00', trackTo: '00:00' };
const DAYTIME = { trackFrom: '07:00', trackTo: '22:00' };

export function TrackingHoursRow(): ReactNode {
  const { trackFrom, trackTo } = useSettings();
  const formatter = useFormatter();
  const sheet = useDisclosure();
  const range = `${formatter.formatTimeOfDay(trackFrom)} – ${formatter.formatTimeOfDay(trackTo)}`;

  return (
    <>
      <ListRow
        leading={<Icon name="time-outline" />}
        title="Tracking hours"
        value={trackFrom === trackTo ? 'All day' : range}
        onPress={sheet.open}
      />
      {sheet.isOpen && <TrackingHoursSheet onClose={sheet.close} />}
    </>
  );
}

function TrackingHoursSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { trackFrom, trackTo } = useSettings();
  const updateSettings = useUpdateSettings();
  // Not derived, because the two times can be equal between edits.
  const [isAllDay, setIsAllDay] = useState(trackFrom === trackTo);

  function switchAllDay(isOn: boolean): void {
    setIsAllDay(isOn);
    void updateSettings(isOn ? ALL_DAY : DAYTIME);
  }

  return (
    <Sheet title="Tracking hours" onClose={onClose}>
      <AppText color="textSecondary">
        Outside these hours we don’t detect parking or end sessions. Fee alerts still arrive.
      </AppText>
      <ListGroup>
        <ToggleRow title="All day" isOn={isAllDay} onChange={switchAllDay} />
      </ListGroup>
      {!isAllDay && (
        <FieldRow>
          <TimeSelect
            label="From"
            time={trackFrom}
            onChange={(time) => updateSettings({ trackFrom: time })}
          />
          <TimeSelect
            label="Until"
            time={trackTo}
            onChange={(time) => updateSettings({ trackTo: time })}
          />
        </FieldRow>
      )}
      {trackTo < trackFrom && (
        <AppText variant="caption" color="textTertiary">
          Runs overnight, into the next day.
        </AppText>
      )}
    </Sheet>
  );
}
