import {
  convertToWorkbook,
  importScheduleBytes,
  readScheduleFixture,
} from '../../support/scheduleImport';

describe.each(['text', 'xlsx'])('a schedule saved as %s, with the suggested mapping', (format) => {
  async function importFixture(name: string) {
    const textBytes = readScheduleFixture(name);
    const bytes = format === 'text' ? textBytes : convertToWorkbook(textBytes.toString());
    const result = await importScheduleBytes(bytes);
    const secondResult = await importScheduleBytes(bytes, result.inventory);
    expect(secondResult).toMatchObject({ changes: [], errors: [] });
    return result;
  }

  test('row-per-circuit.csv', async () => {
    const result = await importFixture('row-per-circuit.csv');
    expect(result.skipped).toEqual([]);
    expect(result.panelPaths).toEqual(
      ['CAB-1/PP-A', 'CAB-1/PP-B', 'CAB-1/SW-1', 'CAB-2/PP-A', 'CAB-2/SW-2'].map(
        (path) => `Building/Room/${path}`,
      ),
    );
    expect(result.panels.map(({ role, portCount }) => `${role} ${portCount}`)).toEqual([
      'patchPanel 24',
      'patchPanel 24',
      'equipment 24',
      'patchPanel 48',
      'equipment 24',
    ]);
    expect(result.terminations.map(({ side }) => side)).toEqual(Array(5).fill('destination'));
    expect(result.terminations[1]).toMatchObject({
      cableId: 'C-1002',
      comment: 'Room: Reception\nVLAN: 20\nTest result: PASS',
    });
    expect(result.cables).toHaveLength(4);
    expect(result.traces).toEqual([
      'SW-1 Gi1/0/1 > PP-A-1 > 1.01-A',
      'SW-1 Gi1/0/2 > PP-A-2 > 1.01-B',
      'PP-A-3 > 1.02-A',
      'SW-1 Gi1/0/17 > PP-B-1 > 1.07-A',
      'SW-2 Gi1/0/5 > PP-A-30 > 2.11-A',
    ]);
  });

  test('patchliste.csv', async () => {
    const { traces, cables, skipped } = await importFixture('patchliste.csv');
    expect(skipped).toEqual([]);
    expect(traces).toEqual([
      'SW-EG-1 > PF1-1 > Büro 1/1',
      'SW-EG-2 > PF1-2 > Büro 1/2',
      'SW-EG-11 > PF1-3',
      'SW-EG-12 > PF1-4',
      'SW-EG-13 > PF1-5',
      'SW-EG-16 > PF1-8',
    ]);
    expect(cables).toHaveLength(6);
    expect(cables[1]).toMatchObject({ colour: 'yellow', lengthM: 1.5 });
    expect(cables[5]).toMatchObject({ colour: 'grey', lengthM: 1, comment: 'Reserve' });
  });

  test('row-per-switch-port.tsv', async () => {
    const result = await importFixture('row-per-switch-port.tsv');
    expect(result.panels.map(({ name }) => name)).toEqual(['A', 'B']);
    expect(result.schedulePlan.skippedRows).toMatchObject([
      { line: 4, code: 'noPanel' },
      { line: 6, conflictingLine: 2, error: { violation: { code: 'portAlreadyPatched' } } },
    ]);
    expect(result.cables.map(({ externalLabel }) => externalLabel)).toEqual([
      'Gi0/1',
      'Gi0/2',
      'Gi0/4',
    ]);
    expect(result.traces).toEqual([
      'Gi0/1 > A-12 > Printer',
      'Gi0/2 > A-13 > Door controller',
      'Gi0/4 > B-7 > Access point',
    ]);
  });

  test('row-per-cable.csv', async () => {
    const { panelPaths, panels, cables, traces } = await importFixture('row-per-cable.csv');
    expect(panelPaths).toEqual(['Building/Room/R01/ODF-1', 'Building/Room/R02/ODF-2']);
    expect(panels).toMatchObject([
      { type: 'fibre', ruPosition: 40 },
      { type: 'fibre', ruPosition: 38 },
    ]);
    expect(cables).toMatchObject(
      Array(2).fill({ colour: 'aqua', lengthM: 3.048, cableType: 'OM4' }),
    );
    expect(traces).toEqual(['ODF-1-1 > ODF-2-13', 'ODF-1-2 > ODF-2-14']);
  });

  test('netbox-cables.csv', async () => {
    const { cables, terminations, traces, skipped } = await importFixture('netbox-cables.csv');
    expect(skipped).toEqual([]);
    expect(cables.map(({ status }) => status).sort()).toEqual([
      'installed',
      'installed',
      'planned',
    ]);
    expect(cables[0]).toMatchObject({ colour: 'blue', lengthM: 0.5, cableType: 'cat6' });
    expect(terminations).toMatchObject([{ cableId: 'T-001' }, { cableId: 'T-001' }]);
    expect(traces).toEqual(['edge-sw1 ge-0/0/0 > PP-1-1 > PP-2-1 > ap-lobby eth0']);
  });

  test('chinese-headers.csv', async () => {
    const { traces, cables, terminations } = await importFixture('chinese-headers.csv');
    expect(traces).toEqual(['接入交换机1 GE0/0/1 > 配线架A-1 > 3F-301-1', '配线架A-2 > 3F-301-2']);
    expect(cables).toHaveLength(1);
    expect(terminations[1]).toMatchObject({ service: '语音', comment: '未跳线' });
  });
});
