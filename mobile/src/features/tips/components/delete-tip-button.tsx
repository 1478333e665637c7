import type { ReactNode } from 'react';

import { IconButton } from '@/components/icon-button';
import { showToast } from '@/components/toast';
import { useAction } from '@/hooks/use-action';
import { useServices, useUiAdapters } from '@/hooks/use-dependencies';
import type { DeletionResult } from '@/services/tips/tip-service';

const RESULT_TOASTS: Record<DeletionResult, Parameters<typeof showToast>> = {
  deleted: ['Tip deleted'],
  queued: ['Deleted here. We’ll remove it for everyone once we reach the tips service.', 'info'],
  not_author: [
    'The tips service no longer recognizes this tip as yours. You can report it instead.',
    'error',
  ],
};

export function DeleteTipButton({ tipId, text }: { tipId: string; text: string }): ReactNode {
  const { tips } = useServices();
  const { dialogs } = useUiAdapters();

  const deleteAction = useAction(async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Delete your tip?',
      message: 'Other drivers won’t see it. This can’t be undone.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep',
    });
    if (isConfirmed) showToast(...RESULT_TOASTS[await tips.deleteTip(tipId)]);
  });

  return (
    <IconButton
      icon="trash-outline"
      label={`Delete tip, ${text}`}
      color="textTertiary"
      onPress={deleteAction.run}
    />
  );
}
