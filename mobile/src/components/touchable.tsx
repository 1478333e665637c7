import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { MOTION } from '@/constants/layout';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.4;

type Props = Omit<PressableProps, 'style' | 'onPress' | 'children'> & {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every tappable control. It dims and shrinks slightly while pressed. */
export function Touchable({ onPress, style, disabled, ...pressableProps }: Props): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const enabledOpacity = isPressed ? PRESSED_OPACITY : 1;

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPress={() => void onPress()}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        {
          opacity: disabled ? DISABLED_OPACITY : enabledOpacity,
          transform: [{ scale: isPressed && !isMotionReduced ? MOTION.pressScale : 1 }],
          transitionProperty: ['opacity', 'transform'],
          transitionDuration: MOTION.pressDurationMs,
        },
      ]}
      {...pressableProps}
    />
  );
}
