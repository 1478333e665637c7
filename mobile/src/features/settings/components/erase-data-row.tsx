import type { ReactNode } from 'react';

import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { showToast } from '@/components/toast';
import { useOfferToDeletePostedTips } from '@/features/tips/hooks/use-offer-to-delete-posted-tips';
import { useAction } from '@/hooks/use-action';
import { useServices, useUiAdapters } from '@/hooks/use-dependencies';

export function EraseDataRow(): ReactNode {
  const { erasure } = useServices();
  const { dialogs } = useUiAdapters();
  const offerToDeletePostedTips = useOfferToDeletePostedTips();

  const eraseAction = useAction(async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Erase all data?',
      message:
        'This deletes your sessions, spots, recordings, unsent tips and settings from this phone, and cancels every alert. It can’t be undone.',
      confirmLabel: 'Erase',
      cancelLabel: 'Cancel',
    });
    if (!isConfirmed || !(await offerToDeletePostedTips())) return;
    await erasure.eraseAllData();
    showToast('All data erased');
  }, 'Couldn’t erase everything. Please try again.');

  return (
    <ListRow
      leading={<Icon name="trash-outline" color="danger" />}
      title="Erase all data"
      titleColor="danger"
      hasChevron={false}
      onPress={eraseAction.run}
    />
  );
}
