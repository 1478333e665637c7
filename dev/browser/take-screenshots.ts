import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { chromium, type Browser, type Page } from '@playwright/test';
import express from 'express';

import { captureScenario } from './capture-scenario';
import { getChromiumLaunchOptions } from './chromium';

const BUILD_DIRECTORY = path.join(__dirname, '../dist');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const HIDE_SIMULATOR_CSS =
  '[data-testid="simulator-toggle"], [data-testid="notification-banner"] { display: none }';

/** Captures the scenarios whose names match `namePattern`, from the exported preview. */
async function takeScreenshots(namePattern: RegExp): Promise<void> {
  const server = express().use(express.static(BUILD_DIRECTORY)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await openPreview(browser, (server.address() as AddressInfo).port);
    const scenarios = await page.evaluate(() => scenarioRunner.listScenarios());
    for (const scenario of scenarios.filter(({ name }) => namePattern.test(name))) {
      console.log(scenario.name);
      await captureScenario(page, scenario, OUTPUT_DIRECTORY).catch(reportFailure);
    }
  } finally {
    await browser.close();
    server.close();
  }
}

async function openPreview(browser: Browser, port: number): Promise<Page> {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
  });
  page.on('pageerror', reportFailure);
  await page.goto(`http://127.0.0.1:${port}`);
  await page.getByRole('button', { name: 'Get started' }).waitFor();
  await page.addStyleTag({ content: HIDE_SIMULATOR_CSS });
  page.setDefaultTimeout(10_000);
  return page;
}

function reportFailure(error: Error): void {
  console.error(error.message);
  process.exitCode = 1;
}

takeScreenshots(new RegExp(process.argv[2] ?? '')).catch(reportFailure);
