import {
  PERMISSION_KINDS,
  type PermissionKind,
  type PermissionStatus,
  type PermissionStatuses,
} from '@/domain/permission';
import type { Permissions } from '@/ports/permissions';

/** The OS grants each of these only after foreground location. */
const LOCATION_UPGRADES: PermissionKind[] = ['preciseLocation', 'backgroundLocation'];

export class PermissionService {
  constructor(
    private readonly permissions: Permissions,
    private readonly onPermissionChange: () => Promise<void>,
  ) {}

  async getStatuses(): Promise<PermissionStatuses> {
    const entries = await Promise.all(
      PERMISSION_KINDS.map(async (kind) => [kind, await this.permissions.getStatus(kind)]),
    );
    return Object.fromEntries(entries);
  }

  /** Shows the OS prompt, or opens the system settings if the OS no longer prompts. */
  async requestPermission(kind: PermissionKind): Promise<PermissionStatus> {
    if (LOCATION_UPGRADES.includes(kind)) {
      const foregroundStatus = await this.requestPermission('location');
      if (foregroundStatus !== 'granted') return foregroundStatus;
    }

    const currentStatus = await this.permissions.getStatus(kind);
    if (currentStatus === 'granted') return currentStatus;
    if (currentStatus === 'blocked') {
      await this.permissions.openSystemSettings();
      return currentStatus;
    }

    const status = await this.permissions.requestPermission(kind);
    await this.onPermissionChange();
    return status;
  }
}
