import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './app-text';
import { Row } from './flex';

type Props = {
  title: string;
  /** Usually a `TextButton`. */
  action?: ReactNode;
  placement?: 'screen' | 'card';
};

export function SectionHeader({ title, action, placement = 'screen' }: Props): ReactNode {
  return (
    <Row justify="space-between" style={placement === 'screen' && styles.spaced}>
      <AppText role="heading" variant="overline" color="textTertiary">
        {title}
      </AppText>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  spaced: { marginTop: SPACING.xs },
});
