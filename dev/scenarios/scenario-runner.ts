import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { Dimensions } from 'react-native';

import { createServices } from '@/services/create-services';

import { loadBulkData, type DataSize } from '../bulk-data';
import { buildPermissionStatuses } from '../fakes/device-state';
import { createFakeDevice } from '../fakes/fake-device';
import { createFakeUi } from '../fakes/ui/fake-ui';
import { consoleLogger, launchRuntime, runtimeStore } from '../runtime';
import { SCENARIOS } from './index';
import type { Scenario, UserInput } from './scenario';

const START_AT = new Date('2027-01-20T10:00').getTime();

/** A scenario as JSON. A null step is an action, which `runAction` performs inside the page. */
export type ScenarioOutline = Pick<Scenario, 'name' | 'display'> & { steps: (UserInput | null)[] };

/** What the screenshot script and the benchmark call inside the page. */
export type ScenarioRunner = {
  listScenarios(): ScenarioOutline[];
  launchScenario(name: string): Promise<void>;
  launchWithBulkData(size: DataSize): Promise<void>;
  relaunchApp(): void;
  runAction(name: string, stepIndex: number): Promise<void>;
};

declare global {
  var scenarioRunner: ScenarioRunner;
}

export const scenarioRunner: ScenarioRunner = {
  listScenarios: () =>
    SCENARIOS.map(({ name, display, steps = [] }) => ({
      name,
      display,
      steps: steps.map((step) => (typeof step === 'function' ? null : step)),
    })),

  launchScenario: (name) => launchOnNewDevice(getScenario(name)),

  launchWithBulkData: (size) =>
    launchOnNewDevice({ setup: [({ device, services }) => loadBulkData(device, services, size)] }),

  relaunchApp() {
    const runtime = runtimeStore.getState();
    if (runtime) launchRuntime(runtime.device, runtime.ui);
  },

  async runAction(name, stepIndex) {
    const step = getScenario(name).steps?.[stepIndex];
    const runtime = runtimeStore.getState();
    if (runtime && typeof step === 'function') await step(runtime);
  },
};

async function launchOnNewDevice({ display, setup = [] }: Omit<Scenario, 'name'>): Promise<void> {
  const device = createFakeDevice({
    getBaseTime: () => START_AT,
    generateId: randomUUID,
    database: openDatabaseAsync(':memory:', { useNewConnection: true }),
    logger: consoleLogger,
  });
  const context = { device, ui: createFakeUi(), services: createServices(device) };
  device.state.setState({ permissions: buildPermissionStatuses('granted') });
  await context.services.settings.updateSettings({ isOnboardingComplete: true });
  for (const action of setup) await action(context);

  // A browser has no system text size, and offers no way to set the one that it reports.
  Dimensions.get('window').fontScale = display === 'large-text' ? 2 : 1;
  launchRuntime(device, context.ui);
}

function getScenario(name: string): Scenario {
  const scenario = SCENARIOS.find((candidate) => candidate.name === name);
  if (!scenario) throw new Error(`No scenario has the name ${name}`);
  return scenario;
}
