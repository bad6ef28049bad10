import type { ImportCells } from '../../../src/store/csv/importSource';
import { getResolvedPortId } from '../../../src/store/model/portIndex';
import {
  createCsv,
  createPanelRow,
  createPatchRow,
  createTerminationRow,
  CsvSite,
  PANEL_ROWS,
  RACK_ROWS,
} from '../../support/CsvSite';

const updatedAt = '2027-02-01T00:00:00.000Z';
const PANEL_A_PATH = { ...RACK_ROWS[2], record: 'panel', panel: 'A' };

function createSite() {
  return new CsvSite()
    .importRows(
      ...RACK_ROWS,
      createPanelRow('A', 42, { notes: 'Top', portLabels: 'a|b|c', role: 'equipment' }),
      createPanelRow('B', 41, { portLabels: 'x|y' }),
      createTerminationRow('A-1', { device: 'Desk', cableId: 'C-1', toPanel: 'B', toPort: 'x' }),
    )
    .advanceClock();
}

function getFarPortId(site: CsvSite) {
  return getResolvedPortId(site.inventory, { portId: site.getPortId('A-1'), side: 'destination' });
}

describe('matching', () => {
  test('updates a record by path, keeps its name and needs no other field', () => {
    const site = createSite();
    const text = createCsv(
      ...RACK_ROWS,
      { ...PANEL_A_PATH, panel: 'ａ', portCount: '48' },
      createPanelRow('C', 1),
    );
    expect(site.planImport(text)).toMatchObject({
      outcomeCounts: { added: 1, changed: 1, unchanged: 3 },
      changes: [
        {
          title: 'A',
          location: 'HQ › Room › R1',
          fields: [{ field: 'portCount', oldValue: 24, newValue: 48 }],
        },
      ],
    });
    expect(site.importText(text).exportRows('panel')).toMatchObject([
      {
        panel: 'A',
        portCount: '48',
        type: 'copper',
        createdAt: '2027-01-07T10:00:00.000Z',
        updatedAt: '2027-01-07T10:01:00.000Z',
      },
      { panel: 'B' },
      { panel: 'C' },
    ]);
  });

  test('matches a termination by port and side', () => {
    const site = createSite().importRows(
      createTerminationRow('A-1', { service: 'Voice' }),
      createTerminationRow('A-1', { side: 'source', device: 'SW1' }),
    );
    expect(site.exportRows('termination')).toMatchObject([
      { device: 'SW1' },
      { device: 'Desk', service: 'Voice', toPanel: 'B' },
    ]);
  });

  test('deletes nothing that the file lacks, while Replace all does', () => {
    const site = createSite();
    const expectedText = site.exportText();
    const text = createCsv({ ...RACK_ROWS[0], updatedAt });
    expect(site.importText(text).exportText()).toBe(expectedText);
    expect(site.importText(text, { mode: 'replace' }).exportRows('room')).toEqual([]);
  });

  test('finds no stored parent in Replace all', () => {
    expect(
      createSite().listImportErrors(createCsv(createPanelRow('C', 1)), { mode: 'replace' }),
    ).toEqual([expect.stringMatching(/^Line 2: building "HQ": Not found/)]);
  });
});

describe('empty cells', () => {
  const EMPTY_ROWS = [
    { ...PANEL_A_PATH, notes: '', portLabels: '', role: '', type: '' },
    createTerminationRow('A-1', { device: '', toPanel: '', toPort: '' }),
  ];

  test('keep stored values in a row without updatedAt', () => {
    expect(
      createSite()
        .importRows(...EMPTY_ROWS)
        .exportText(),
    ).toBe(createSite().exportText());
  });

  test('clear stored values in a row with updatedAt, while a missing column keeps them', () => {
    const site = createSite().importRows(...EMPTY_ROWS.map((row) => ({ ...row, updatedAt })));
    expect(site.exportRows('panel')[0]).toEqual({
      ...createPanelRow('A', 42),
      role: 'patchPanel',
      createdAt: expect.any(String),
      updatedAt,
    });
    expect(site.exportRows('termination')).toEqual([
      createTerminationRow('A-1', { cableId: 'C-1', updatedAt }),
    ]);
  });

  test('are cleared beside a filled to… cell, and within portLabels', () => {
    const site = createSite().importRows(
      { ...PANEL_A_PATH, portLabels: '|z' },
      createTerminationRow('A-1', { toRack: 'R7' }),
    );
    expect(site.exportRows('panel')[0]?.portLabels).toBe('|z');
    const { toRack, toPanel, toPort } = site.exportRows('termination')[0]!;
    expect([toRack, toPanel, toPort]).toEqual(['R7', undefined, undefined]);
  });
});

describe('rules on the final state', () => {
  test('swaps two panels', () => {
    const site = createSite().importRows(createPanelRow('A', 41), createPanelRow('B', 42));
    expect(site.exportRows('panel')).toMatchObject([{ ruPosition: '41' }, { ruPosition: '42' }]);
  });

  test.each<[ImportCells[], string]>([
    [[createPanelRow('C', 41)], 'Line 2: Overlaps B at RU 41–41'],
    [
      [createPanelRow('C', 41), createPanelRow('B', 41)],
      'Line 3: Overlaps C at RU 41–41 (see line 2)',
    ],
    [
      [{ ...RACK_ROWS[2], heightRU: '41' }],
      'Line 2: heightRU "41": These panels would no longer fit: A',
    ],
    [
      [{ ...PANEL_A_PATH, portCount: '12' }],
      'Line 2: portCount "12": These ports still have a termination or patch cable: 20',
    ],
  ])('checks file %# against stored records', (rows, expected) => {
    const site = new CsvSite().importRows(...PANEL_ROWS, createPatchRow('A-20', 'B-1'));
    expect(site.listImportErrors(createCsv(...rows))).toEqual([expected]);
  });

  test('removes a port whose cable the same file moves away', () => {
    const site = new CsvSite().importRows(...PANEL_ROWS, createPatchRow('A-20', 'B-1'));
    const { changes } = site.planImport(
      createCsv({ ...PANEL_A_PATH, portCount: '12' }, createPatchRow('B-1', 'A-2')),
    );
    expect(changes[1]).toMatchObject({
      title: 'B-1',
      fields: [{ field: 'farEnd', oldValue: 'A-20', newValue: 'A-2' }],
    });
  });
});

describe('far-end text', () => {
  test('keeps its port when the file makes it ambiguous, also on a second Merge', () => {
    const site = createSite();
    const expectedPortId = getFarPortId(site);
    const text = createCsv(
      { ...RACK_ROWS[2], rack: 'R2' },
      createPanelRow('B', 1, { rack: 'R2', portLabels: 'x' }),
      createTerminationRow('A-1', { toPanel: 'B', toPort: 'x' }),
    );
    expect(getFarPortId(site.importText(text))).toBe(expectedPortId);
    expect(site.planImport(text).changes).toEqual([]);
  });

  test('keeps its port when the file relabels that port', () => {
    const site = createSite().importRows(createPanelRow('B', 41, { portLabels: 'y|x' }));
    expect(getFarPortId(site)).toBe(site.getPortId('B-1'));
  });

  test('keeps its port when an older export names it by a label that is not applied', () => {
    const site = createSite();
    const text = site.exportText();
    site.importRows(createPanelRow('B', 41, { portLabels: 'y|x' }));
    site.importText(text, { keepsNewerRecords: true });
    expect(getFarPortId(site)).toBe(site.getPortId('B-1'));
  });

  test.each([
    ['y|x', 'B-2'],
    ['y|z', undefined],
  ])('is in the preview when the labels %s change what its text names', (portLabels, newValue) => {
    const text = createCsv(
      createPanelRow('B', 41, { portLabels }),
      createTerminationRow('A-1', { toPanel: 'B', toPort: 'x' }),
    );
    expect(createSite().planImport(text).changes.at(-1)).toMatchObject({
      title: 'A-1',
      fields: [{ field: 'farEnd', oldValue: 'B-1', newValue }],
    });
  });

  test('follows the new labels when the same file states it', () => {
    const text = createCsv(
      createPanelRow('B', 41, { portLabels: 'y|x' }),
      createTerminationRow('A-1', { toPanel: 'B', toPort: 'x' }),
    );
    const site = createSite().importText(text);
    expect(getFarPortId(site)).toBe(site.getPortId('B-2'));
    expect(site.planImport(text).changes).toEqual([]);
  });
});

describe('stored records that are newer than the file', () => {
  test.each<[string, (site: CsvSite) => CsvSite]>([
    ['termination', (site) => site.addTermination('A-1', 'destination', { device: 'Printer' })],
    ['port label', (site) => site.labelPort('A-2', 'Uplink')],
  ])('asks about an edited %s, and follows either choice', (_name, editSite) => {
    const oldText = createSite().exportText();
    const site = editSite(createSite());
    const newText = site.exportText();
    expect(site.planImport(oldText)).toMatchObject({
      newerRecordCount: 1,
      changes: [{ kind: 'newer' }],
    });
    expect(site.importText(oldText, { keepsNewerRecords: true }).exportText()).toBe(newText);
    expect(site.importText(oldText).exportText()).toBe(oldText);
  });

  test('does not ask about a row that is equal, as new, or has no updatedAt', () => {
    const text = createCsv(
      { ...RACK_ROWS[0], updatedAt: '2020-01-01' },
      { ...RACK_ROWS[1], notes: 'Edited in a spreadsheet', updatedAt: '2027-01-07T10:00:00.000Z' },
      { ...PANEL_A_PATH, notes: 'Typed' },
    );
    expect(createSite().planImport(text)).toMatchObject({
      newerRecordCount: 0,
      outcomeCounts: { changed: 2, unchanged: 1 },
    });
  });
});
