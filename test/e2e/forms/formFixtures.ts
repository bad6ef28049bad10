import type { AppDriver } from '../support/AppDriver';
import { expect } from '../support/fixtures';
import { addPanel } from '../support/formSteps';
import { searchFor } from '../support/searchSteps';
import { createEmptyRoom } from '../support/siteSteps';

/** From an empty app, adds HQ › Closet › R1 with 24-port panels, and stays on its canvas. */
export async function createRack(app: AppDriver, ...panelNames: string[]) {
  await createEmptyRoom(app);
  await app.tapButton('Add rack');
  await app.saveForm();
  await app.tapRows('R1');
  for (const name of panelNames) await addPanel(app, { Name: name });
}

/** Opens the Port Detail of a title that is unique in the site, such as `A-3`. */
export async function openPortByTitle(app: AppDriver, portTitle: string) {
  await searchFor(app, portTitle);
  await app.tapElement(app.getRow(portTitle).first());
  await expect(app.getHeading(portTitle.replace(/-(\d+)$/, ' · Port $1'))).toBeVisible();
}

export async function expectFieldValues(app: AppDriver, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await expect(app.getField(label)).toHaveValue(value);
  }
}
