import type { ReactNode } from 'react';

import { Icon } from '@/components/icon';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { listUpcomingCharges } from '@/domain/charge-schedule';
import type { Session } from '@/domain/session';
import { describeAlertStatus } from '@/features/session/describe-alert-status';
import { useFormatter } from '@/hooks/use-app-state';
import { useDisclosure } from '@/hooks/use-disclosure';

import { ComingChargesSheet } from './coming-charges-sheet';

type Props = { session: Session; now: number };

export function AlertStatusRow({ session, now }: Props): ReactNode {
  const formatter = useFormatter();
  const sheet = useDisclosure();
  const hasCharges = listUpcomingCharges(session, now).length > 0;
  const icon = session.nextAlertAt === null ? 'notifications-off-outline' : 'notifications-outline';

  return (
    <>
      <ListGroup>
        <ListRow
          leading={<Icon name={icon} />}
          {...describeAlertStatus(session, now, formatter)}
          onPress={hasCharges ? sheet.open : undefined}
        />
      </ListGroup>
      {sheet.isOpen && hasCharges && (
        <ComingChargesSheet session={session} now={now} onClose={sheet.close} />
      )}
    </>
  );
}
