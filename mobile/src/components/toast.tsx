import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Card } from './card';
import { Icon, type IconName } from './icon';

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastCard icon="checkmark-circle" color="success" message={text1} />,
  info: ({ text1 }) => <ToastCard icon="information-circle" color="accentText" message={text1} />,
  error: ({ text1 }) => <ToastCard icon="alert-circle" color="danger" message={text1} />,
};

export function showToast(message: string, type: 'success' | 'info' | 'error' = 'success'): void {
  Toast.show({ type, text1: message, visibilityTime: type === 'success' ? 3000 : 6000 });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(message: string): void {
  showToast(message, 'error');
}

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACING.xs} />;
}

type CardProps = { icon: IconName; color: ColorName; message: string | undefined };

function ToastCard({ icon, color, message }: CardProps): ReactNode {
  const styles = useStyles();
  if (!message) return null;
  return (
    <Card style={styles.toast}>
      <Icon name={icon} color={color} />
      <AppText variant="label">{message}</AppText>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.md,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.field,
  },
}));
