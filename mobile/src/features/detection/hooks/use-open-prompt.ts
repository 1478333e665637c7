import { useNavigation } from '@react-navigation/native';

import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-dependencies';
import type { PromptWithSpot } from '@/services/detection/detection-service';

import { useDetectionStatus } from './use-detection-status';
import { useHasPassed } from './use-has-passed';

export type PromptAnswer = 'confirm' | 'confirm_backdated' | 'dismiss';

/** Returns the prompt from the end of its dwell until it is declined, confirmed or expired. */
export function useOpenPrompt(): PromptWithSpot | null {
  const { prompt } = useDetectionStatus();
  const isDue = useHasPassed(prompt?.promptAt ?? null);
  const isExpired = useHasPassed(prompt?.expiresAt ?? null);
  return isDue && !isExpired ? prompt : null;
}

export function useAnswerPrompt(sessionId: string): (answer: PromptAnswer) => Promise<void> {
  const navigation = useNavigation();
  const { detection } = useServices();
  return useAction(async (answer: PromptAnswer) => {
    if (answer === 'dismiss') return detection.declinePrompt(sessionId);
    const prefill = await detection.acceptPrompt(sessionId, answer === 'confirm_backdated');
    navigation.navigate('SessionStart', prefill);
  }).run;
}
