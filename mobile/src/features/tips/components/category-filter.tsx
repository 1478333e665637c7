import type { TipCategory } from '@fivetill/contract';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/chip';
import { Row } from '@/components/flex';
import { SPACING } from '@/constants/layout';

import { CategoryChips } from './category-chips';

type Props = {
  /** Null selects every category. */
  selected: TipCategory | null;
  onSelect: (category: TipCategory | null) => void;
};

export function CategoryFilter({ selected, onSelect }: Props): ReactNode {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroll}>
      <Row role="radiogroup" aria-label="Filter by category" gap="xs" style={styles.chips}>
        <Chip label="All" isSelected={selected === null} onPress={() => onSelect(null)} />
        <CategoryChips selected={selected} onSelect={onSelect} />
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  chips: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
});
