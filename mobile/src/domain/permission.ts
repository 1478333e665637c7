export const PERMISSION_KINDS = [
  'notifications',
  'exactAlarms',
  'location',
  'preciseLocation',
  'backgroundLocation',
  'bluetooth',
  'motion',
  'microphone',
] as const;

export type PermissionKind = (typeof PERMISSION_KINDS)[number];

/** After `denied` the OS asks again. After `blocked` only the system settings can grant it. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export type PermissionStatuses = Record<PermissionKind, PermissionStatus>;
