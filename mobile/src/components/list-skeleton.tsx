import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/use-theme';

import { Column, Row } from './flex';
import { ListGroup } from './list-group';

export function ListSkeleton({ rowCount }: { rowCount: number }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} style={styles.row}>
            <View style={[styles.block, styles.icon]} />
            <Column gap="xs" style={styles.lines}>
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.subtitle]} />
            </Column>
          </Row>
        ))}
      </ListGroup>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  block: { backgroundColor: colors.track, borderRadius: RADII.control },
  icon: { width: 40, height: 40 },
  lines: { flex: 1 },
  title: { width: '60%', height: 14 },
  subtitle: { width: '40%', height: 10 },
}));
