import { calculateDistanceM } from '@fivetill/contract';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { getCarPosition, type Session } from '@/domain/session';
import { useUpdateSession } from '@/features/session/hooks/use-update-session';
import { useFormatter } from '@/hooks/use-app-state';
import { useServices } from '@/hooks/use-dependencies';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useLocalQuery } from '@/hooks/use-local-query';
import { usePosition } from '@/hooks/use-position';
import { joinDetails } from '@/lib/format-text';

import { BayNoteSheet } from './bay-note-sheet';

/** Within a position fix's error, a distance says nothing. */
const MIN_SHOWN_DISTANCE_M = 30;

export function FindCarRow({ session }: { session: Session }): ReactNode {
  const { sessions } = useServices();
  const sheet = useDisclosure();
  const updateSession = useUpdateSession(session.id);
  const distanceText = useDistanceText(session);
  const { spotId, bayNote } = session;
  const { data: previousNote } = useLocalQuery(['latest-bay-note', spotId], () =>
    spotId === null ? null : sessions.findLatestBayNote(spotId),
  );
  const suggestion = bayNote === null ? previousNote : null;

  return (
    <>
      <ListRow
        leading={<Icon name="car-outline" />}
        title={bayNote ?? 'Add level or bay'}
        subtitle={joinDetails([suggestion && `Last time: ${suggestion}`, distanceText])}
        trailing={
          Boolean(suggestion) && (
            <Button
              label="Same"
              accessibilityLabel={`Use ${suggestion} again`}
              variant="accent"
              size="compact"
              onPress={() => updateSession({ bayNote: suggestion })}
            />
          )
        }
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <BayNoteSheet
          sessionId={session.id}
          initialText={bayNote ?? suggestion ?? ''}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

function useDistanceText(session: Session): string | null {
  const formatter = useFormatter();
  const { position } = usePosition();
  const carPosition = getCarPosition(session);
  if (!position || !carPosition) return null;

  const distanceM = calculateDistanceM(position, carPosition);
  return distanceM < MIN_SHOWN_DISTANCE_M
    ? 'Your car is close by'
    : `Your car is ${formatter.formatDistance(distanceM)} away`;
}
