import { showToast } from '@/components/toast';
import { useAction } from '@/hooks/use-action';
import { useServices, useUiAdapters } from '@/hooks/use-dependencies';

/** Returns a function that asks for confirmation, then reports the tip. It requires opt-in. */
export function useReportTip(): (tipId: string) => Promise<void> {
  const { tips } = useServices();
  const { dialogs } = useUiAdapters();

  return useAction(async (tipId: string) => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Report this tip?',
      message:
        'Report tips that are wrong, offensive or spam. You won’t see it again, and a few reports hide it for everyone.',
      confirmLabel: 'Report',
      cancelLabel: 'Cancel',
    });
    if (!isConfirmed) return;
    await tips.reportTip(tipId);
    showToast('Tip reported and hidden');
  }, 'Couldn’t save your report. Please try again.').run;
}
