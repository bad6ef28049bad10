import { CABLE_LIST_LAYOUTS } from '../../fixtures/scheduleLayouts/cableLists';
import { PORT_LIST_LAYOUTS } from '../../fixtures/scheduleLayouts/portLists';
import { TRANSLATED_LAYOUTS } from '../../fixtures/scheduleLayouts/translatedLists';
import {
  convertToWorkbook,
  importScheduleBytes,
  importScheduleText,
} from '../../support/scheduleImport';

test.each([...PORT_LIST_LAYOUTS, ...TRANSLATED_LAYOUTS, ...CABLE_LIST_LAYOUTS])(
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
