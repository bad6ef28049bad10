import { AMBIGUOUS_LAYOUTS } from '../../fixtures/scheduleLayouts/ambiguousLists';
import { CABLE_LIST_LAYOUTS } from '../../fixtures/scheduleLayouts/cableLists';
import { PORT_LIST_LAYOUTS } from '../../fixtures/scheduleLayouts/portLists';
import { TRANSLATED_LAYOUTS } from '../../fixtures/scheduleLayouts/translatedLists';
import {
  convertToWorkbook,
  importScheduleBytes,
  importScheduleText,
} from '../../support/scheduleImport';

test.each([
  ...PORT_LIST_LAYOUTS,
  ...TRANSLATED_LAYOUTS,
  ...CABLE_LIST_LAYOUTS,
  ...AMBIGUOUS_LAYOUTS,
])(
  'imports as text and as .xlsx, and changes nothing the second time: $name',
  async ({ name: _name, lines, ...expectedFields }) => {
    const text = lines.join('\n');
    const expected = { skipped: [], errors: [], ...expectedFields };
    const result = importScheduleText(text);
    expect(result).toMatchObject(expected);
    expect(importScheduleText(text, result.inventory)).toMatchObject({ ...expected, changes: [] });
    expect(await importScheduleBytes(convertToWorkbook(text))).toMatchObject(expected);
  },
);

test.each([
  'Port,1,2,3,4,5,6\nPanel A,101,102,103,104,105,106',
  'Panel A\n01,03,05,07,09,11\nOffice,Office,Desk,Desk,Lab,Lab',
])('refuses ports that run across the columns: %j', (text) => {
  expect(importScheduleText(text).errors).toEqual([':portsAcrossColumns']);
});

test('reads a cable type under Cable, and millimetres with a thousands separator', () => {
  const [cable] = importScheduleText('From;To;Cable;Length\nPP1/1;PP2/1;Cat6;1,000 mm').cables;
  expect(cable).toMatchObject({ cableType: 'Cat6', lengthM: 1 });
  expect(cable?.cableId).toBeUndefined();
});
