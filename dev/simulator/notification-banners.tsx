import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Row } from '@/components/flex';
import { IconButton } from '@/components/icon-button';
import { Touchable } from '@/components/touchable';
import { RADII, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/use-theme';
import { NOTIFICATION_BUTTONS, type NotificationAction } from '@/ports/notifications';

import type { FakeDevice } from '../fakes/fake-device';

/** Shows the latest displayed notification. Dismissing it reveals the one before. */
export function NotificationBanners({ device }: { device: FakeDevice }): ReactNode {
  const styles = useStyles();
  const { notifications, lifecycle } = device;
  const notification = useStore(notifications.displayed).at(-1);
  const isAllowed = useStore(
    device.state,
    (state) => state.permissions.notifications === 'granted',
  );
  if (!notification || !isAllowed) return null;

  const sendResponse = async (action: NotificationAction): Promise<void> => {
    await notifications.sendResponse(notification, action);
    await lifecycle.enterForeground();
  };

  return (
    <Card testID="notification-banner" style={styles.banner}>
      <Row>
        <Touchable
          aria-label={notification.title}
          onPress={() => sendResponse('open')}
          style={styles.grow}
        >
          <AppText variant="bodyStrong">{notification.title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {notification.body}
          </AppText>
        </Touchable>
        <IconButton
          icon="close"
          label="Dismiss notification"
          onPress={() => notifications.dismissNotification(notification.id)}
        />
      </Row>
      <Row gap="xs">
        {NOTIFICATION_BUTTONS[notification.data.kind].map(({ action, title }) => (
          <Button
            key={action}
            label={title}
            variant="accent"
            size="compact"
            onPress={() => sendResponse(action)}
            style={styles.grow}
          />
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  banner: {
    position: 'absolute',
    top: SPACING.xxl,
    left: SPACING.xs,
    right: SPACING.xs,
    borderRadius: RADII.sheet,
    backgroundColor: colors.track,
    boxShadow: '0 8px 24px #00000066',
  },
  grow: { flexGrow: 1, flexShrink: 1 },
}));
