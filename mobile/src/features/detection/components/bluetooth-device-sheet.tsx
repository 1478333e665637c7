import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { ListSkeleton } from '@/components/list-skeleton';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import type { BluetoothDevice } from '@/domain/settings';
import { usePermissions } from '@/hooks/use-app-state';
import { useAdapters } from '@/hooks/use-dependencies';
import { useRequestPermission } from '@/hooks/use-request-permission';

const INSTRUCTIONS = {
  android: 'Choose your car from the devices paired with this phone.',
  ios: 'iPhone shows us only Low Energy devices nearby, not the hands-free connection. Choose one that switches off with the car.',
};

const EMPTY_HINTS = {
  android: 'Pair your car in your phone’s Bluetooth settings, then check again.',
  ios: 'Start the car and stay close to it, then check again.',
};

type Props = {
  device: BluetoothDevice | null;
  onChange: (device: BluetoothDevice | null) => void;
  onClose: () => void;
};

export function BluetoothDeviceSheet({ device, onChange, onClose }: Props): ReactNode {
  const { platform } = useAdapters();
  const isPermitted = usePermissions().bluetooth === 'granted';
  const requestPermission = useRequestPermission();

  function selectDevice(selectedDevice: BluetoothDevice | null): void {
    onClose();
    onChange(selectedDevice);
  }

  return (
    <Sheet title="Your car’s Bluetooth" onClose={onClose}>
      <AppText color="textSecondary">{INSTRUCTIONS[platform]}</AppText>
      {isPermitted ? (
        <DeviceList selectedId={device?.id} onSelect={selectDevice} />
      ) : (
        <Notice
          icon="bluetooth"
          tone="warning"
          title="Bluetooth isn’t allowed"
          message="Fivetill needs it to see your car connect and disconnect."
          actions={[{ label: 'Allow', onPress: () => requestPermission('bluetooth') }]}
        />
      )}
      {device && (
        <Button
          label={`Stop using “${device.name}”`}
          variant="danger"
          onPress={() => selectDevice(null)}
        />
      )}
    </Sheet>
  );
}

type ListProps = { selectedId: string | undefined; onSelect: (device: BluetoothDevice) => void };

function DeviceList({ selectedId, onSelect }: ListProps): ReactNode {
  const { detectors, platform } = useAdapters();
  // Not a local query: on iOS each stored change would restart a scan of several seconds.
  const { data, isFetching, isError, refetch } = useQuery({
    queryKey: ['bluetooth-devices'],
    queryFn: () => detectors.bluetooth.listDevices(),
  });

  function renderRetryNotice(title: string, message: string): ReactNode {
    const actions = [{ label: 'Check again', onPress: refetch }];
    return <Notice icon="bluetooth" title={title} message={message} actions={actions} />;
  }

  if (isFetching) return <ListSkeleton rowCount={2} />;
  if (isError || !data) {
    return renderRetryNotice(
      'Couldn’t list devices',
      'Switch Bluetooth off and on, then check again.',
    );
  }
  if (data.status === 'off') {
    return renderRetryNotice('Bluetooth is off', 'Switch it on, then check again.');
  }
  if (data.devices.length === 0)
    return renderRetryNotice('No devices found', EMPTY_HINTS[platform]);
  return (
    <ListGroup>
      {data.devices.map((device) => (
        <ListRow
          key={device.id}
          title={device.name}
          isSelected={device.id === selectedId}
          onPress={() => onSelect(device)}
        />
      ))}
    </ListGroup>
  );
}
