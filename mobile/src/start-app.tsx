import { QueryClientProvider } from '@tanstack/react-query';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactNode } from 'react';

import { DependenciesContext } from '@/hooks/use-dependencies';
import { AppRoot } from '@/navigation/app-root';
import { createQueryClient } from '@/navigation/query-client';
import type { Adapters } from '@/ports/adapters';
import type { UiAdapters } from '@/ports/ui-adapters';
import { connectServices } from '@/services/connect-services';
import { createServices, type Services } from '@/services/create-services';

/** Call at module load: a launch for a background task evaluates the entry but renders nothing. */
export function startApp(adapters: Adapters, uiAdapters: UiAdapters): void {
  void preventAutoHideAsync();
  registerRootComponent(createApp(adapters, uiAdapters).App);
}

/** Builds the services, connects them to the device's events and returns the root component. */
export function createApp(
  adapters: Adapters,
  uiAdapters: UiAdapters,
): { App: ComponentType; services: Services } {
  const services = createServices(adapters);
  const dependencies = { adapters, uiAdapters, services };
  const queryClient = createQueryClient(services, adapters.logger);
  void connectServices(adapters, services);

  function App(): ReactNode {
    return (
      <DependenciesContext value={dependencies}>
        <QueryClientProvider client={queryClient}>
          <AppRoot />
        </QueryClientProvider>
      </DependenciesContext>
    );
  }

  return { App, services };
}
