import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from './flex';

const MIN_COLUMN_WIDTH = 108;

/** Lays fields out in equal columns, and stacks them when the text size leaves no room. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const columnStyle = { flexGrow: 1, flexBasis: MIN_COLUMN_WIDTH * fontScale };
  return (
    <Row canWrap align="flex-start">
      {Children.map(Children.toArray(children), (child) => (
        <View style={columnStyle}>{child}</View>
      ))}
    </Row>
  );
}
