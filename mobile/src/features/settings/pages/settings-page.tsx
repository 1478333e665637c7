import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { ListSection } from '@/components/list-section';
import { Screen, ScreenScroll } from '@/components/screen';
import { TabHeader } from '@/components/tab-header';
import { RemoveAdsSection } from '@/features/ads/components/remove-ads-section';
import { DetectionSettings } from '@/features/detection/components/detection-settings';
import { PaymentAppRow } from '@/features/payment/components/payment-app-row';
import { EraseDataRow } from '@/features/settings/components/erase-data-row';
import { LeadTimeRow } from '@/features/settings/components/lead-time-row';
import { LimitedPermissionRow } from '@/features/settings/components/limited-permission-row';
import { ThemeRow } from '@/features/settings/components/theme-row';
import { CommunityOptInRow } from '@/features/tips/components/community-opt-in-row';
import { usePermissions, useSettings } from '@/hooks/use-app-state';
import { useUpdateSettings } from '@/hooks/use-update-settings';

export function SettingsPage(): ReactNode {
  const navigation = useNavigation();
  const settings = useSettings();
  const permissions = usePermissions();
  const updateSettings = useUpdateSettings();

  return (
    <Screen>
      <TabHeader overline="Fivetill" title="Settings" />
      <ScreenScroll>
        <ListSection title="Alerts">
          {permissions.notifications !== 'granted' && (
            <LimitedPermissionRow
              kind="notifications"
              icon="notifications-off-outline"
              title="Notifications"
              subtitle="Tap to turn alerts on"
            />
          )}
          {permissions.exactAlarms !== 'granted' && (
            <LimitedPermissionRow
              kind="exactAlarms"
              icon="alarm-outline"
              title="On-time alerts"
              subtitle="Tap to allow alarms"
            />
          )}
          <LeadTimeRow />
          <ListRow
            leading={<Icon name="mic-outline" />}
            title="Reminder audio"
            onPress={() => navigation.navigate('ReminderAudio')}
          />
        </ListSection>
        <DetectionSettings />
        <ListSection title="Preferences">
          <PaymentAppRow
            app={settings.defaultPaymentApp}
            onChange={(defaultPaymentApp) => updateSettings({ defaultPaymentApp })}
          />
          <ListRow
            leading={<Icon name="cash-outline" />}
            title="Currency"
            value={settings.currency}
            onPress={() => navigation.navigate('Currency')}
          />
          <ThemeRow />
        </ListSection>
        <RemoveAdsSection />
        <ListSection title="Privacy">
          <CommunityOptInRow />
          <EraseDataRow />
        </ListSection>
        <AppText variant="caption" color="textTertiary" align="center">
          Your sessions, spots, Wi-Fi names and Bluetooth devices stay on this phone.
        </AppText>
      </ScreenScroll>
    </Screen>
  );
}
