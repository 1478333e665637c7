import type { PermissionStatus } from '@/domain/permission';

/** Reads and requests one kind of permission. */
export type PermissionAdapter = {
  getStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
};
