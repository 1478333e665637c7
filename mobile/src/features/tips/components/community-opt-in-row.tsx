import type { ReactNode } from 'react';

import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { showToast } from '@/components/toast';
import { ToggleRow } from '@/components/toggle-row';
import { useOfferToDeletePostedTips } from '@/features/tips/hooks/use-offer-to-delete-posted-tips';
import { useOutboxSummary } from '@/features/tips/hooks/use-outbox-summary';
import { useAction } from '@/hooks/use-action';
import { useSettings } from '@/hooks/use-app-state';
import { useServices, useUiAdapters } from '@/hooks/use-dependencies';
import { useDisclosure } from '@/hooks/use-disclosure';
import { formatCount } from '@/lib/format-text';

import { OptInSheet } from './opt-in-sheet';

export function CommunityOptInRow(): ReactNode {
  const { tips } = useServices();
  const { dialogs } = useUiAdapters();
  const { communityOptIn } = useSettings();
  const queuedCount = useOutboxSummary().data?.queuedTips.length ?? 0;
  const offerToDeletePostedTips = useOfferToDeletePostedTips();
  const optInSheet = useDisclosure();

  function confirmDiscardingQueue(): Promise<boolean> {
    return dialogs.requestConfirmation({
      title: 'Turn off community tips?',
      message: `This discards ${formatCount(queuedCount, 'unsent tip')}.`,
      confirmLabel: 'Turn off',
      cancelLabel: 'Cancel',
    });
  }

  const optOutAction = useAction(async () => {
    if (queuedCount > 0 && !(await confirmDiscardingQueue())) return;
    if (!(await offerToDeletePostedTips())) return;
    await tips.optOut();
    showToast('Community tips are off');
  }, 'Couldn’t turn off community tips. Please try again.');

  const rowProps = { title: 'Community tips', leading: <Icon name="people-outline" /> };
  if (!tips.hasServer()) return <ListRow {...rowProps} value="Unavailable" />;
  return (
    <>
      <ToggleRow
        {...rowProps}
        subtitle={optOutAction.isRunning ? 'Turning off…' : 'Load, post and report anonymously'}
        isOn={communityOptIn}
        onChange={(isOn) => (isOn ? optInSheet.open() : optOutAction.run())}
      />
      {optInSheet.isOpen && <OptInSheet onClose={optInSheet.close} />}
    </>
  );
}
