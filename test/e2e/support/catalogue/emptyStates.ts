import { LANGUAGE_NAMES } from '../../../../src/components/i18n/languages';
import { failNextCommit } from '../databaseFaults';
import type { CatalogueDriver } from './CatalogueDriver';

export async function visitSettings(app: CatalogueDriver) {
  await app.page.goto('/settings');
  await app.tapRadio(LANGUAGE_NAMES[app.language]);
  await app.visitState('Settings', 'settings.lengthUnit');
  await app.tapControls('settings.privacy.title');
  await app.visitState('Privacy', 'settings.privacy.summary.title');
  await app.tapControls('common.back', 'settings.licenses');
  await app.visitState('Licences', 'settings.licensesIntroduction');
  await app.tapRows('@expo-google-fonts/ibm-plex-sans');
  await app.visitState('Licence text', app.getText(/^Copyright/));
}

export async function visitEmptyApp(app: CatalogueDriver) {
  for (const [stateName, path, key] of [
    ['Work list, empty', '/work', 'work.emptyTitle'],
    ['Check records, empty', '/audit', 'audit.emptyTitle'],
    ['Export, empty', '/export', 'sites.buildings.emptyTitle'],
    ['Not found', '/missing', 'common.notFound.heading'],
  ] as const) {
    await app.page.goto(path);
    await app.visitState(stateName, key);
  }
  await app.tapControls('common.notFound.action');
  await app.visitState('Sites, empty', 'sites.buildings.emptyTitle');
  await app.tapControls('common.menuFor');
  await app.visitState('Sites menu', 'sites.nothingToExport');
  await app.tapControls('common.recentChanges');
  await app.visitState('Recent changes, empty', 'history.empty.title');
}

/** Adds a building, a room and a rack to the empty app, and deletes them again. */
export async function visitFirstRecords(app: CatalogueDriver) {
  await app.page.goto('/');
  await app.tapControls('sites.buildings.add', 'common.save');
  await app.visitState('Building form, error', 'validation.required');
  await app.fillField('common.fields.name', 'HQ');
  await app.tapControls('common.close');
  await app.visitDialog('Discard prompt');
  await failNextCommit(app.page);
  await app.tapControls('common.save');
  await app.visitState('Building form, error toast', 'common.couldNotSave');
  await app.tapControls('common.save');
  await app.tapRows('HQ');
  await app.visitState('Rooms, empty, with a toast', 'sites.rooms.emptyTitle');
  await app.tapControls('sites.rooms.add');
  await app.fillField('common.fields.name', 'IDF 2');
  await app.visitState('Room form', 'common.fields.notes');
  await app.tapControls('common.save');
  await app.tapRows('IDF 2');
  await app.visitState('Racks, empty', 'sites.racks.emptyTitle');
  await app.tapControls('common.menuFor', 'sites.printReport');
  await app.visitState('Print, empty', 'print.nothingToPrint');
  await app.tapControls('common.back', 'sites.racks.add');
  await app.visitState('Rack form', 'common.fields.heightRU');
  await app.tapControls('common.save');
  await app.visitState('Racks, with a toast', 'sites.viewRoomCanvas');
  await app.tapRows('R1');
  await app.visitState('Canvas, empty rack', 'canvas.emptyRack.title');
  await app.tapControls('common.menuFor', 'sites.racks.delete', 'common.delete');
  await app.visitState('Canvas, empty room', 'sites.racks.emptyTitle');
  await app.tapControls('common.back', 'common.back');
  await app.openMenu('HQ');
  await app.tapControls('sites.buildings.delete', 'common.delete');
  await app.visitState('Sites, empty, with a toast', 'sites.buildings.emptyTitle');
}
