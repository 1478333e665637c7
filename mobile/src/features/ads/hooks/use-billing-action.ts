import { showToast } from '@/components/toast';
import { useAction, type Action } from '@/hooks/use-action';
import type { BillingResult } from '@/ports/billing';

const REASON_MESSAGES = {
  pending: 'Your purchase is pending. Ads go away once the store confirms it.',
  canceled: 'Canceled. You weren’t charged.',
  not_owned: 'Nothing to restore. This store account hasn’t bought “Remove ads”.',
};

/** Runs a store request and reports its outcome in a toast. */
export function useBillingAction(
  sendRequest: () => Promise<BillingResult>,
  messages: { success: string; failure: string },
): Action {
  return useAction(async () => {
    const result = await sendRequest();
    if (result.adsRemoved) showToast(messages.success);
    else showToast(REASON_MESSAGES[result.reason], 'info');
  }, messages.failure);
}
