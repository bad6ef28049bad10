import { completeWorkItem } from '../../../src/store/commands/workItems';
import type { ImportCells } from '../../../src/store/csv/importSource';
import { createCsv, createPatchRow, CsvSite, PANEL_ROWS } from '../../support/CsvSite';

/** Reads cables written as `A-1=B-1 #cableId status`, separated by commas. */
function parseCables(text: string): ImportCells[] {
  return Array.from(text.matchAll(/([\w-]+)=([\w-]+)(?: #(\w+))?(?: (\w+))?/g), (match) => {
    const [, fromTitle, toTitle, cableId, status] = match;
    return createPatchRow(fromTitle!, toTitle, { cableId, status });
  });
}

function formatCables(site: CsvSite): string {
  return site
    .exportRows('patch')
    .map(({ panel, port, toPanel, toPort, cableId, status }) =>
      [
        `${panel}-${port}=${toPanel}-${toPort}`,
        cableId && `#${cableId}`,
        status !== 'installed' && status,
      ]
        .filter(Boolean)
        .join(' '),
    )
    .join(', ');
}

const createSite = (cables: string) =>
  new CsvSite().importRows(...PANEL_ROWS, ...parseCables(cables)).advanceClock();

test.each([
  ['matches a cable from its other end', 'A-1=B-1 #x', 'B-1=A-1 #y', 'A-1=B-1 #y'],
  [
    'reads a row repeated from its other end as one cable',
    '',
    'A-1=B-1 #x, B-1=A-1 #x installed',
    'A-1=B-1 #x',
  ],
  ['moves the cable of its own port', 'A-1=B-1 #x', 'B-1=A-2', 'B-1=A-2 #x'],
  ['swaps two cables', 'A-1=B-1 #x, A-2=B-2 #y', 'A-1=B-2, A-2=B-1', 'A-1=B-2 #x, A-2=B-1 #y'],
  [
    'gives a cable to the earlier of its two rows',
    'A-1=B-1 #x',
    'B-1=A-3, A-1=B-3',
    'A-1=B-3, B-1=A-3 #x',
  ],
  [
    'gives the later row the cable at its far end',
    'A-1=B-1 #x, A-2=B-2 #y',
    'A-1=B-2, B-1=A-2',
    'A-1=B-2 #x, B-1=A-2 #y',
  ],
  [
    'adds the later row if another row matches that cable',
    'A-1=B-1 #x, A-2=B-2 #y',
    'A-1=B-3, B-1=A-2, B-2=A-4',
    'A-1=B-3 #x, B-1=A-2, B-2=A-4 #y',
  ],
  [
    'matches planned cables separately',
    'A-1=B-1 #x, A-1=B-2 #y planned',
    'A-1=B-3 planned',
    'A-1=B-1 #x, A-1=B-3 #y planned',
  ],
  ['keeps a planned removal', 'A-1=B-1 plannedRemoval', 'A-1=B-1 #x', 'A-1=B-1 #x plannedRemoval'],
  ['cancels a planned removal', 'A-1=B-1 plannedRemoval', 'A-1=B-1 installed', 'A-1=B-1'],
  [
    'completes a plan and unplugs what it displaces',
    'A-1=B-1, A-2=B-2, A-1=B-2 #z planned',
    'B-2=A-1',
    'A-1=B-2 #z',
  ],
  [
    'completes a planned move with the details of the moved cable',
    'A-1=B-1 #x, A-1=B-2 planned',
    'A-1=B-2',
    'A-1=B-2 #x',
  ],
  [
    'completes a planned swap',
    'A-1=B-1, A-2=B-2, A-1=B-2 #x planned, A-2=B-1 #y planned',
    'A-1=B-2, A-2=B-1',
    'A-1=B-2 #x, A-2=B-1 #y',
  ],
  [
    'completes half of a swap, and the other plan inherits the details of its cable',
    'A-1=B-1 #x, A-2=B-2 #y, A-1=B-2 planned, A-2=B-1 planned',
    'A-1=B-2',
    'A-1=B-2 #x, A-2=B-1 #y planned',
  ],
  [
    'completes half of a swap whose other plan is in the file',
    'A-1=B-1 #x, A-2=B-2 #y, A-1=B-2 planned, A-2=B-1 planned',
    'A-2=B-1 planned, A-1=B-2',
    'A-1=B-2 #x, A-2=B-1 #y planned',
  ],
  [
    'moves a cable that a completed plan displaces',
    'A-1=B-1 #x, A-2=B-2 #y, A-1=B-2 planned',
    'A-1=B-2, A-2=B-3',
    'A-1=B-2 #x, A-2=B-3 #y',
  ],
  [
    'gives a row the cable at its far end when a completed plan moves its own',
    'A-1=B-1 #x, A-2=B-2 #y, A-1=B-2 planned',
    'B-1=A-2, A-1=B-2',
    'A-1=B-2 #x, B-1=A-2 #y',
  ],
  [
    'reuses a port that a completed plan frees',
    'A-1=B-1 #x, A-1=B-2 #z planned',
    'B-1=A-3, A-1=B-2',
    'A-1=B-2 #z, B-1=A-3',
  ],
  [
    'keeps a plan that the file lists too',
    'A-1=B-1 #z planned',
    'A-1=B-1 #x, B-1=A-1 planned',
    'A-1=B-1 #x, A-1=B-1 #z planned',
  ],
])('%s', (_name, storedCables, fileCables, expectedCables) => {
  const text = createCsv(...parseCables(fileCables));
  const site = createSite(storedCables).importText(text);
  expect(formatCables(site)).toBe(expectedCables);
  expect(site.planImport(text).outcomeCounts).toMatchObject({ added: 0, changed: 0 });
});

test.each([
  ['A-1=B-1, A-2=B-2', 'A-1=B-2', 'Line 2: B-2 already has a patch cable'],
  ['A-1=B-1', 'A-2=B-1', 'Line 2: B-1 already has a patch cable'],
  ['A-1=B-1', 'B-1=A-2, A-1=B-1', 'Line 3: B-1 already has a patch cable (see line 2)'],
  [
    'A-1=B-1, A-1=B-2 planned',
    'A-1=B-2, B-1=A-1',
    'Line 3: A-1 already has a patch cable (see line 2)',
  ],
])('with %s stored, rejects %s', (storedCables, fileCables, expected) => {
  expect(createSite(storedCables).listImportErrors(createCsv(...parseCables(fileCables)))).toEqual([
    expected,
  ]);
});

test('counts a cable that the file has from both ends once', () => {
  const { fileCounts } = createSite('').planImport(createCsv(...parseCables('A-1=B-1, B-1=A-1')));
  expect(fileCounts.patchCables).toBe(1);
});

test('edits a stored cable through a row that names no far end', () => {
  const site = createSite('A-1=B-1').importRows(createPatchRow('B-1', undefined, { cableId: 'x' }));
  expect(formatCables(site)).toBe('A-1=B-1 #x');
});

test('replaces a far-end port with an external label, and back', () => {
  const site = createSite('A-1=B-1 #x').importRows(
    createPatchRow('B-1', undefined, { externalLabel: 'ISP' }),
  );
  expect(site.exportRows('patch')).toMatchObject([
    { panel: 'B', externalLabel: 'ISP', cableId: 'x' },
  ]);
  expect(formatCables(site.importRows(createPatchRow('B-1', 'A-2')))).toBe('B-1=A-2 #x');
});

test('asks before a completed plan unplugs a cable that is newer than the row', () => {
  const site = createSite('A-1=B-2 planned').addPatchCable('A-1', 'B-1');
  const text = createSite('A-1=B-2').exportText();
  expect(site.planImport(text).changes.map(({ kind }) => kind)).toEqual(['newer', 'removed']);
  expect(formatCables(site.importText(text, { keepsNewerRecords: true }))).toBe(
    'A-1=B-1, A-1=B-2 planned',
  );
});

test.each(['A-1=B-2 planned', 'A-1=B-1, A-1=B-2 planned'])(
  'asks before an older export of %s restores a completed plan',
  (cables) => {
    const site = createSite(cables);
    const text = site.exportText();
    const { id } = site.inventory.pendingCables.listValues()[0]!;
    site.applyCommand((builder) => completeWorkItem(builder, id));
    expect(site.planImport(text).changes.at(-1)).toMatchObject({
      kind: 'newer',
      fields: [{ newValue: 'B-2' }, { newValue: 'planned' }],
    });
    expect(formatCables(site.importText(text, { keepsNewerRecords: true }))).toBe('A-1=B-2');
    expect(formatCables(site.importText(text))).toContain(cables);
  },
);

describe('stored cables that the file lacks', () => {
  const exportedText = createSite('A-1=B-1').exportText();

  test('are listed, and stay unless the user agrees', () => {
    const site = createSite('A-1=B-1, A-2=B-2');
    expect(site.planImport(exportedText).missingCables).toMatchObject([
      { title: 'A-2', fields: [{ oldValue: 'B-2' }] },
    ]);
    expect(formatCables(site.importText(exportedText))).toBe('A-1=B-1, A-2=B-2');
    expect(formatCables(site.importText(exportedText, { removesMissingCables: true }))).toBe(
      'A-1=B-1',
    );
  });

  test('are offered for removal when they block a row', () => {
    const site = createSite('A-2=B-1');
    expect(site.planImport(exportedText)).toMatchObject({
      errors: [{ line: 7 }],
      missingCables: [{ title: 'A-2' }],
    });
    expect(formatCables(site.importText(exportedText, { removesMissingCables: true }))).toBe(
      'A-1=B-1',
    );
  });

  test('are not listed unless the file has complete rows for the panels at both ends', () => {
    const site = createSite('A-1=B-1').addPatchCable('A-2', 'C-1');
    expect(site.planImport(exportedText).missingCables).toEqual([]);
    expect(site.planImport(createCsv(...PANEL_ROWS)).missingCables).toEqual([]);
  });
});
