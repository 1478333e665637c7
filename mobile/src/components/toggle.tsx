import { useQueryClient } from '@tanstack/react-query';
import { startTransition, useOptimistic, type ReactNode } from 'react';
import { Switch } from 'react-native';

import { SPACING } from '@/constants/layout';
import { LOCAL_QUERY_KEY } from '@/hooks/use-local-query';
import { useTheme } from '@/hooks/use-theme';

export type ToggleProps = {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => Promise<void> | void;
};

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactNode {
  const { colors } = useTheme();
  const queryClient = useQueryClient();
  // A native switch would snap back while its new value is being stored and read again.
  const [isShownOn, setIsShownOn] = useOptimistic(isOn);

  function handleValueChange(value: boolean): void {
    const change = onChange(value);
    startTransition(async () => {
      setIsShownOn(value);
      await change;
      await queryClient.refetchQueries({ queryKey: [LOCAL_QUERY_KEY] }, { cancelRefetch: false });
    });
  }

  return (
    <Switch
      aria-label={label}
      value={isShownOn}
      onValueChange={handleValueChange}
      hitSlop={SPACING.xs}
      trackColor={{ false: colors.fieldBorder, true: colors.accentFill }}
      ios_backgroundColor={colors.fieldBorder}
      thumbColor={colors.textOnAccent}
    />
  );
}
