import type { AppDriver } from './support/AppDriver';
import { openFillPorts, readStoredRows, saveFill } from './support/fillSteps';
import { expect, test } from './support/fixtures';
import { addPanel, patchPort } from './support/formSteps';
import { getHopTitles } from './support/portSteps';
import { searchFor } from './support/searchSteps';
import { createEmptyRoom } from './support/siteSteps';

function expectTapCount(app: AppDriver, maxTapCount: number) {
  test.info().annotations.push({ type: 'taps', description: String(app.tapCount) });
  expect(app.tapCount).toBeLessThanOrEqual(maxTapCount);
}

test('a cable ID is traced in 2 taps', async ({ app }) => {
  await app.openSampleSite();
  await searchFor(app, 'C-2027');
  await app.tapButton('Trace PP-A-3');
  await expect(getHopTitles(app)).toHaveText(['SW-2F-1', 'PP-A-3', '2.14-A']);
  expectTapCount(app, 2);
});

test('a port is found and patched to the panel used last in 6 taps', async ({ app }) => {
  await app.openSampleSite();
  await searchFor(app, 'ODF-A 20');
  await app.tapRows('ODF-A-20');
  await patchPort(app, { panel: 'CORE-1', port: 20 }, { 'Cable type': 'OS2' });
  await app.tapButton('Back');
  await expect(app.getField('Search')).toBeVisible();
  await app.tapButton('Back');
  await expect(app.getHeading('Sites')).toBeVisible();

  app.tapCount = 0;
  await searchFor(app, 'ODF-A 21');
  await app.tapRows('ODF-A-21');
  await patchPort(app, { port: 22 });
  expectTapCount(app, 6);
  expect(await readStoredRows(app)).toContainEqual(
    expect.objectContaining({
      record: 'patch',
      panel: 'ODF-A',
      port: '21',
      toPanel: 'CORE-1',
      toPort: '22',
      cableType: 'OS2',
    }),
  );
});

test('a named 24-port panel is added at a chosen RU in 6 taps', async ({ app }) => {
  await app.openSampleSite();
  await app.tapRows('Head Office', 'MDF', 'R2');
  await addPanel(app, { Name: 'Servers', 'RU position': '20' });
  expectTapCount(app, 6);
  expect(await readStoredRows(app)).toContainEqual(
    expect.objectContaining({
      room: 'MDF',
      rack: 'R2',
      panel: 'Servers',
      portCount: '24',
      ruPosition: '20',
    }),
  );
});

test('a 24-port trunk to another building is recorded in 12 taps', async ({ app }) => {
  for (const [building, room, name] of [
    ['Head Office', 'MDF', 'TIE-1'],
    ['Laboratory', 'Comms room', 'TIE-2'],
  ] as const) {
    await app.openSampleSite();
    await app.tapRows(building, room, 'R2');
    await addPanel(app, { Name: name });
  }
  await app.openSampleSite();

  app.tapCount = 0;
  await openFillPorts(app, 'MDF', 'TIE-1');
  await app.tapRadio('Trunk');
  await app.tapRows('Laboratory', 'Comms room', 'R2', 'TIE-2');
  await app.fillFields({ 'Cable ID': 'T-24' });
  await saveFill(app, 24);
  expectTapCount(app, 12);

  const trunkRows = (await readStoredRows(app)).filter(({ cableId }) => cableId === 'T-24');
  expect(trunkRows).toMatchObject(
    [
      { panel: 'TIE-1', side: 'destination', toBuilding: 'Laboratory', toPanel: 'TIE-2' },
      { panel: 'TIE-2', side: 'source', toBuilding: 'Head Office', toPanel: 'TIE-1' },
    ].flatMap((end) =>
      Array.from({ length: 24 }, (_, index) => ({
        ...end,
        port: `${index + 1}`,
        toPort: `${index + 1}`,
      })),
    ),
  );
});

/** From the list of panels, records the outlets of one panel and patches its first ports. */
async function surveyPanel(app: AppDriver, panelName: string, patchCount: number) {
  await app.tapRows(panelName);
  await app.tapButton('Fill ports');
  if (panelName === 'PP-A') await app.fillFields({ 'First outlet': '2.01-A' });
  await saveFill(app, 24);
  await app.tapButton('Fill ports');
  await app.fillFields({ 'To port': String(patchCount) });
  if (panelName === 'PP-A') {
    await app.fillFields({ 'Cable type': 'Cat6A' });
    await app.tapRadio('0.5');
    await app.tapRadio('Blue');
  }
  await saveFill(app, patchCount);
  await app.tapButton('Back');
}

test('a closet with 144 outlets and 100 patch cables is surveyed in 150 taps', async ({ app }) => {
  await createEmptyRoom(app);
  app.tapCount = 0;
  const racks = {
    R1: ['PP-A', 'SW-1', 'PP-B', 'PP-C', 'SW-2', 'PP-D'],
    R2: ['PP-E', 'SW-3', 'PP-F'],
  };
  for (const [rackName, panelNames] of Object.entries(racks)) {
    await app.tapButton('Add rack');
    await app.saveForm();
    await app.tapRows(rackName);
    for (const name of panelNames) {
      await addPanel(app, { Name: name }, ...(name.startsWith('SW') ? ['Equipment', '48'] : []));
    }
    await app.tapButton(rackName === 'R1' ? 'Back' : 'Panels');
  }
  const patchCounts = { 'PP-A': 24, 'PP-B': 20, 'PP-C': 18, 'PP-D': 16, 'PP-E': 12, 'PP-F': 10 };
  for (const [name, patchCount] of Object.entries(patchCounts))
    await surveyPanel(app, name, patchCount);
  expectTapCount(app, 150);

  const rows = await readStoredRows(app);
  const outlets = rows.flatMap(({ device }) => device ?? []);
  const cables = rows.filter(({ record }) => record === 'patch');
  expect(rows.filter(({ record }) => record === 'panel')).toHaveLength(9);
  expect([new Set(outlets).size, outlets[0], outlets.at(-1)]).toEqual([144, '2.01-A', '2.72-B']);
  expect(cables).toMatchObject(
    Array(100).fill({ cableType: 'Cat6A', lengthM: '0.5', colour: 'blue' }),
  );
  expect(
    cables
      .filter(({ port }) => port === '1')
      .map((row) => `${row.panel} ${row.toPanel} ${row.toPort}`),
  ).toEqual([
    'PP-A SW-1 1',
    'PP-B SW-1 25',
    'PP-C SW-2 1',
    'PP-D SW-2 19',
    'PP-E SW-3 1',
    'PP-F SW-3 13',
  ]);
});
