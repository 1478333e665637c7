import type { ReactNode } from 'react';

import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import type { BluetoothDevice } from '@/domain/settings';
import { useDisclosure } from '@/hooks/use-disclosure';

import { BluetoothDeviceSheet } from './bluetooth-device-sheet';

type Props = {
  title: string;
  device: BluetoothDevice | null;
  onChange: (device: BluetoothDevice | null) => void;
};

export function BluetoothDeviceRow({ title, device, onChange }: Props): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        leading={<Icon name="bluetooth" />}
        title={title}
        value={device?.name ?? 'None'}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <BluetoothDeviceSheet device={device} onChange={onChange} onClose={sheet.close} />
      )}
    </>
  );
}
