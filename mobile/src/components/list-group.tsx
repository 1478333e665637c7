import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/hooks/use-theme';

import { Card } from './card';

/** A card with a separator between its children. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.separated}>{child}</View>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  group: { padding: 0, gap: 0, overflow: 'hidden' },
  separated: { borderTopWidth: 1, borderTopColor: colors.border },
}));
