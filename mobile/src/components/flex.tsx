import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/layout';

type ColumnProps = ViewProps & {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
};

type RowProps = ColumnProps & {
  /** Continues on the next line when large text or a narrow screen leaves no room. */
  canWrap?: boolean;
};

export function Column({
  gap = 'sm',
  align,
  justify,
  style,
  ...viewProps
}: ColumnProps): ReactNode {
  const layout = { gap: SPACING[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, style]} {...viewProps} />;
}

export function Row({
  canWrap = false,
  align = 'center',
  style,
  ...columnProps
}: RowProps): ReactNode {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: canWrap ? 'wrap' : 'nowrap' };
  return <Column align={align} style={[layout, style]} {...columnProps} />;
}
