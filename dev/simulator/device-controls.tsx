import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Chip } from '@/components/chip';
import { PERMISSION_KINDS, type PermissionStatus } from '@/domain/permission';
import type { WifiState } from '@/ports/network';

import { changeDevice, ControlGroup, FlagChip, type ControlsProps } from './controls';
import { GARAGE_POSITION, GARAGE_SSID } from '../fakes/device-state';

const POSITIONS = {
  'At the garage': GARAGE_POSITION,
  '400 m away': { ...GARAGE_POSITION, lat: 37.7877 },
  '5 km away': { ...GARAGE_POSITION, lat: 37.7392 },
  'No fix': null,
};

const WIFI_STATES: Record<string, WifiState> = {
  'No Wi-Fi': { status: 'disconnected' },
  [GARAGE_SSID]: { status: 'connected', ssid: GARAGE_SSID },
  'Unreadable SSID': { status: 'unknown' },
};

const NEXT_STATUSES: Record<PermissionStatus, PermissionStatus> = {
  undetermined: 'granted',
  granted: 'denied',
  denied: 'blocked',
  blocked: 'undetermined',
};

export function PositionControls({ device }: ControlsProps): ReactNode {
  const currentLat = useStore(device.state, (state) => state.position?.lat);
  return (
    <ControlGroup title="Position">
      {Object.entries(POSITIONS).map(([label, position]) => (
        <Chip
          key={label}
          label={label}
          isSelected={position?.lat === currentLat}
          onPress={() => changeDevice(device, { position })}
        />
      ))}
    </ControlGroup>
  );
}

export function NetworkControls({ device }: ControlsProps): ReactNode {
  const currentStatus = useStore(device.state, (state) => state.wifi.status);
  return (
    <ControlGroup title="Connectivity">
      <FlagChip device={device} name="isOnline" label="Online" />
      {Object.entries(WIFI_STATES).map(([label, wifi]) => (
        <Chip
          key={label}
          label={label}
          isSelected={wifi.status === currentStatus}
          onPress={() => changeDevice(device, { wifi })}
        />
      ))}
    </ControlGroup>
  );
}

export function PermissionControls({ device }: ControlsProps): ReactNode {
  const { permissions, promptResult } = useStore(device.state);
  const isRefusing = promptResult !== 'granted';
  return (
    <ControlGroup title="Permissions · tap to cycle">
      {PERMISSION_KINDS.map((kind) => (
        <Chip
          key={kind}
          role="checkbox"
          label={`${kind}: ${permissions[kind]}`}
          isSelected={permissions[kind] === 'granted'}
          onPress={() =>
            changeDevice(device, {
              permissions: { ...permissions, [kind]: NEXT_STATUSES[permissions[kind]] },
            })
          }
        />
      ))}
      <Chip
        role="checkbox"
        label="Refuse prompts"
        isSelected={isRefusing}
        onPress={() => changeDevice(device, { promptResult: isRefusing ? 'granted' : 'denied' })}
      />
    </ControlGroup>
  );
}

export function PhoneControls({ device }: ControlsProps): ReactNode {
  const { platform, locale } = useStore(device.state);
  const isMetric = locale.usesMetricUnits;
  return (
    <ControlGroup title="Phone">
      <Chip
        role="checkbox"
        label="iOS"
        isSelected={platform === 'ios'}
        onPress={() => changeDevice(device, { platform: platform === 'ios' ? 'android' : 'ios' })}
      />
      <Chip
        role="checkbox"
        label="12-hour clock and feet"
        isSelected={!isMetric}
        onPress={() =>
          changeDevice(device, {
            locale: { ...locale, uses24HourClock: !isMetric, usesMetricUnits: !isMetric },
          })
        }
      />
      <FlagChip device={device} name="isInForeground" label="App in foreground" />
      <FlagChip device={device} name="isPaymentAppInstalled" label="Payment app installed" />
      <FlagChip device={device} name="isStoreInstalled" label="Store installed" />
      <FlagChip device={device} name="isStorageFailing" label="Storage fails" />
      <FlagChip device={device} name="isSchedulerFailing" label="Scheduling fails" />
      <FlagChip device={device} name="isSharingFailing" label="Sharing fails" />
    </ControlGroup>
  );
}
