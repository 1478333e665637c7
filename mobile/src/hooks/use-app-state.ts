import { createContext } from 'react';

import type { PermissionStatuses } from '@/domain/permission';
import type { Settings } from '@/domain/settings';
import type { Formatter } from '@/lib/formatter';

import { useRequiredContext } from './use-required-context';

// These load before the first screen, so every screen reads them without a loading state.
export const SettingsContext = createContext<Settings | null>(null);
export const PermissionsContext = createContext<PermissionStatuses | null>(null);
export const FormatterContext = createContext<Formatter | null>(null);

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}

export function usePermissions(): PermissionStatuses {
  return useRequiredContext(PermissionsContext, 'PermissionsContext');
}

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, 'FormatterContext');
}
