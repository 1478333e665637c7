import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONE_COLORS, type Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Button } from './button';
import { Card } from './card';
import { Row } from './flex';
import { Icon, type IconName } from './icon';

export type NoticeAction = { label: string; onPress: () => void };

type Props = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  actions?: NoticeAction[];
};

/** A tinted card that reports a state, with the buttons that resolve it. */
export function Notice({ icon, title, message, tone = 'neutral', actions = [] }: Props): ReactNode {
  const { colors } = useTheme();
  const { text, tint, border } = TONE_COLORS[tone];
  const isNeutral = tone === 'neutral';

  return (
    <Card
      style={[
        styles.notice,
        !isNeutral && { backgroundColor: colors[tint], borderColor: colors[border] },
      ]}
    >
      <Row accessible style={styles.content}>
        <Icon name={icon} color={isNeutral ? 'accentText' : text} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" color={isNeutral ? 'textPrimary' : text}>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText variant="caption" color={isNeutral ? 'textTertiary' : 'textSecondary'}>
              {message}
            </AppText>
          )}
        </View>
      </Row>
      {actions.length > 0 && (
        <Row gap="xs" canWrap style={styles.action}>
          {actions.map((action) => (
            <Button
              key={action.label}
              {...action}
              variant="accent"
              size="compact"
              style={styles.action}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
  },
  // The text takes the free width beside the buttons; wrapped buttons fill their own line.
  content: { flexGrow: 100, flexBasis: 200 },
  texts: { flex: 1 },
  action: { flexGrow: 1, flexShrink: 1 },
});
