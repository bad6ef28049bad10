import { formatExport } from '../../../dev/cliOutput';
import type { TestSite } from '../../support/TestSite';
import type { AppDriver } from './AppDriver';
import { openPanel } from './canvasSteps';
import { importFile } from './csvSteps';
import { openPort } from './portSteps';

/** Opens an empty app and imports the records of `site`. */
export async function importSite(app: AppDriver, site: TestSite) {
  await app.openEmptyApp();
  await importFile(app, formatExport(site.inventory));
}

/** Imports `site` and opens Panel Detail. */
export async function openSitePanel(app: AppDriver, site: TestSite, panelName: string) {
  const { building, room, rack } = site.getPanel(panelName);
  await importSite(app, site);
  await app.tapRows(building.name, room.name, rack.name);
  await openPanel(app, panelName);
}

/** Imports `site` and opens Port Detail. */
export async function openSitePort(
  app: AppDriver,
  site: TestSite,
  panelName: string,
  portNumber: number,
) {
  await openSitePanel(app, site, panelName);
  await openPort(app, portNumber);
}
