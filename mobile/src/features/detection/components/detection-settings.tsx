import type { ReactNode } from 'react';

import { Icon } from '@/components/icon';
import { ListGroup } from '@/components/list-group';
import { ListSection } from '@/components/list-section';
import { ToggleRow } from '@/components/toggle-row';
import { DETECTION_SOURCES } from '@/domain/detection/availability';
import { useSettings } from '@/hooks/use-app-state';
import { useUpdateSettings } from '@/hooks/use-update-settings';

import { BluetoothDeviceRow } from './bluetooth-device-row';
import { CapabilitiesRow } from './capabilities-row';
import { DetectorRow } from './detector-row';
import { PauseRow } from './pause-row';
import { TrackingHoursRow } from './tracking-hours-row';

export function DetectionSettings(): ReactNode {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <>
      <ListSection title="Detect parking">
        {DETECTION_SOURCES.map((source) => (
          <DetectorRow key={source} source={source} />
        ))}
        <CapabilitiesRow />
      </ListSection>
      <ListGroup>
        <BluetoothDeviceRow
          title="My car"
          device={settings.carDevice}
          onChange={(carDevice) => updateSettings({ carDevice })}
        />
        <TrackingHoursRow />
        <PauseRow />
        <ToggleRow
          leading={<Icon name="car-sport-outline" />}
          title="End when I drive away"
          isOn={settings.autoEnd}
          onChange={(autoEnd) => updateSettings({ autoEnd })}
        />
      </ListGroup>
    </>
  );
}
