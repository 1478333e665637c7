import path from 'node:path';

import { captureScenario } from './capture-scenario';
import { withPreview } from './preview';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const HIDE_SIMULATOR_CSS =
  '[data-testid="simulator-toggle"], [data-testid="notification-banner"] { display: none }';
const namePattern = new RegExp(process.argv[2] ?? '');

function reportFailure(error: Error): void {
  console.error(error.message);
  process.exitCode = 1;
}

withPreview(async (openPage) => {
  const page = await openPage();
  page.on('pageerror', reportFailure);
  await page.addStyleTag({ content: HIDE_SIMULATOR_CSS });

  const scenarios = await page.evaluate(() => scenarioRunner.listScenarios());
  for (const scenario of scenarios.filter(({ name }) => namePattern.test(name))) {
    console.log(scenario.name);
    await captureScenario(page, scenario, OUTPUT_DIRECTORY).catch(reportFailure);
  }
}).catch(reportFailure);
