import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { ListSkeleton } from '@/components/list-skeleton';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { usePermissions } from '@/hooks/use-app-state';
import { useAdapters } from '@/hooks/use-dependencies';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useRequestPermission } from '@/hooks/use-request-permission';

type Props = { ssid: string | null; onChange: (ssid: string | null) => void };

export function WifiRow({ ssid, onChange }: Props): ReactNode {
  const sheet = useDisclosure();

  function selectSsid(selectedSsid: string | null): void {
    sheet.close();
    onChange(selectedSsid);
  }

  return (
    <>
      <ListRow
        leading={<Icon name="wifi" />}
        title="Wi-Fi"
        value={ssid ?? 'None'}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title="Wi-Fi at this spot" onClose={sheet.close}>
          <AppText color="textSecondary">
            Where GPS can’t reach, joining this network tells us that you’ve parked here.
          </AppText>
          <CurrentNetwork onSelect={selectSsid} />
          {ssid !== null && (
            <Button
              label={`Stop using “${ssid}”`}
              variant="danger"
              onPress={() => selectSsid(null)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

function CurrentNetwork({ onSelect }: { onSelect: (ssid: string) => void }): ReactNode {
  const { network } = useAdapters();
  const { preciseLocation } = usePermissions();
  const requestPermission = useRequestPermission();
  const { data, isPending, refetch } = useLocalQuery(['network'], () => network.getState());
  const wifi = data?.wifi;

  if (preciseLocation !== 'granted') {
    return (
      <Notice
        icon="location-outline"
        tone="warning"
        title="Precise location is off"
        message="Your phone needs it to tell us a network’s name."
        actions={[{ label: 'Allow', onPress: () => requestPermission('preciseLocation') }]}
      />
    );
  }
  if (isPending) return <ListSkeleton rowCount={1} />;
  if (wifi?.status === 'connected') {
    return <Button label={`Use “${wifi.ssid}”`} icon="wifi" onPress={() => onSelect(wifi.ssid)} />;
  }
  return (
    <Notice
      icon="wifi-outline"
      title={
        wifi?.status === 'disconnected' ? 'You’re not on Wi-Fi' : 'Can’t read this network’s name'
      }
      message="Join the spot’s network with location switched on, then check again."
      actions={[{ label: 'Check again', onPress: refetch }]}
    />
  );
}
