import type { ReactNode } from 'react';
import { Controller, useFormContext } from 'react-hook-form';

import { Icon } from '@/components/icon';
import { ListSection } from '@/components/list-section';
import { ToggleRow } from '@/components/toggle-row';
import { BluetoothDeviceRow } from '@/features/detection/components/bluetooth-device-row';
import type { SpotValues } from '@/features/spots/spot-form';

import { WifiRow } from './wifi-row';

export function SpotDetectionFields(): ReactNode {
  const { control } = useFormContext<SpotValues>();
  return (
    <ListSection title="Detection">
      <Controller
        control={control}
        name="isDetectionEnabled"
        render={({ field }) => (
          <ToggleRow
            leading={<Icon name="navigate-outline" />}
            title="Ask when I park here"
            subtitle="Turn off for home."
            isOn={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="isAutoEndEnabled"
        render={({ field }) => (
          <ToggleRow
            leading={<Icon name="car-sport-outline" />}
            title="End when I drive away"
            subtitle="Turn off for park-and-ride."
            isOn={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="wifiSsid"
        render={({ field }) => <WifiRow ssid={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="bluetoothDevice"
        render={({ field }) => (
          <BluetoothDeviceRow title="Bluetooth" device={field.value} onChange={field.onChange} />
        )}
      />
    </ListSection>
  );
}
