import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { Row } from '@/components/flex';
import { SectionHeader } from '@/components/section-header';

import type { DeviceState } from '../fakes/device-state';
import type { FakeDevice } from '../fakes/fake-device';

export type ControlsProps = { device: FakeDevice };

/** Changes the phone, then wakes the app as a return from the system settings would. */
export async function changeDevice(
  device: FakeDevice,
  changes: Partial<DeviceState>,
): Promise<void> {
  device.state.setState(changes);
  if (device.lifecycle.isInForeground()) await device.lifecycle.enterForeground();
}

export function ControlGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Card>
      <SectionHeader placement="card" title={title} />
      <Row gap="xs" canWrap>
        {children}
      </Row>
    </Card>
  );
}

export function ControlButton(props: { label: string; onPress: () => void }): ReactNode {
  return <Button {...props} variant="secondary" size="compact" />;
}

type FlagName = Extract<keyof DeviceState, `is${string}`>;

export function FlagChip({
  device,
  name,
  label,
}: ControlsProps & { name: FlagName; label: string }): ReactNode {
  const isSet = useStore(device.state, (state) => state[name]);
  return (
    <Chip
      role="checkbox"
      label={label}
      isSelected={isSet}
      onPress={() => changeDevice(device, { [name]: !isSet })}
    />
  );
}
