import { createContext } from 'react';

import type { Adapters } from '@/ports/adapters';
import type { UiAdapters } from '@/ports/ui-adapters';
import type { Services } from '@/services/create-services';

import { useRequiredContext } from './use-required-context';

export type Dependencies = { adapters: Adapters; uiAdapters: UiAdapters; services: Services };

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useServices(): Services {
  return useDependencies().services;
}

export function useAdapters(): Adapters {
  return useDependencies().adapters;
}

export function useUiAdapters(): UiAdapters {
  return useDependencies().uiAdapters;
}

function useDependencies(): Dependencies {
  return useRequiredContext(DependenciesContext, 'DependenciesContext');
}
