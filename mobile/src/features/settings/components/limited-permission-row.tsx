import type { ReactNode } from 'react';

import { Badge } from '@/components/badge';
import { Icon, type IconName } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import type { PermissionKind } from '@/domain/permission';
import { useRequestPermission } from '@/hooks/use-request-permission';

type Props = { kind: PermissionKind; icon: IconName; title: string; subtitle: string };

export function LimitedPermissionRow({ kind, icon, title, subtitle }: Props): ReactNode {
  const requestPermission = useRequestPermission();
  return (
    <ListRow
      leading={<Icon name={icon} color="warning" />}
      title={title}
      subtitle={subtitle}
      badge={<Badge label="Limited" tone="warning" />}
      onPress={() => requestPermission(kind)}
    />
  );
}
