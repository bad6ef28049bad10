import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { chromium, type Page } from '@playwright/test';
import sirv from 'sirv';
import { AppDriver } from '../test/e2e/support/AppDriver';
import { getViewport, openSampleRack, tapPort } from '../test/e2e/support/canvasSteps';
import { searchFor } from '../test/e2e/support/searchSteps';
import { findChromium } from '../test/support/findChromium';

/** Outlasts a control's press feedback. */
const SETTLE_DURATION_MS = 500;

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.screenshot({ path: `docs/images/${name}.png` });
}

async function capturePhone(page: Page): Promise<void> {
  const app = new AppDriver(page);
  await openSampleRack(app);
  await saveScreenshot(page, 'canvas');
  await tapPort(app, 'PP-A', 3);
  await app.getButton('Trace').waitFor();
  await saveScreenshot(page, 'port');
  await searchFor(app, '2.1');
  await app.getButton('Trace PP-A-3').first().waitFor();
  await saveScreenshot(page, 'search');
  await app.fillFields({ Search: 'ODF-A-4' });
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.tapButton('Trace ODF-A-4');
  await app.getButton('Share trace').waitFor();
  await saveScreenshot(page, 'trace');
}

async function captureTablet(page: Page): Promise<void> {
  const app = new AppDriver(page);
  await app.openSampleSite();
  await app.tapRows('Head Office', 'Closet 2F', 'R1');
  await tapPort(app, 'PP-A', 3);
  await app.getButton('Trace').waitFor();
  await getViewport(app);
  await saveScreenshot(page, 'tablet');
}

/** Writes the README's images from the web build in dist/web, on the sample site. */
async function takeScreenshots(): Promise<void> {
  const server = createServer(sirv('dist/web', { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const baseURL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const openPage = (width: number, height: number): Promise<Page> =>
    browser.newPage({
      baseURL,
      locale: 'en-GB',
      hasTouch: true,
      deviceScaleFactor: 1.5,
      viewport: { width, height },
    });
  try {
    await capturePhone(await openPage(390, 844));
    await captureTablet(await openPage(1180, 820));
  } finally {
    await browser.close();
    server.close();
  }
}

void takeScreenshots();
