import { describeTipError } from '@/features/tips/describe-failure';
import { useAdapters, useServices, useUiAdapters } from '@/hooks/use-dependencies';
import { formatCount } from '@/lib/format-text';

/** The returned function resolves to whether the caller may go on to discard the token. */
export function useOfferToDeletePostedTips(): () => Promise<boolean> {
  const { tips } = useServices();
  const { logger } = useAdapters();
  const { dialogs } = useUiAdapters();

  function confirmContinuing(title: string, message: string): Promise<boolean> {
    const labels = { confirmLabel: 'Continue', cancelLabel: 'Cancel' };
    return dialogs.requestConfirmation({ title, message, ...labels });
  }

  async function offerDeletion(): Promise<boolean> {
    const postedCount = await tips.countPostedTips();
    if (postedCount === 0) return true;

    const shouldDelete = await dialogs.requestConfirmation({
      title: 'Delete your posted tips too?',
      message: `You’ve shared ${formatCount(postedCount, 'tip')} with other drivers.`,
      confirmLabel: 'Delete my tips',
      cancelLabel: 'Keep posted',
    });
    // Dismissing the dialog also answers false, so giving up the token needs its own consent.
    if (!shouldDelete) {
      return confirmContinuing(
        'Leave your tips posted?',
        'They stay anonymous, but you won’t be able to delete them later.',
      );
    }

    const { undeletableCount } = await tips.deletePostedTips();
    if (undeletableCount === 0) return true;
    return confirmContinuing(
      `${formatCount(undeletableCount, 'tip')} can’t be deleted`,
      'The tips service no longer recognizes the key you posted with. What you shared stays anonymous.',
    );
  }

  return () =>
    offerDeletion().catch((error: unknown) => {
      logger.logError('Deleting the posted tips failed', error);
      return confirmContinuing(
        'Couldn’t delete your tips',
        `${describeTipError(error)} Cancel to try again later. If you continue, any tips you posted stay up for good.`,
      );
    });
}
