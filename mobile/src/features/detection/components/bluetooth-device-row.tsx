import type { ReactNode } from 'react';

import type { BluetoothDevice } from '@/domain/settings';

export function BluetoothDeviceRow(_props: {
  title: string;
  device: BluetoothDevice | null;
  onChange: (device: BluetoothDevice | null) => void;
}): ReactNode {
  return null;
}
