import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/use-theme';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createStyleHook((colors) => ({
  card: {
    padding: SPACING.md,
    gap: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
