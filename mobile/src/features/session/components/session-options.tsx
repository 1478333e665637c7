import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Icon } from '@/components/icon';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { ToggleRow } from '@/components/toggle-row';
import type { Session } from '@/domain/session';
import { useUpdateSession } from '@/features/session/hooks/use-update-session';
import { useSpot } from '@/features/spots/hooks/use-spots';
import { useFormatter } from '@/hooks/use-app-state';
import { describeTariff } from '@/lib/describe-tariff';

import { FindCarRow } from './find-car-row';

/** The secondary rows below Session's main actions. */
export function SessionOptions({ session }: { session: Session }): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const updateSession = useUpdateSession(session.id);
  const spotNotes = useSpot(session.spotId).data?.notes ?? null;

  return (
    <ListGroup>
      <FindCarRow session={session} />
      {spotNotes !== null && (
        <ListRow
          leading={<Icon name="document-text-outline" />}
          title="Your notes"
          subtitle={spotNotes}
        />
      )}
      <ListRow
        leading={<Icon name="pricetag-outline" />}
        title="Rates and limits"
        subtitle={describeTariff(session, formatter)}
        onPress={() => navigation.navigate('SessionRates')}
      />
      <ToggleRow
        leading={<Icon name="notifications-off-outline" />}
        title="Mute fee alerts"
        subtitle="A time limit still alerts."
        isOn={session.isMuted}
        onChange={(isMuted) => updateSession({ isMuted })}
      />
    </ListGroup>
  );
}
