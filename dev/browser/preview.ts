import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';
import express from 'express';

import { getChromiumLaunchOptions } from './chromium';

const BUILD_DIRECTORY = path.join(__dirname, '../dist');

/** Serves the exported preview on loopback while `task` runs, and lets it open phone-sized pages. */
export async function withPreview(
  task: (openPage: () => Promise<Page>) => Promise<void>,
): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const server = express().use(express.static(BUILD_DIRECTORY)).listen(0, '127.0.0.1');
  await once(server, 'listening');

  async function openPage(): Promise<Page> {
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: 2,
      reducedMotion: 'reduce',
    });
    await page.goto(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
    await page.getByRole('button', { name: 'Get started' }).waitFor();
    page.setDefaultTimeout(10_000);
    return page;
  }

  try {
    await task(openPage);
  } finally {
    await browser.close();
    server.close();
  }
}
