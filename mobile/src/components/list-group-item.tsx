import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '@/constants/layout';
import { createStyleHook } from '@/hooks/use-theme';

type Props = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of a virtualized list, drawn so that consecutive rows look like a `ListGroup`. */
export function ListGroupItem({ isFirst, isLast, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const useStyles = createStyleHook((colors) => ({
  item: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
