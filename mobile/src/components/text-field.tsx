import { useState, type ComponentProps, type ReactNode } from 'react';
import { TextInput, View, type StyleProp, type ViewStyle } from 'react-native';

import { FIELD_HEIGHT, RADII, SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import { createStyleHook, useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { FieldError } from './field-error';
import { Column } from './flex';

export type TextFieldProps = Omit<ComponentProps<typeof TextInput>, 'style'> & {
  label: string;
  /** For a field whose surroundings already say what it is. Screen readers still hear `label`. */
  isLabelHidden?: boolean;
  prefix?: string;
  suffix?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
};

export function TextField({
  label,
  isLabelHidden = false,
  prefix,
  suffix,
  error,
  style,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Column gap="xxs" style={style}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="caption" color="textTertiary">
          {label}
        </AppText>
      )}
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        {prefix !== undefined && <AppText color="textTertiary">{prefix}</AppText>}
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.textTertiary}
          cursorColor={colors.accentText}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {suffix !== undefined && <AppText color="textTertiary">{suffix}</AppText>}
      </View>
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_HEIGHT - 2,
    padding: 0,
    // No lineHeight: iOS draws a single-line input off center when it has one.
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.textPrimary,
  },
  multiline: { minHeight: 84, paddingVertical: SPACING.sm, textAlignVertical: 'top' },
}));
