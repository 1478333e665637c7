import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text';
import { Column, Row } from '@/components/flex';
import { Screen, ScreenScroll } from '@/components/screen';
import { RADII, SPACING } from '@/constants/layout';
import { StepActions } from '@/features/onboarding/components/step-actions';
import { StepIllustration } from '@/features/onboarding/components/step-illustration';
import { ONBOARDING_STEPS } from '@/features/onboarding/onboarding-steps';
import { useSettings } from '@/hooks/use-app-state';
import { useUiAdapters } from '@/hooks/use-dependencies';
import { createStyleHook } from '@/hooks/use-theme';
import { useUpdateSettings } from '@/hooks/use-update-settings';

/** The step is stored, because the OS can restart the app while it is in the system settings. */
export function OnboardingPage(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { backButton } = useUiAdapters();
  const { onboardingStepIndex: stepIndex } = useSettings();
  const updateSettings = useUpdateSettings();
  const step = ONBOARDING_STEPS[stepIndex];
  const showPreviousStep = useEffectEvent(() =>
    updateSettings({ onboardingStepIndex: stepIndex - 1 }),
  );

  useEffect(() => {
    if (stepIndex > 0) return backButton.interceptPresses(() => showPreviousStep());
  }, [backButton, stepIndex]);

  function showNextStep(): Promise<void> {
    const isLastStep = stepIndex === ONBOARDING_STEPS.length - 1;
    return updateSettings(
      isLastStep ? { isOnboardingComplete: true } : { onboardingStepIndex: stepIndex + 1 },
    );
  }

  if (!step) throw new RangeError(`onboardingStepIndex has no step, received ${stepIndex}`);
  return (
    <Screen>
      <Row
        accessible
        role="progressbar"
        aria-label={`Step ${stepIndex + 1} of ${ONBOARDING_STEPS.length}`}
        gap="xxs"
        style={styles.progress}
      >
        {ONBOARDING_STEPS.map(({ title }, index) => (
          <View key={title} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </Row>
      <ScreenScroll key={stepIndex}>
        <Column gap="xl" justify="center" style={styles.body}>
          <StepIllustration step={step} />
          <Column style={styles.texts}>
            <AppText role="heading" variant="title" align="center" style={styles.title}>
              {step.title}
            </AppText>
            <AppText color="textSecondary" align="center">
              {step.message}
            </AppText>
          </Column>
        </Column>
      </ScreenScroll>
      <Column gap="xs" style={[styles.actions, { marginBottom: insets.bottom }]}>
        <StepActions step={step} onContinue={showNextStep} />
      </Column>
    </Screen>
  );
}

const useStyles = createStyleHook((colors) => ({
  progress: { padding: SPACING.md },
  segment: {
    flex: 1,
    height: SPACING.xxs,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  reachedSegment: { backgroundColor: colors.accentFill },
  body: { flexGrow: 1 },
  texts: { paddingHorizontal: SPACING.md },
  title: { maxWidth: 280, alignSelf: 'center' },
  // As tall without Skip as with it, so that the main button stays in place from step to step.
  actions: { minHeight: 120, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
}));
