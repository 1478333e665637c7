import type { Settings } from '@/domain/settings';

import { useAction } from './use-action';
import { useServices } from './use-dependencies';

export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<void> {
  const { settings } = useServices();
  return useAction((changes: Partial<Settings>) => settings.updateSettings(changes)).run;
}
