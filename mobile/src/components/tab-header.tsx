import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { FIXED_LAYOUT_FONT_SCALE } from '@/constants/typography';

import { AppText } from './app-text';
import { Row } from './flex';

type Props = { overline: string; title: string; accessory?: ReactNode };

export function TabHeader({ overline, title, accessory }: Props): ReactNode {
  return (
    <Row style={styles.header}>
      <View style={styles.titles}>
        <AppText
          variant="overline"
          color="textTertiary"
          maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
        >
          {overline}
        </AppText>
        <AppText role="heading" variant="title" numberOfLines={1}>
          {title}
        </AppText>
      </View>
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  titles: { flex: 1 },
});
