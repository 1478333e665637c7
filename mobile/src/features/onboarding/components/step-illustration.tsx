import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Row } from '@/components/flex';
import { Icon } from '@/components/icon';
import { ProgressRing } from '@/components/progress-ring';
import { RADII, SPACING } from '@/constants/layout';
import type { OnboardingStep } from '@/features/onboarding/onboarding-steps';
import { createStyleHook } from '@/hooks/use-theme';

/** Below this window height, the graphic would push the message off screen. */
const MIN_HEIGHT_FOR_GRAPHIC = 700;

type Props = { step: OnboardingStep };

export function StepIllustration({ step }: Props): ReactNode {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  return (
    <View aria-hidden>
      {height / fontScale >= MIN_HEIGHT_FOR_GRAPHIC && (
        <View style={styles.graphic}>
          <StepGraphic step={step} />
        </View>
      )}
      <Row style={styles.notification}>
        <View style={styles.appIcon}>
          <AppText variant="heading" color="textOnAccent" allowFontScaling={false}>
            P
          </AppText>
        </View>
        <View style={styles.texts}>
          <AppText variant="labelStrong">{step.example.title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {step.example.body}
          </AppText>
        </View>
      </Row>
    </View>
  );
}

function StepGraphic({ step }: Props): ReactNode {
  const styles = useStyles();
  if (!step.icon) {
    return (
      <ProgressRing
        progress={55 / 60}
        tone="accent"
        label="Next charge in"
        value="05:00"
        caption="Time to head back"
      />
    );
  }
  return (
    <View style={[styles.circle, styles.outerCircle]}>
      <View style={[styles.circle, styles.middleCircle]}>
        <View style={[styles.circle, styles.innerCircle]}>
          <Icon name={step.icon} color="textOnAccent" size={44} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  circle: {
    aspectRatio: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  outerCircle: { width: 236, borderWidth: 1, borderColor: colors.accentOverlay },
  middleCircle: { width: 164, backgroundColor: colors.accentOverlay },
  innerCircle: { width: 96, backgroundColor: colors.accentFill },
  graphic: { marginBottom: -SPACING.lg },
  notification: {
    marginHorizontal: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  appIcon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.accentFill,
  },
  texts: { flex: 1 },
}));
