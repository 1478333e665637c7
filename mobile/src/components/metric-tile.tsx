import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';

import { AppText } from './app-text';
import { Card } from './card';

type Props = { label: string; value: string; caption: string };

export function MetricTile({ label, value, caption }: Props): ReactNode {
  return (
    <Card accessible aria-label={`${label} ${value}, ${caption}`} style={styles.tile}>
      <AppText variant="caption" color="textTertiary">
        {label}
      </AppText>
      <AppText variant="metric" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="caption" color="textTertiary">
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 0, paddingVertical: SPACING.sm, borderRadius: RADII.control },
});
