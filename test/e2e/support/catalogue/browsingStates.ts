import { longPressRU } from '../canvasSteps';
import type { CatalogueDriver } from './CatalogueDriver';
import { LONG_NAME, LONG_PANEL_NAME } from './catalogueSite';

export async function visitLists(app: CatalogueDriver) {
  await app.page.goto('/');
  await app.visitState('Sites', 'audit.toReview');
  await app.openMenu(LONG_NAME);
  await app.visitState('Building menu', 'sites.buildings.edit');
  await app.tapControls('sites.buildings.delete');
  await app.visitState('Delete prompt', 'common.deletePrompt.message');
  await app.tapControls('common.cancel', 'common.workList');
  await app.visitState('Work list', 'work.cablesToBring');
  await app.openMenu('PP-A-3');
  await app.visitDialog('Work item menu');
  await app.tapControls('work.print');
  await app.visitState('Print work list', 'print.work.description');
  await app.tapControls('common.back', 'common.back', 'common.checkRecords');
  await app.visitState('Check records', app.getText(/FO-1-6/));
  await app.tapControls('common.back', 'common.search');
  await app.visitState('Search', 'search.hint');
  await app.fillField('common.search', 'PP-X 99');
  await app.visitState('Search, no results', 'search.noResults.title');
  await app.fillField('common.search', 'C-01');
  await app.visitState('Search, ports', app.getRow('PP-A-1'));
  await app.fillField('common.search', LONG_NAME);
  await app.visitState('Search, long names', app.getRow(LONG_NAME));
  await app.page.goto('/changes');
  await app.tapControls('common.undo');
  await app.visitState('Recent changes, undone', 'common.undone');
  await app.tapControls('history.redo');
  await app.visitState('Recent changes, redone', 'history.redone');
}

export async function visitCanvas(app: CatalogueDriver) {
  await app.page.goto('/');
  await app.tapRows('HQ', 'IDF 2');
  await app.visitState('Racks', 'sites.viewRoomCanvas');
  await app.tapControls('sites.viewRoomCanvas');
  await app.visitState('Canvas, room', 'canvas.fit');
  await app.tapControls('sites.panels.add');
  await app.visitDialog('Rack dialog');
  await app.tapControls('common.back');
  await app.tapRows('R1');
  await longPressRU(app, 6);
  await app.visitDialog('Empty RU menu');
  await app.tapControls('common.menuFor');
  await app.visitDialog('Rack menu');
  await app.tapControls('sites.panels.heading');
  await app.visitState('Panels', app.getRow('UPS'));
  await app.tapRows('UPS');
  await app.visitState('Panel, no ports', 'panel.noPortsTitle');
  await app.tapControls('common.back');
  await app.tapRows('PP-A');
  await app.visitState('Panel, grid', 'panel.fillPorts');
  await app.tapControls('panel.views.list');
  await app.visitState('Panel, list', app.getText(/→ 2\.11-A$/));
  await app.tapControls('panel.views.grid', 'common.menuFor');
  await app.visitDialog('Panel menu');
}

export async function visitPorts(app: CatalogueDriver) {
  await app.page.goto('/');
  await app.openSearchResult('PP-A-1');
  await app.visitState('Port', 'port.edit.patchCable');
  await app.tapControls('common.menuFor');
  await app.visitDialog('Port menu');
  await app.tapControls('trace.action');
  await app.visitState('Trace', 'trace.share');
  await app.tapControls('common.back');
  await app.openSearchResult('PP-A-4');
  await app.visitState('Port, reserved', 'work.complete.planned');
  await app.tapControls('port.next');
  await app.visitState('Port, unresolved', app.getText(/PP-X/));
  await app.tapControls('trace.action');
  await app.visitState('Trace, path ends', 'trace.pathEnds');
  await app.tapControls('common.back');
  await app.openSearchResult('FO-1-6');
  await app.visitState('Port, conflict', 'port.conflictMessage');
}

export async function visitLongNames(app: CatalogueDriver) {
  await app.page.goto('/');
  await app.tapRows(LONG_NAME);
  await app.visitState('Rooms, long names', 'sites.rooms.add');
  await app.tapRows(LONG_NAME);
  await app.tapControls('sites.viewRoomCanvas', 'sites.panels.heading');
  await app.visitState('Panels, long names', app.getRow(LONG_PANEL_NAME));
  await app.tapRows(LONG_PANEL_NAME);
  await app.visitState('Panel, long names', 'panel.fillPorts');
  await app.openSearchResult(`${LONG_PANEL_NAME}-1`);
  await app.visitState('Port, long names', 'port.edit.source');
  await app.tapControls('trace.action');
  await app.visitState('Trace, long names', 'trace.share');
}
