import { expect } from '@playwright/test';
import { readImportText } from '../../../src/store/csv/readImportSource';
import { runTask } from '../../../src/store/model/task';
import type { AppDriver } from './AppDriver';
import { exportCsv } from './csvSteps';
import { searchFor } from './searchSteps';

/** Searches for the one panel called `panelName` in `location`, and opens Fill ports on it. */
export async function openFillPorts(app: AppDriver, location: string, panelName: string) {
  await searchFor(app, `${location} ${panelName}`);
  await app.tapRows(panelName);
  await app.tapButton('Fill ports');
}

/** Saves a fill of `portCount` ports, and waits until Panel Detail is back. */
export async function saveFill(app: AppDriver, portCount: number) {
  await app.tapButton(`Fill ${portCount} ports`);
  await expect(app.getButton('Edit panel')).toBeVisible();
}

/** Restarts the app and returns the cells of each exported row. */
export async function readStoredRows(app: AppDriver) {
  await app.page.goto('/');
  await expect(app.getButton('Search')).toBeVisible();
  return runTask(readImportText(await exportCsv(app)))!.rows.map(({ cells }) => cells);
}
