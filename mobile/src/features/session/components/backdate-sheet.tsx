import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { calculateCost, listUpcomingCharges } from '@/domain/charge-schedule';
import type { Session } from '@/domain/session';
import { useSessionNow } from '@/features/session/hooks/use-session-now';
import { useUpdateSession } from '@/features/session/hooks/use-update-session';
import { parseArrival } from '@/features/session/parse-arrival';
import { useFormatter } from '@/hooks/use-app-state';
import { joinDetails } from '@/lib/format-text';

import { ArrivalPicker } from './arrival-picker';

type Props = { session: Session; onClose: () => void };

export function BackdateSheet({ session, onClose }: Props): ReactNode {
  const formatter = useFormatter();
  const updateSession = useUpdateSession(session.id, onClose);
  const [arrivalAt, setArrivalAt] = useState(session.arrivalAt);
  const editedSession = { ...session, arrivalAt };
  const now = useSessionNow(editedSession);
  const arrival = parseArrival(arrivalAt, now);
  const error = 'error' in arrival ? arrival.error : undefined;
  const [charge] = listUpcomingCharges(editedSession, now);

  return (
    <Sheet title="When did you arrive?" onClose={onClose}>
      <ArrivalPicker
        arrivalAt={arrivalAt}
        storedArrivalAt={session.arrivalAt}
        error={error}
        onChange={setArrivalAt}
      />
      <AppText variant="caption" color="textTertiary" align="center">
        {joinDetails([
          `${formatter.formatCost(calculateCost(editedSession, now), session.currency)} now`,
          charge && `next charge ${formatter.formatRelativeTime(charge.boundaryAt, now)}`,
        ])}
      </AppText>
      <Button
        label="Save arrival"
        isDisabled={error !== undefined}
        onPress={() => updateSession({ arrivalAt })}
      />
    </Sheet>
  );
}
