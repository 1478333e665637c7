import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { Dimensions } from 'react-native';

import { createServices } from '@/services/create-services';

import { buildPermissionStatuses } from '../fakes/device-state';
import { createFakeDevice } from '../fakes/fake-device';
import { createFakeUi } from '../fakes/ui/fake-ui';
import { consoleLogger, launchRuntime, runtimeStore } from '../runtime';
import { SCENARIOS } from './index';
import type { Scenario, UserInput } from './scenario';

const START_AT = new Date('2027-01-20T10:00').getTime();

/** A scenario as JSON. A null step is an action, which `runAction` performs inside the page. */
export type ScenarioOutline = Pick<Scenario, 'name' | 'display'> & { steps: (UserInput | null)[] };

/** What the screenshot script calls inside the page. */
export type ScenarioRunner = {
  listScenarios(): ScenarioOutline[];
  launchScenario(name: string): Promise<void>;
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

  async launchScenario(name) {
    const device = createFakeDevice({
      getBaseTime: () => START_AT,
      generateId: randomUUID,
      database: openDatabaseAsync(':memory:', { useNewConnection: true }),
      logger: consoleLogger,
    });
    const context = { device, ui: createFakeUi(), services: createServices(device) };
    device.state.setState({ permissions: buildPermissionStatuses('granted') });
    await context.services.settings.updateSettings({ isOnboardingComplete: true });

    const { display, setup = [] } = getScenario(name);
    // A browser has no system text size, and offers no way to set the one it reports.
    Dimensions.get('window').fontScale = display === 'large-text' ? 2 : 1;
    for (const action of setup) await action(context);
    launchRuntime(device, context.ui);
  },

  async runAction(name, stepIndex) {
    const step = getScenario(name).steps?.[stepIndex];
    const runtime = runtimeStore.getState();
    if (runtime && typeof step === 'function') await step(runtime);
  },
};

function getScenario(name: string): Scenario {
  const scenario = SCENARIOS.find((candidate) => candidate.name === name);
  if (!scenario) throw new Error(`No scenario has the name ${name}`);
  return scenario;
}
