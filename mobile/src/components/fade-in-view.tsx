import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { MOTION } from '@/constants/layout';

const FADE_IN = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: MOTION.fadeDurationMs,
};

type Props = { style?: StyleProp<ViewStyle>; children: ReactNode };

export function FadeInView({ style, children }: Props): ReactNode {
  const isMotionReduced = useReducedMotion();
  return <Animated.View style={[style, !isMotionReduced && FADE_IN]}>{children}</Animated.View>;
}
