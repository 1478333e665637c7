import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/hooks/use-theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; color?: ColorName; size?: number };

/** Decorative: the control that contains it carries the label. */
export function Icon({ name, color = 'accentText', size = 20 }: Props): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} color={colors[color]} size={size} />;
}
