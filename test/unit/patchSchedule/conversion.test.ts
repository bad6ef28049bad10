import * as fc from 'fast-check';
import { createInventory } from '../../../src/store/model/inventory';
import {
  listCircuitPreviews,
  listPanelPreviews,
} from '../../../src/store/patchSchedule/describePlan';
import { planSchedule } from '../../../src/store/patchSchedule/planSchedule';
import {
  createSuggestedRequest,
  importScheduleText,
  readScheduleFixture,
} from '../../support/scheduleImport';
import { createTestContext } from '../../support/TestSite';

function joinRows(header: string, rowCount: number, formatRow: (index: number) => string) {
  return [header, ...Array.from({ length: rowCount }, (_row, index) => formatRow(index))].join(
    '\n',
  );
}

describe('switches', () => {
  test('keeps every port of a stack of eight apart, with its name as its label', () => {
    const getName = (index: number) => `Gi${Math.floor(index / 48) + 1}/0/${(index % 48) + 1}`;
    const text = joinRows(
      'Panel,Port,Switch,Switch port',
      384,
      (index) => `P${Math.floor(index / 24)},${(index % 24) + 1},SW,${getName(index)}`,
    );
    const { traces, skipped, panels, inventory } = importScheduleText(text);
    expect(skipped).toEqual([]);
    expect(traces.map((trace) => /Gi\S+/.exec(trace)?.[0])).toEqual(
      Array.from({ length: 384 }, (_row, index) => getName(index)),
    );
    expect(panels.filter(({ role }) => role === 'equipment')).toMatchObject([
      { name: 'SW', portCount: 144 },
      { name: 'SW (2)', portCount: 144 },
      { name: 'SW (3)', portCount: 96 },
    ]);
    expect(importScheduleText(text, inventory).changes).toEqual([]);
  });

  test('treats two spellings of an interface as one port', () => {
    const { skipped } = importScheduleText(
      'Panel,Port,Switch,Switch port\nA,1,SW,Gi1/0/1\nA,2,sw,GigabitEthernet 1/0/01',
    );
    expect(skipped).toEqual(['3:portAlreadyPatched']);
  });

  test.each([
    ['different ports', 3, ['R1/A', 'R1/SW', 'R2/A']],
    ['the same ports', 1, ['R1/A', 'R1/SW', 'R2/A', 'R2/SW']],
  ])('places a switch that two racks name with %s', (_name, port, paths) => {
    const text = `Rack,Panel,Port,Switch,Switch port\nR1,A,1,SW,1\nR1,A,2,SW,2\nR2,A,1,SW,${port}\nR2,A,2,SW,${port + 1}`;
    const { panelPaths, cables, inventory } = importScheduleText(text);
    expect(panelPaths).toEqual(paths.map((path) => `Building/Room/${path}`));
    expect(cables).toHaveLength(4);
    expect(importScheduleText(text, inventory).changes).toEqual([]);
  });

  test('creates nothing for a skipped row', () => {
    const { panelPaths } = importScheduleText(
      'Rack,Panel,Port,Switch,Switch port,Length\nR1,A,1,SW1,1,2\nR2,B,1,SW2,1,900',
    );
    expect(panelPaths).toEqual(['Building/Room/R1/A', 'Building/Room/R1/SW1']);
  });
});

describe('placement', () => {
  test('uses the positions of the file where they are free, and reports the guessed ones', () => {
    const { schedulePlan } = importScheduleText(
      'Rack,RU,Panel,Port\nR1,U46-47,A,50\nR1,47,B,1\nR1,,C,25',
    );
    expect(listPanelPreviews(schedulePlan)).toMatchObject([
      {
        origin: 'positionFromFile',
        path: { rack: { heightRU: 48 }, panel: { ruPosition: 46, ruSize: 2, portCount: 72 } },
      },
      { origin: 'positionGuessed', path: { panel: { ruPosition: 48, portCount: 24 } } },
      { origin: 'positionGuessed', path: { panel: { ruPosition: 45, portCount: 48 } } },
    ]);
  });

  test('continues in further racks if the file names none, and reports a named rack that is full', () => {
    const { panelPaths } = importScheduleText(
      joinRows('Panel,Port', 43, (index) => `PP${index},1`),
    );
    expect(panelPaths.at(-1)).toBe('Building/Room/Rack 2/PP42');
    expect(
      importScheduleText(joinRows('Rack,Panel,Port', 61, (index) => `R1,PP${index},1`)).skipped,
    ).toEqual(['62:rackFull']);
  });

  test('does not join equally named panels at different RUs', () => {
    expect(importScheduleText('RU,Panel,Port,Outlet\n40,Data,1,a\n36,Data,2,b').skipped).toEqual([
      '3:positionMismatch',
    ]);
  });

  test('does not carry a panel into the next rack', () => {
    expect(importScheduleText('Rack,Panel,Port,Outlet\nR1,A,1,a\nR2,,2,b').skipped).toEqual([
      '3:missingName',
    ]);
  });

  test('lists every row of a panel whose name is too long', () => {
    const { skipped } = importScheduleText(`Panel,Port,Outlet\n${'x'.repeat(61)},1,a\n,2,b\nB,1,c`);
    expect(skipped).toEqual(['2:textTooLong', '3:textTooLong']);
  });
});

describe('nothing is dropped', () => {
  test('writes each value that no field takes to the comment', () => {
    const { terminations } = importScheduleText(
      'Panel,Port,Outlet,Device,Colour,Switch,Switch port,PoE,Notes,\nA,1,1.01,Printer,blue,SW,,yes,loose,later\nA,2,,,,,,,spare,',
    );
    expect(terminations.map(({ comment }) => comment)).toEqual([
      'loose\nPoE: yes\nlater\nDevice: Printer\nColour: blue\nSwitch: SW',
      'spare',
    ]);
  });

  test('does not take a first row of header words for a part of the header', () => {
    const { traces } = importScheduleText(
      'Patch,Where,What,Use\nA1,Office,PC,Data\nA2,Server room,Switch,Uplink',
    );
    expect(traces).toEqual(['A-1 > Office', 'A-2 > Server room']);
  });

  test('accepts a repeated header that is worded differently', () => {
    const result = importScheduleText(
      'Panel,Port,Outlet,Notes\nA,1,a,\nPatch\u00a0panel,Port #,Jack,\nB,1,b,',
    );
    expect(result).toMatchObject({ skipped: [], traces: ['A-1 > a', 'B-1 > b'] });
  });

  test('lists a row whose cells an unquoted comma has shifted', () => {
    expect(
      importScheduleText('Panel,Port,Switch port\nA,1,Gi0/1\nA,2,Gi0/2\nA,3, 4,Gi0/3').skipped,
    ).toEqual(['4:extraCell']);
  });

  test('lists a footer that looks like a panel and a port', () => {
    const result = importScheduleText('Panel,Port,Outlet\nA,1,a\nA,2,b\nFree ports,22,\nTotal,24,');
    expect(result).toMatchObject({ skipped: ['4:noPanel', '5:noPanel'], panels: [{ name: 'A' }] });
  });

  test.each([
    ['Panel,Port\nA,1\n"B,2\nC,3', '3:unclosedQuote'],
    ['Panel,Port,Outlet\nA,1,"a\nA,2,b\nA,3,"c"\nA,4,d', '2:unclosedQuote'],
    ['Panel,Port', ':noDataRows'],
    ['Name,Age\nKim,30', ':noUsableRow'],
    [joinRows('Panel,Port', 1400, (index) => `P${index},1–144`), ':tooManyPorts'],
    [`Port${',Note'.repeat(200)}\n1`, ':tooManyColumns'],
  ])('refuses a file that cannot be read whole (%#)', (text, error) => {
    expect(importScheduleText(text)).toMatchObject({ errors: [error], panels: [] });
  });
});

describe('quotes above the header', () => {
  test.each([
    ['no other quote', 'Panel,Port,Outlet\nA,1,a\nA,2,b'],
    ['a quoted cell', 'Panel;Port;Outlet\nA;1;"a"\nA;2;b'],
    ['a quoted header', '"Panel","Port","Outlet"\nA,1,a\nA,2,b'],
    ['an inch mark', 'Panel\tPort\tOutlet\tNotes\nA\t1\ta\t19"\nA\t2\tb'],
    ['a repeated header', 'Panel,Port,Outlet,Notes\nA,1,a,19"\nPanel,Port,Outlet,Notes\nA,2,b'],
  ])('ignores an unclosed quote in a title above %s', (_name, text) => {
    expect(importScheduleText(`"Rack R2\n${text}`)).toMatchObject({
      traces: ['A-1 > a', 'A-2 > b'],
      panelPaths: ['Building/Room/R2/A'],
      skipped: [],
    });
  });

  test.each([
    ['title', '"Fill in each\nrack, panel, port\nbelow"\nPanel,Port,Outlet\nA,1,a'],
    ['header', '"Cable\nID",Panel,Port,"Wall\noutlet"\nC1,A,1,a'],
  ])('keeps a quoted %s that has line breaks', (_name, text) => {
    expect(importScheduleText(text)).toMatchObject({ traces: ['A-1 > a'], skipped: [] });
  });
});

test.each([
  ['automatic', 1, 0],
  ['trunk', 0, 2],
] as const)('joins two panels as linkKind %s says', (linkKind, cableCount, terminationCount) => {
  const text = 'A Panel,A Port,B Panel,B Port\nP1,1,P2,2';
  const mapping = { ...createSuggestedRequest(text).mapping, linkKind };
  const { cables, terminations, traces } = importScheduleText(text, undefined, { mapping });
  expect([cables.length, terminations.length, traces]).toEqual([
    cableCount,
    terminationCount,
    ['P1-1 > P2-2'],
  ]);
});

test('previews each circuit once, including a planned cable', () => {
  const { schedulePlan } = importScheduleText(readScheduleFixture('netbox-cables.csv').toString());
  expect(listCircuitPreviews(schedulePlan, 3)).toMatchObject([
    {
      line: 2,
      hopNames: ['edge-sw1 ge-0/0/0', 'PP-1-1', 'PP-2-1', 'ap-lobby eth0'],
      isPlanned: false,
    },
    { line: 3, hopNames: ['edge-sw1 ge-0/0/1', 'PP-1-2'], isPlanned: true },
  ]);
});

test('yields at least once for every 20 rows', () => {
  const text = joinRows(
    'Panel,Port,Outlet',
    2400,
    (index) => `P${Math.floor(index / 24)},${(index % 24) + 1},D${index}`,
  );
  const steps = Array.from(
    planSchedule(createInventory(), createTestContext(), createSuggestedRequest(text)),
  );
  expect(steps.length).toBeGreaterThan(120);
});

test('accounts for every row of any table, and changes nothing the second time', () => {
  const headers = [
    'Room',
    'Rack',
    'RU',
    'Panel',
    'Port',
    'Outlet',
    'Switch',
    'Switch port',
    'To rack',
    'To panel',
    'To port',
    'Status',
    'Notes',
  ];
  const cell = fc.constantFrom(
    '',
    '1',
    '2',
    '30',
    '1-2',
    'A',
    'B',
    'A1',
    'PP-1',
    'SW1',
    'Gi0/1',
    'planned',
    '__proto__',
  );
  const rows = fc.array(fc.array(cell, { minLength: headers.length, maxLength: headers.length }), {
    minLength: 1,
    maxLength: 8,
  });
  fc.assert(
    fc.property(fc.shuffledSubarray(headers, { minLength: 3 }), rows, (header, cellRows) => {
      const text = [header, ...cellRows.map((cells) => cells.slice(0, header.length))].join('\n');
      const { schedulePlan, inventory, errors } = importScheduleText(text);
      if (errors.length > 0) return expect(errors).toEqual([':noUsableRow']);
      const lines = new Set([
        ...schedulePlan.skippedRows.map(({ line }) => line),
        ...schedulePlan.conversion!.linkedCircuits.map(({ circuit }) => circuit.row.line),
      ]);
      const dataRows = createSuggestedRequest(text).table.rows.filter(
        ({ cells }) => cells.filter(Boolean).length > 1,
      );
      expect(dataRows.filter(({ line }) => !lines.has(line))).toEqual([]);
      expect(importScheduleText(text, inventory).changes ?? []).toEqual([]);
    }),
    { numRuns: 1000, seed: 6 },
  );
});
