import { useNavigationState } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Column } from '@/components/flex';
import { IconBox } from '@/components/icon-box';
import { Sheet } from '@/components/sheet';
import { SPACING } from '@/constants/layout';
import { useDetectionDeadline } from '@/features/detection/hooks/use-detection-deadline';
import { useAnswerPrompt, useOpenPrompt } from '@/features/detection/hooks/use-open-prompt';
import { SESSION_SOURCES } from '@/features/history/session-sources';
import { useFormatter } from '@/hooks/use-app-state';
import { describeTariff } from '@/lib/describe-tariff';
import { joinDetails } from '@/lib/format-text';
import { describeDetection, PROMPT_TITLE } from '@/services/detection/detection-messages';
import type { PromptWithSpot } from '@/services/detection/detection-service';

/** Session Start is unreachable during onboarding, and Yes would replace an open one's input. */
const ROUTES_WITHOUT_PROMPT = ['Onboarding', 'SessionStart'];

export function DetectionPrompt(): ReactNode {
  const prompt = useOpenPrompt();
  const isSuppressed = useNavigationState(({ routes }) =>
    routes.some(({ name }) => ROUTES_WITHOUT_PROMPT.includes(name)),
  );
  // Closing the sheet is not an answer, so the prompt stays on Home.
  const [closedSessionId, setClosedSessionId] = useState<string | null>(null);
  useDetectionDeadline();

  if (!prompt || prompt.isAccepted || prompt.sessionId === closedSessionId || isSuppressed) {
    return null;
  }
  return <PromptSheet prompt={prompt} onClose={() => setClosedSessionId(prompt.sessionId)} />;
}

type SheetProps = { prompt: PromptWithSpot; onClose: () => void };

function PromptSheet({ prompt, onClose }: SheetProps): ReactNode {
  const formatter = useFormatter();
  const answerPrompt = useAnswerPrompt(prompt.sessionId);
  const { spot, source } = prompt;

  return (
    <Sheet onClose={onClose}>
      <Column align="center" style={styles.header}>
        <IconBox icon={SESSION_SOURCES[source].icon} size="large" />
        <AppText role="heading" variant="title" align="center">
          {PROMPT_TITLE}
        </AppText>
        <Column gap="xxs">
          <AppText color="textSecondary" align="center">
            {describeDetection(prompt, spot, formatter)}
          </AppText>
          <AppText variant="label" color="textTertiary" align="center">
            {spot ? joinDetails([spot.name, describeTariff(spot, formatter)]) : 'Not a saved spot'}
          </AppText>
        </Column>
      </Column>
      <Button label="Yes" onPress={() => answerPrompt('confirm')} />
      <Button
        label="Yes, 10 min ago"
        variant="secondary"
        onPress={() => answerPrompt('confirm_backdated')}
      />
      <Button label="Not now" variant="plain" onPress={() => answerPrompt('dismiss')} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.xs },
});
