import type { ReactNode } from 'react';

import { Badge } from '@/components/badge';
import { IconBox } from '@/components/icon-box';
import { ListRow } from '@/components/list-row';
import { Toggle } from '@/components/toggle';
import type { DetectionSource } from '@/domain/session';
import { summarizeDetector } from '@/features/detection/describe-detector';
import { useDetectorCondition } from '@/features/detection/hooks/use-detector-condition';
import { SESSION_SOURCES } from '@/features/history/session-sources';
import { useAction } from '@/hooks/use-action';
import { useSettings } from '@/hooks/use-app-state';
import { useServices } from '@/hooks/use-dependencies';
import { PERMISSION_FAILED_MESSAGE } from '@/hooks/use-request-permission';
import { useUpdateSettings } from '@/hooks/use-update-settings';

export function DetectorRow({ source }: { source: DetectionSource }): ReactNode {
  const { detectors, carDevice } = useSettings();
  const { detection, permissions } = useServices();
  const updateSettings = useUpdateSettings();
  const getCondition = useDetectorCondition();
  const condition = getCondition(source);
  const { icon, label } = SESSION_SOURCES[source];

  const repairAction = useAction(async () => {
    for (const kind of condition.missingPermissions) {
      if ((await permissions.requestPermission(kind)) !== 'granted') return;
    }
    await detection.handleWake();
  }, PERMISSION_FAILED_MESSAGE);

  async function switchDetector(isOn: boolean): Promise<void> {
    await updateSettings({ detectors: { ...detectors, [source]: isOn } });
    if (isOn && condition.isLimited) await repairAction.run();
  }

  return (
    <ListRow
      leading={<IconBox icon={icon} tone={condition.isLimited ? 'warning' : 'accent'} />}
      title={label}
      subtitle={summarizeDetector(source, condition, carDevice !== null)}
      badge={condition.isLimited && <Badge label="Limited" tone="warning" />}
      trailing={<Toggle label={label} isOn={condition.isOn} onChange={switchDetector} />}
      onPress={condition.isLimited ? () => switchDetector(true) : undefined}
    />
  );
}
