import type { ReactNode } from 'react';

import { Notice } from '@/components/notice';
import { useAction } from '@/hooks/use-action';
import { usePermissions } from '@/hooks/use-app-state';
import { useServices } from '@/hooks/use-dependencies';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useRequestPermission } from '@/hooks/use-request-permission';

/** Reports the most serious reason that an alert may not arrive on time, with its fix. */
export function AlertHealthNotice(): ReactNode {
  const { alertReconciler, store } = useServices();
  const permissions = usePermissions();
  const requestPermission = useRequestPermission();
  const { data: hasFailed } = useLocalQuery(['alerts-failed'], () => alertReconciler.hasFailed);
  const retryAction = useAction(() => store.reconcileState());

  if (permissions.notifications !== 'granted') {
    return (
      <Notice
        icon="notifications-off-outline"
        tone="danger"
        title="Alerts are off"
        message="We can’t warn you before a charge."
        actions={[{ label: 'Turn on', onPress: () => requestPermission('notifications') }]}
      />
    );
  }
  if (hasFailed) {
    return (
      <Notice
        icon="alert-circle-outline"
        tone="danger"
        title="Alerts aren’t all set"
        message="Your session is saved, but your phone refused an alert."
        actions={[{ label: 'Retry', onPress: retryAction.run }]}
      />
    );
  }
  if (permissions.exactAlarms !== 'granted') {
    return (
      <Notice
        icon="alarm-outline"
        tone="warning"
        title="Alerts may be late"
        message="Allow “Alarms & reminders” to get them on time."
        actions={[{ label: 'Allow', onPress: () => requestPermission('exactAlarms') }]}
      />
    );
  }
  return null;
}
