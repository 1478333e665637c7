import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import type { Spot } from '@/domain/spot';
import { useActiveSession } from '@/features/session/hooks/use-active-session';
import { useAction } from '@/hooks/use-action';
import { useServices, useUiAdapters } from '@/hooks/use-dependencies';

type Props = { spot: Spot; onDeleted: () => void };

export function DeleteSpotButton({ spot, onDeleted }: Props): ReactNode {
  const { spots } = useServices();
  const { dialogs } = useUiAdapters();
  const isInUse = useActiveSession().data?.spotId === spot.id;

  const deleteAction = useAction(async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Delete ${spot.name}?`,
      message: isInUse
        ? 'You’re parked here now. That session keeps running, with its rates and alerts.'
        : 'Your past sessions here stay in History.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep',
    });
    if (!isConfirmed) return;
    await spots.deleteSpot(spot.id);
    onDeleted();
  });

  return (
    <Button label="Delete spot" icon="trash-outline" variant="danger" onPress={deleteAction.run} />
  );
}
