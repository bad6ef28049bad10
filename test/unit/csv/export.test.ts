import { MAX_FILE_BYTE_COUNT } from '../../../src/store/csv/decodeFile';
import { getExportFileName, getPartFileName } from '../../../src/store/csv/exportFileName';
import { exportInventory } from '../../../src/store/csv/exportInventory';
import { runTask } from '../../../src/store/model/task';
import { createPanelRow, createPatchRow, CsvSite, RACK_ROWS } from '../../support/CsvSite';

const HEADER =
  '\ufeffrecord,building,room,rack,panel,port,heightRU,type,portCount,ruPosition,ruSize,role,portLabels,notes,side,cableId,cableType,strandPair,toBuilding,toRoom,toRack,toPanel,toPort,device,devicePort,externalLabel,lengthM,colour,service,comment,status,createdAt,updatedAt';

test('writes a BOM, all columns, CRLF and the rows in their documented order', () => {
  const site = new CsvSite()
    .addPatchCable('P2-1', 'P10-3', { status: 'planned' })
    .addPatchCable('P10-10', undefined, { externalLabel: '=ISP', lengthM: 2 })
    .addPatchCable('P10-2', 'P2-1', { lengthM: 1.524, colour: 'Blue' })
    .addTermination('P2-1', 'destination', { panel: 'ODF', port: '07', comment: 'a,"b"\nc' })
    .addTermination('P2-1', 'source', { device: 'SW1', strandPair: '1/2' })
    .labelPort('P2-1', 'A01')
    .labelPort('P2-3', 'x|y');
  expect(site.exportText().replaceAll('2027-01-07T10:00:00.000Z', 'T').split('\r\n')).toEqual([
    HEADER,
    'building,HQ,,,,,,,,,,,,,,,,,,,,,,,,,,,,,,T,T',
    'room,HQ,Room,,,,,,,,,,,,,,,,,,,,,,,,,,,,,T,T',
    'rack,HQ,Room,R1,,,42,,,,,,,,,,,,,,,,,,,,,,,,,T,T',
    'panel,HQ,Room,R1,P2,,,copper,24,42,1,patchPanel,"A01||""x|y""",,,,,,,,,,,,,,,,,,,T,T',
    'panel,HQ,Room,R1,P10,,,copper,24,41,1,patchPanel,,,,,,,,,,,,,,,,,,,,T,T',
    "termination,HQ,Room,R1,P2,1,,,,,,,,,source,,,'1/2,,,,,,SW1,,,,,,,,,T",
    'termination,HQ,Room,R1,P2,1,,,,,,,,,destination,,,,,,,ODF,\'07,,,,,,,"a,""b""\nc",,,T',
    'patch,HQ,Room,R1,P10,2,,,,,,,,,,,,,HQ,Room,R1,P2,1,,,,1.5240,blue,,,installed,,T',
    "patch,HQ,Room,R1,P10,10,,,,,,,,,,,,,,,,,,,,'=ISP,2,,,,installed,,T",
    'patch,HQ,Room,R1,P2,1,,,,,,,,,,,,,HQ,Room,R1,P10,3,,,,,,,,planned,,T',
    '',
  ]);
});

test('orders paths naturally, and ties by code unit', () => {
  const site = new CsvSite();
  for (const building of ['b10', 'B2', 'B02', 'Écurie', 'Dock']) site.addPanel('A', { building });
  expect(site.exportRows('panel').map(({ building }) => building)).toEqual([
    'B02',
    'B2',
    'b10',
    'Dock',
    'Écurie',
  ]);
});

test('exports one building without the cables that leave it, and counts them', () => {
  const site = new CsvSite();
  site.addPanel('Far', { building: 'Lab' });
  site
    .addPatchCable('A-1', 'B-1')
    .addPatchCable('A-2', 'Far-1')
    .addPatchCable('Far-2', 'A-3', { status: 'planned' })
    .addPatchCable('Far-3', 'Far-4');
  const { chunks, rowCount, omittedCableCount, parts } = runTask(
    exportInventory(site.inventory, site.getPanel('A').building.id),
  );
  expect({ rowCount, omittedCableCount, parts }).toEqual({
    rowCount: 6,
    omittedCableCount: 2,
    parts: [],
  });
  const text = chunks.join('');
  expect(text).not.toMatch(/,Lab,|Far/);
  expect(new CsvSite().importText(text).exportText()).toBe(text);
});

test('exports an inventory past 20 MB in parts that restore it', () => {
  const site = new CsvSite().importRows(...RACK_ROWS);
  const comment = '配'.repeat(10_000);
  for (let ruPosition = 1; ruPosition <= 6; ruPosition++) {
    const panel = `P${ruPosition}`;
    const patchRows = Array.from({ length: 72 }, (_, index) => [
      createPatchRow(`${panel}-${index + 1}`, `${panel}-${index + 73}`, {
        comment,
        status: 'planned',
      }),
      createPatchRow(`${panel}-${index + 73}`, `${panel}-${index + 1}`, { comment }),
    ]);
    site.importRows(createPanelRow(panel, ruPosition, { portCount: '144' }), ...patchRows.flat());
  }
  const { chunks, byteCount, rowCount, parts } = runTask(exportInventory(site.inventory));
  expect(byteCount).toBe(Buffer.byteLength(chunks.join('')));
  expect(parts).toHaveLength(2);
  expect(parts[0]!.rowCount + parts[1]!.rowCount).toBe(rowCount);

  const restoredSite = new CsvSite().addPatchCable('Old-1', 'Old-2').advanceClock();
  parts.forEach((part, index) => {
    const text = part.chunks.join('');
    expect(Buffer.byteLength(text)).toBeLessThanOrEqual(MAX_FILE_BYTE_COUNT);
    restoredSite.importText(text, { mode: index === 0 ? 'replace' : 'merge' });
  });
  // `toBe` would print a diff of 26 MB.
  expect(restoredSite.exportText() === chunks.join('')).toBe(true);
});

test('names a file by its scope, local date and part', () => {
  const timestamp = new Date(2027, 0, 7, 23, 59).getTime();
  expect(getExportFileName(timestamp, '../Büro 2: 本社')).toBe(
    'patchline-Büro-2-本社-2027-01-07.csv',
  );
  expect(getPartFileName(getExportFileName(timestamp), 1, 3)).toBe(
    'patchline-all-2027-01-07-part-1-of-3.csv',
  );
});
