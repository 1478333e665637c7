import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ListSkeleton } from '@/components/list-skeleton';
import type { NearbyTips } from '@/features/tips/hooks/use-nearby-tips';
import { useStatusMessage } from '@/features/tips/hooks/use-status-message';

type Props = { nearbyTips: NearbyTips; onClearFilter: () => void; onAddTip: () => void };

/** Says why the Tips tab lists nothing, and offers the next step. */
export function EmptyTipList({ nearbyTips, onClearFilter, onAddTip }: Props): ReactNode {
  const statusMessage = useStatusMessage(nearbyTips);

  if (nearbyTips.tips.length > 0) {
    return (
      <EmptyState
        icon="funnel-outline"
        title="None in this category"
        message="There are other kinds of tips nearby."
        action={<Button label="Show all tips" variant="accent" onPress={onClearFilter} />}
      />
    );
  }
  if (!statusMessage) return <ListSkeleton rowCount={4} />;

  const { actions = [], ...content } = statusMessage;
  const buttons =
    nearbyTips.status === 'loaded' ? (
      <Button label="Add the first tip" icon="add" onPress={onAddTip} />
    ) : (
      actions.map((action) => <Button key={action.label} {...action} />)
    );
  return <EmptyState {...content} action={buttons} />;
}
