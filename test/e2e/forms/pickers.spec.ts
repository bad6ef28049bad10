import { importFile } from '../support/csvSteps';
import { expect, test } from '../support/fixtures';
import { getPortChoice, pickPort } from '../support/formSteps';
import { openPortByTitle } from './formFixtures';

const HEADER = 'record,building,room,rack,panel,type,portCount,ruPosition,ruSize';
const LONG_NAME = 'Netzwerkverteiler'.repeat(4).slice(0, 60);

function createRows(rowCount: number, createRow: (number: number) => string) {
  return Array.from({ length: rowCount }, (_, index) => createRow(index + 1));
}

test.beforeEach(async ({ app }) => {
  await app.openEmptyApp();
  const rows = [
    HEADER,
    ...createRows(2000, (number) => `building,Site ${number}`),
    'room,Site 1,Closet',
    'rack,Site 1,Closet,R1',
    'panel,Site 1,Closet,R1,Near,copper,24,1,1',
    `room,Site 1999,${LONG_NAME}`,
    ...createRows(1000, (number) => `rack,Site 1999,${LONG_NAME},R${number}`),
    `panel,Site 1999,${LONG_NAME},R40,${LONG_NAME},fibre,144,1,1`,
  ];
  await importFile(app, rows.join('\n'));
  await openPortByTitle(app, 'Near-1');
});

test('a port is picked among 2,000 buildings and 1,000 racks', async ({ app }) => {
  await app.tapButton('Add patch cable');
  await app.tapButton('Building: Site 1');
  await expect(app.getButton(/^Site \d/)).toHaveCount(10);
  await app.fillFields({ 'Filter by name': '1999' });
  await app.tapRows('Site 1999');
  await app.tapButton('Show more (990)');
  await app.tapRows('R40');
  await expect(getPortChoice(app, 1)).toBeInViewport();
  await pickPort(app, { port: 120 });
  await app.tapButton('Save and next');
  await expect(getPortChoice(app, 121)).toBeChecked();
  await expect(getPortChoice(app, 121)).toBeInViewport();
});
