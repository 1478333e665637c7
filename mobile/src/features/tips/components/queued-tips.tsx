import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Row } from '@/components/flex';
import { Icon } from '@/components/icon';
import { Notice } from '@/components/notice';
import { SectionHeader } from '@/components/section-header';
import { TextButton } from '@/components/text-button';
import type { QueuedTip } from '@/domain/tips/outbox';
import { describeQueueStatus, describeTipError } from '@/features/tips/describe-failure';
import { useOutboxSummary } from '@/features/tips/hooks/use-outbox-summary';
import { useAction } from '@/hooks/use-action';
import { useFormatter } from '@/hooks/use-app-state';
import { useServices } from '@/hooks/use-dependencies';
import { useNow } from '@/hooks/use-now';

import { DeleteTipButton } from './delete-tip-button';
import { TipCard } from './tip-card';

/** The user's unsent tips, shown above the nearby ones wherever the phone is. */
export function QueuedTips(): ReactNode {
  const { tips } = useServices();
  const { data, error, refetch } = useOutboxSummary();
  const retryAction = useAction(() => tips.retryOutbox());

  if (error) {
    return (
      <Notice
        icon="alert-circle-outline"
        tone="danger"
        title="Couldn’t open your own tips"
        message={describeTipError(error)}
        actions={[{ label: 'Try again', onPress: refetch }]}
      />
    );
  }
  if (!data?.queuedTips.length) return null;

  const canRetry = data.queuedTips.some(({ failureReason }) => failureReason !== 'rate_limited');
  const retryLabel = retryAction.isRunning ? 'Sending…' : 'Send now';
  return (
    <>
      <SectionHeader
        title="Waiting to send"
        action={canRetry && <TextButton label={retryLabel} onPress={retryAction.run} />}
      />
      {data.queuedTips.map((queuedTip) => (
        <QueuedTipCard key={queuedTip.tipId} queuedTip={queuedTip} />
      ))}
      <SectionHeader title="Nearby" />
    </>
  );
}

function QueuedTipCard({ queuedTip }: { queuedTip: QueuedTip }): ReactNode {
  const formatter = useFormatter();
  const now = useNow();
  const { tipId, draft, failureReason } = queuedTip;
  const color = failureReason === 'refused' ? 'danger' : 'warning';

  return (
    <TipCard
      tip={draft}
      details="Not posted yet"
      action={<DeleteTipButton tipId={tipId} text={draft.text} />}
    >
      <Row gap="xs" align="flex-start">
        <Icon name="time-outline" color={color} size={16} />
        <AppText variant="caption" color={color}>
          {describeQueueStatus(queuedTip, formatter, now)}
        </AppText>
      </Row>
    </TipCard>
  );
}
