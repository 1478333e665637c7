import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

type Props = { label: string; isOn: boolean; onChange: (isOn: boolean) => void };

export function Toggle({ label, isOn, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Switch
      aria-label={label}
      value={isOn}
      onValueChange={(value) => void onChange(value)}
      hitSlop={SPACING.xs}
      trackColor={{ false: colors.fieldBorder, true: colors.accentFill }}
      ios_backgroundColor={colors.fieldBorder}
      thumbColor={colors.textOnAccent}
    />
  );
}
