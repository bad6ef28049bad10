import { expect } from '@playwright/test';
import type { AppDriver } from './AppDriver';

/** Returns a port's cell or row on Panel Detail. */
export function getPortCell(app: AppDriver, number: number) {
  return app.getButton(new RegExp(`^Port ${number},`));
}

/**
 * From Panel Detail, opens a port. The grid is virtualised and can unmount a rendered cell outside
 * the viewport, so this scrolls until the cell is inside it.
 */
export async function openPort(app: AppDriver, number: number) {
  const cell = getPortCell(app, number);
  const lastRenderedCell = app.getButton(/^Port \d+,/).last();
  await expect(async () => {
    await cell.or(lastRenderedCell).first().scrollIntoViewIfNeeded();
    await expect(cell).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100], timeout: 30_000 });
  await app.tapElement(cell);
  await expect(app.getHeading(new RegExp(` · Port ${number}$`))).toBeVisible();
}

/** Returns a card of Port Detail, such as "Source termination" or "Patch cable". */
export function getPortSection(app: AppDriver, title: string) {
  return app.page.getByRole('group', { name: title, exact: true });
}

/** Returns the hop titles of the open trace, in order, for `toHaveText([...])`. */
export function getHopTitles(app: AppDriver) {
  // react-native-web gives each text a `dir` attribute, and the title is a hop's first text.
  return app.page.getByRole('listitem').locator('xpath=descendant::*[@dir][1]');
}
