import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONE_COLORS, type Tone } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';

type Props = { icon: IconName; tone?: Tone; size?: 'regular' | 'large' };

export function IconBox({ icon, tone = 'accent', size = 'regular' }: Props): ReactNode {
  const { colors } = useTheme();
  const { text, tint } = TONE_COLORS[tone];
  return (
    <View style={[styles.box, styles[size], { backgroundColor: colors[tint] }]}>
      <Icon name={icon} color={text} size={size === 'large' ? 30 : 20} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
  regular: { width: 40, height: 40, borderRadius: RADII.control },
  large: { width: 64, height: 64, borderRadius: RADII.sheet },
});
