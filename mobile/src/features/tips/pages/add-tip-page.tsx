import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Column } from '@/components/flex';
import { StackScreen } from '@/components/stack-screen';
import { showErrorToast, showToast } from '@/components/toast';
import type { OutboxEntry, TipDraft } from '@/domain/tips/outbox';
import { TipFields } from '@/features/tips/components/tip-fields';
import { describeQueueStatus, describeTipError } from '@/features/tips/describe-failure';
import { EMPTY_TIP_VALUES, parseTip } from '@/features/tips/tip-form';
import { useAction } from '@/hooks/use-action';
import { useFormatter } from '@/hooks/use-app-state';
import { useAdapters, useServices } from '@/hooks/use-dependencies';
import { usePageForm } from '@/hooks/use-page-form';

export function AddTipPage(): ReactNode {
  const navigation = useNavigation();
  const { tips } = useServices();
  const { clock, logger } = useAdapters();
  const formatter = useFormatter();
  const { form, releaseGuard } = usePageForm(EMPTY_TIP_VALUES, parseTip);

  function showQueueError(error: unknown): null {
    logger.logError('Queuing a tip failed', error);
    showErrorToast(`Couldn’t save your tip. ${describeTipError(error)}`);
    return null;
  }

  function showResult(entry: OutboxEntry | null): void {
    if (!entry) showToast('Tip posted. Thank you!');
    else showToast(`Tip saved. ${describeQueueStatus(entry, formatter, clock.getNow())}`, 'info');
  }

  function closePage(): void {
    // The user may have left while the request was in flight.
    if (navigation.isFocused()) navigation.goBack();
  }

  const postAction = useAction(async (draft: TipDraft) => {
    const tipId = await tips.queueTip(draft).catch(showQueueError);
    if (tipId === null) return;
    releaseGuard();
    Keyboard.dismiss();
    // The page closes whatever the outcome: submitting again would queue a duplicate.
    showResult(await tips.sendEntry(tipId).finally(closePage));
  }, 'Your tip is saved, but couldn’t be sent yet.');

  return (
    <FormProvider {...form}>
      <StackScreen
        title="Add a tip"
        exit="close"
        footer={
          <Button
            label={postAction.isRunning ? 'Sending…' : 'Post tip'}
            isLoading={postAction.isRunning}
            onPress={form.handleSubmit(postAction.run)}
          />
        }
      >
        <Column style={postAction.isRunning && styles.disabled}>
          <TipFields />
        </Column>
      </StackScreen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.6, pointerEvents: 'none' },
});
