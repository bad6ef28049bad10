import type { CatalogueDriver } from './CatalogueDriver';
import { LONG_NAME } from './catalogueSite';

function discardForm(app: CatalogueDriver) {
  return app.tapControls('common.close', 'common.discardPrompt.discard');
}

function tapPortChoice(app: CatalogueDriver, portNumber: number) {
  const number = app.getText(String(portNumber));
  return app.tapElement(app.page.getByRole('radio').filter({ has: number }).first());
}

export async function visitPanelForms(app: CatalogueDriver) {
  await app.page.goto('/');
  await app.tapRows('HQ', 'IDF 2', 'R1');
  await app.tapControls('sites.panels.add');
  await app.visitState('Panel form', 'common.fields.portCount');
  await app.fillField('common.fields.name', 'PP-B');
  await app.fillField('common.fields.ruPosition', '10');
  await app.tapControls('common.save');
  await app.visitState('Panel form, error', 'validation.panelOverlap');
  await app.fillField('common.fields.ruPosition', '7');
  await app.tapControls('common.save');
  await app.visitState('Canvas, rack, with a toast', 'canvas.fit');
  await app.openSearchResult('PP-B');
  await app.tapControls('common.menuFor', 'sites.panels.move');
  await app.visitState('Move form', 'relocation.move.hint');
  await app.tapControls('common.close', 'common.menuFor', 'sites.panels.duplicate');
  await app.visitState('Duplicate form', 'relocation.duplicate.hint');
}

export async function visitFillPorts(app: CatalogueDriver) {
  await app.page.goto('/');
  await app.openSearchResult('PP-A');
  await app.tapControls('panel.fillPorts');
  await app.fillField('fill.firstValues.outlets', '2.20-A');
  await app.fillField('fill.firstPort', '1');
  await app.visitState('Fill outlets', 'fill.occupied.skipped');
  await app.tapRadio(app.getPattern('fill.modes.patchCables'));
  await app.fillField('fill.lastPort', '8');
  await app.tapControls('fill.occupied.overwrite');
  await app.visitState('Fill patch cables', 'fill.occupied.overwritten');
  await app.tapRadio(app.getPattern('fill.modes.trunk'));
  await app.tapRows(LONG_NAME);
  await app.visitState('Fill trunk', 'fill.pairing');
  await app.tapRadio(app.getPattern('fill.modes.cableIds'));
  await app.visitState('Fill cable IDs', 'fill.target');
  await app.tapRadio(app.getPattern('fill.modes.portLabels'));
  await app.fillField('fill.lastPort', '99');
  await app.visitState('Fill port labels, error', 'validation.integerOutOfRange');
  await app.fillField('fill.lastPort', '4');
  await app.tapRadio(app.getPattern('fill.modes.clear'));
  await app.visitState('Clear ports', 'fill.clearTargets');
  await app.tapControls('fill.actions.clear');
  await app.visitDialog('Clear prompt');
}

export async function visitPatchForms(app: CatalogueDriver) {
  await app.page.goto('/');
  await app.openSearchResult('PP-A-1');
  await app.tapControls('port.add.label');
  await app.visitState('Port label form', 'portForms.labelHint');
  await app.tapControls('common.close', 'common.menuFor', 'work.planSwap');
  await tapPortChoice(app, 2);
  await app.visitState('Swap form', 'work.swap.preview');
  await discardForm(app);
  await app.tapControls('common.menuFor', 'work.planMove');
  await tapPortChoice(app, 2);
  await app.visitState('Planned move form', 'portForms.patch.displacesCable');
  await discardForm(app);
  await app.openSearchResult('FO-1-2');
  await app.tapControls('port.edit.plannedCable');
  await app.visitState('Patch form, long names', 'portForms.patch.nearEnd');
  await app.tapControls('common.delete');
  await app.visitDialog('Delete cable prompt');
  await app.tapControls('common.close');
  await app.openSearchResult('PP-A-8');
  await app.tapControls('port.add.patchCable');
  await app.tapRows('SW-1');
  await tapPortChoice(app, 9);
  await app.visitState('Patch form', 'portForms.saveAndNext');
  await app.tapControls('common.fields.externalLabel', 'portForms.moreColours');
  await app.fillField('common.fields.externalLabel', 'UPS');
  await app.tapControls('common.save');
  await app.visitState('Patch form, error', 'validation.farEndConflict');
}

export async function visitTerminationForm(app: CatalogueDriver) {
  await app.page.goto('/');
  await app.openSearchResult('FO-1-1');
  await app.tapControls('port.add.source');
  await app.visitState('Termination form', 'portForms.saveAndNext');
  await app.tapControls('common.close', 'port.edit.destination', 'portForms.termination.pickPort');
  await app.visitState('Termination form, long names', 'portForms.resolution.resolved');
  await app.tapControls('common.delete');
  await app.visitDialog('Delete trunk prompt');
  await app.fillField('common.fields.port', '99');
  await app.visitState('Termination form, unresolved', 'portForms.resolution.unmatched');
  await app.tapControls('common.save');
  await app.visitDialog('Edit trunk prompt');
}
