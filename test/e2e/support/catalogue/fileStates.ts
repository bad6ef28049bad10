import { createWorkbook } from '../../../support/createWorkbook';
import { chooseFile } from '../csvSteps';
import { holdNextCommit, releaseHeldScript } from '../databaseFaults';
import type { CatalogueDriver } from './CatalogueDriver';
import { INVALID_CSV, LONG_NAME, OUTDATED_CSV, SCHEDULE_CSV, SITE_CSV } from './catalogueSite';

function pickFile(app: CatalogueDriver, buttonKey: string, contents: string | Uint8Array) {
  return chooseFile(app, contents, 'HQ.csv', app.getPattern(buttonKey));
}

/** Imports the site that every later state shows. */
export async function visitImport(app: CatalogueDriver) {
  await app.page.goto('/import');
  await app.visitState('Import', 'csvImport.emptyTitle');
  await pickFile(app, 'csvImport.chooseFile', '');
  await app.visitState('Import, empty file', 'csvImport.errors.noDataRows');
  await pickFile(app, 'csvImport.changeFile', INVALID_CSV);
  await app.visitState('Import, errors', 'csvImport.unknownColumns');
  await pickFile(app, 'csvImport.changeFile', SITE_CSV);
  await app.visitState('Import, preview', 'csvImport.outcomes.added');
  await holdNextCommit(app.page);
  await app.tapControls('csvImport.import');
  await app.visitState('Import, progress', 'csvImport.importing');
  await releaseHeldScript(app.page);
  await app.visitState('Import, summary', 'csvImport.complete');
}

export async function visitMerge(app: CatalogueDriver) {
  await app.page.goto('/import');
  await pickFile(app, 'csvImport.chooseFile', OUTDATED_CSV);
  await app.visitState('Import, merge choices', 'csvImport.newer.title');
  await app.tapControls('csvImport.modes.replace', 'csvImport.import');
  await app.visitDialog('Replace all prompt');
}

export async function visitSchedule(app: CatalogueDriver) {
  const rows = SCHEDULE_CSV.split('\n').map((line) => line.split(','));
  const workbook = createWorkbook({ name: 'IDF 2', rows }, { name: 'IDF 3', rows });
  await app.page.goto('/import');
  await app.tapControls('schedule.paste.title');
  await app.visitState('Paste cells', 'schedule.paste.hint');
  await app.tapControls('common.back');
  await pickFile(app, 'csvImport.chooseFile', workbook.slice(0, 200));
  await app.visitState('Schedule, damaged file', 'schedule.errors.damagedWorkbook');
  await pickFile(app, 'csvImport.changeFile', workbook);
  await app.visitState('Schedule, mapping', app.getText(/→ 3\.01-A$/));
  await app.tapControls('schedule.sheet');
  await app.visitDialog('Sheet dialog');
  await app.tapControls('schedule.headerRow');
  await app.visitDialog('Header row dialog');
  await app.tapRows('VLAN');
  await app.visitDialog('Column dialog');
  await app.tapControls('schedule.target.chooseLevel');
  await app.visitDialog('Location dialog');
  await app.tapControls('schedule.continue');
  await app.visitState('Schedule, review', 'schedule.skippedCount');
}

export async function visitExportAndPrint(app: CatalogueDriver) {
  await app.page.goto('/export');
  await app.visitState('Export', 'csvExport.everything');
  await app.tapElement(app.getText(LONG_NAME));
  await app.tapControls('csvExport.export');
  await app.visitState('Export, finished', 'csvExport.exportedRows');
  await app.page.goto('/');
  await app.openMenu(LONG_NAME);
  await app.tapControls('sites.printReport');
  await app.visitState('Print rack report', 'print.report.description');
  await app.tapControls('common.back');
  await app.openMenu('HQ');
  await app.tapControls('sites.printLabels');
  await app.visitState('Print port labels', 'print.labels.preview');
  await app.fillField('print.labels.fields.pitchMm', '2');
  await app.visitState('Print port labels, error', 'print.labels.lengthOutOfRange');
}
