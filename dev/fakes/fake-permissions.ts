import type { PermissionKind, PermissionStatus } from '@/domain/permission';
import type { Signal } from '@/lib/signal';
import type { Permissions } from '@/ports/permissions';

import type { DeviceStore } from './device-state';

export class FakePermissions implements Permissions {
  constructor(
    private readonly state: DeviceStore,
    private readonly systemEvents: Signal<string>,
  ) {}

  async getStatus(kind: PermissionKind): Promise<PermissionStatus> {
    const { platform, permissions } = this.state.getState();
    return kind === 'exactAlarms' && platform === 'ios' ? 'granted' : permissions[kind];
  }

  async requestPermission(kind: PermissionKind): Promise<PermissionStatus> {
    const { promptResult } = this.state.getState();
    this.setStatus(kind, promptResult);
    // One OS prompt covers both.
    if (kind === 'location') this.setStatus('preciseLocation', promptResult);
    return promptResult;
  }

  async openSystemSettings(): Promise<void> {
    this.systemEvents.emit('Opened system settings');
  }

  setStatus(kind: PermissionKind, status: PermissionStatus): void {
    this.state.setState(({ permissions }) => ({ permissions: { ...permissions, [kind]: status } }));
  }
}
