import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Column } from './flex';
import type { IconName } from './icon';
import { IconBox } from './icon-box';

type Props = {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The button for the next step. */
  action?: ReactNode;
};

export function EmptyState({ icon, title, message, tone, action }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Column gap="md" align="center" style={styles.outline}>
        <IconBox icon={icon} tone={tone} size="large" />
        <Column gap="xs">
          <AppText role="heading" variant="heading" align="center">
            {title}
          </AppText>
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        </Column>
        {action}
      </Column>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { flexGrow: 1, justifyContent: 'center' },
  outline: {
    paddingVertical: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.fieldBorder,
  },
}));
