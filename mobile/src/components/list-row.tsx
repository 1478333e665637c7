import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useIsTextLarge } from '@/hooks/use-is-text-large';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

export type ListRowProps = {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  maxSubtitleLines?: number;
  /** An `Icon` or an `IconBox`. */
  leading?: ReactNode;
  value?: string;
  /** `strong` is for amounts and other values that are the point of the row. */
  valueVariant?: 'regular' | 'strong';
  valueColor?: ColorName;
  badge?: ReactNode;
  /** A separate control, outside the row's own touch target. */
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  /** Makes the row a radio button, whose mark replaces `leading`. */
  isSelected?: boolean;
};

export function ListRow({
  title,
  titleColor,
  subtitle,
  maxSubtitleLines,
  leading,
  value,
  valueVariant = 'regular',
  valueColor,
  badge,
  trailing,
  onPress,
  hasChevron = true,
  isSelected,
}: ListRowProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const isRadio = isSelected !== undefined;
  const isValueStrong = valueVariant === 'strong';
  const mainStyle = [styles.main, isTextLarge && styles.wideMain];
  const label = [title, subtitle, value].filter(Boolean).join(', ');

  const content = (
    <>
      {!isTextLarge && !isRadio && leading}
      <View style={styles.texts}>
        <View
          style={[styles.titles, Boolean(subtitle) && !isTextLarge && styles.titlesWithSubtitle]}
        >
          <AppText variant="bodyStrong" color={titleColor}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="textTertiary" numberOfLines={maxSubtitleLines}>
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText
            variant={isValueStrong ? 'bodyStrong' : 'body'}
            color={valueColor ?? (isValueStrong ? 'textPrimary' : 'textTertiary')}
          >
            {value}
          </AppText>
        )}
        {badge}
      </View>
    </>
  );

  return (
    <View style={[styles.row, isTextLarge && styles.wrappingRow]}>
      {onPress ? (
        <Touchable
          role={isRadio ? 'radio' : 'button'}
          aria-label={label}
          aria-checked={isSelected}
          onPress={onPress}
          style={mainStyle}
        >
          {isRadio && (
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              color={isSelected ? 'accentText' : 'fieldBorder'}
            />
          )}
          {content}
          {hasChevron && !isRadio && !trailing && (
            <Icon name="chevron-forward" color="textTertiary" size={18} />
          )}
        </Touchable>
      ) : (
        <View accessible aria-label={label} style={mainStyle}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    paddingVertical: SPACING.sm,
  },
  // With large text, a trailing button that is wider than a switch moves to its own line.
  wrappingRow: { flexWrap: 'wrap', paddingBottom: SPACING.sm, rowGap: 0 },
  wideMain: { minWidth: '75%' },
  // The value moves below the titles when the two do not fit on one line.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  titlesWithSubtitle: { flexBasis: 120 },
});
