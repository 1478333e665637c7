import path from 'node:path';

import type { Page } from '@playwright/test';

import { findControl } from './find-control';
import type { UserInput } from '../scenarios/scenario';
import type { ScenarioOutline } from '../scenarios/scenario-runner';

/** Covers the fakes' reads and React's render after an input. Animations are off. */
const RENDER_DELAY_MS = 350;
const REGULAR_PHONE = { size: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { size: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

/** Plays `scenario` in `page` and saves one picture per theme. */
export async function captureScenario(
  page: Page,
  scenario: ScenarioOutline,
  outputDirectory: string,
): Promise<void> {
  const { name, display, steps } = scenario;
  const { size, insets } = display === 'small' ? SMALL_PHONE : REGULAR_PHONE;
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(size);
  await page.evaluate((scenarioName) => scenarioRunner.launchScenario(scenarioName), name);

  for (const [stepIndex, step] of steps.entries()) {
    await waitForRender(page, scenario);
    if (step) await performInput(page, step);
    else
      await page.evaluate((input) => scenarioRunner.runAction(input.name, input.stepIndex), {
        name,
        stepIndex,
      });
  }

  await waitForRender(page, scenario);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForRender(page, scenario);
    await page.screenshot({ path: path.join(outputDirectory, `${name}.${colorScheme}.png`) });
  }
  await devTools.detach();
}

async function performInput(page: Page, input: UserInput): Promise<void> {
  if (typeof input === 'string') {
    await findControl(page, input).click();
  } else if ('fill' in input) {
    await page
      .getByLabel(input.fill, { exact: true })
      .filter({ visible: true })
      .last()
      .fill(input.text);
  } else {
    const target = page.getByText(input.scrollTo, { exact: true }).last();
    await target.evaluate((element) => {
      element.style.scrollMarginTop = '24px';
      element.scrollIntoView();
    });
  }
}

async function waitForRender(page: Page, { display }: ScenarioOutline): Promise<void> {
  await page.waitForTimeout(RENDER_DELAY_MS);
  if (display === 'large-text') await page.evaluate(enlargeText);
}

/** Runs in the page. A browser has no system text size, so this approximates one of 200%. */
function enlargeText(): void {
  const maxScalesByFontSize: Record<number, number> = { 48: 1.1, 28: 1.4, 26: 1.4, 20: 1.7 };
  for (const element of document.querySelectorAll<HTMLElement>(
    '[dir="auto"]:not([data-enlarged])',
  )) {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    if (!fontFamily.includes('Inter')) continue;
    const isInFixedLayout = element.closest('[role="img"], [role="tab"]') !== null;
    const scale = maxScalesByFontSize[parseFloat(fontSize)] ?? (isInFixedLayout ? 1.2 : 2);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    element.dataset.enlarged = 'true';
  }
}
