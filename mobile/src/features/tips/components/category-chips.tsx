import { TIP_CATEGORIES, type TipCategory } from '@fivetill/contract';
import type { ReactNode } from 'react';

import { Chip } from '@/components/chip';
import { CATEGORY_DISPLAYS } from '@/features/tips/tip-categories';

type Props = { selected: TipCategory | null; onSelect: (category: TipCategory) => void };

/** One chip per category, for a parent with the `radiogroup` role. */
export function CategoryChips({ selected, onSelect }: Props): ReactNode {
  return TIP_CATEGORIES.map((category) => (
    <Chip
      key={category}
      label={CATEGORY_DISPLAYS[category].label}
      isSelected={category === selected}
      onPress={() => onSelect(category)}
    />
  ));
}
