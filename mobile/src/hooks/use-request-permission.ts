import type { PermissionKind } from '@/domain/permission';

import { useAction } from './use-action';
import { useServices } from './use-dependencies';

export const PERMISSION_FAILED_MESSAGE =
  'Couldn’t ask for that. You can allow it in your phone’s settings.';

/** Returns a function that shows the OS prompt, or the system settings if it is blocked. */
export function useRequestPermission(): (kind: PermissionKind) => Promise<void> {
  const { permissions } = useServices();
  return useAction(
    (kind: PermissionKind) => permissions.requestPermission(kind),
    PERMISSION_FAILED_MESSAGE,
  ).run;
}
