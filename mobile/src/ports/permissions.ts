import type { PermissionKind, PermissionStatus } from '@/domain/permission';

export type Permissions = {
  /** Never shows a prompt. */
  getStatus(kind: PermissionKind): Promise<PermissionStatus>;
  requestPermission(kind: PermissionKind): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
};
