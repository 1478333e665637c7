import type { TipCategory } from '@fivetill/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { Row } from '@/components/flex';
import { SPACING } from '@/constants/layout';
import { CATEGORY_DISPLAYS } from '@/features/tips/tip-categories';

type Props = {
  tip: { category: TipCategory; text: string };
  /** The caption beside the category, such as the distance and age. */
  details: string;
  maxTextLines?: number;
  /** An `IconButton` for the top corner. */
  action?: ReactNode;
  children?: ReactNode;
};

export function TipCard({ tip, details, maxTextLines, action, children }: Props): ReactNode {
  const { label, tone } = CATEGORY_DISPLAYS[tip.category];
  return (
    <Card style={styles.card}>
      <Row align="flex-start">
        <Row canWrap style={styles.labels}>
          <Badge label={label} tone={tone} />
          <AppText variant="caption" color="textTertiary">
            {details}
          </AppText>
        </Row>
        {action !== undefined && <View style={styles.action}>{action}</View>}
      </Row>
      <AppText numberOfLines={maxTextLines}>{tip.text}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  labels: { flex: 1, rowGap: SPACING.xxs },
  // The touch target overlaps the card's padding and adds no height.
  action: { margin: -SPACING.sm },
});
