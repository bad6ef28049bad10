import type { Inventory } from '../../store/model/inventory';
import type { Task } from '../../store/model/task';
import type { CableTotal } from '../../store/queries/work/cableTotals';
import { getWorkList, type RackWork, type WorkRow } from '../../store/queries/work/workList';
import { formatColour, formatLength, formatRackPath, joinDetails } from '../i18n/formatters';
import { formatWorkStep } from '../work/workText';
import type { Markup } from './document/markup';
import {
  createPrintContext,
  type PrintContext,
  type PrintDocument,
  type PrintOptions,
  renderDocument,
  renderHeader,
} from './document/renderDocument';
import {
  createTextColumn,
  type Paragraph,
  renderTable,
  type Table,
  TABLE_STYLES,
} from './document/renderTable';

/** The list is read at arm's length in front of a rack. */
const FONT_SIZE_MM = 3.2;

function createTotalsTable(
  { t, lengthUnit }: PrintContext,
  totals: readonly CableTotal[],
): Table<CableTotal> {
  const count = totals.reduce((sum, { cableCount }) => sum + cableCount, 0);
  return {
    title: t('work.cablesToBring'),
    subtitle: t('common.counts.patchCables', { count }),
    fontSizeMm: FONT_SIZE_MM,
    items: totals,
    columns: [
      createTextColumn(t('print.work.quantity'), 12, ({ cableCount }) =>
        t('common.number', { value: cableCount }),
      ),
      createTextColumn(
        t('common.fields.cableType'),
        38,
        ({ cableType }) => cableType ?? t('common.patchCable'),
      ),
      createTextColumn(t('common.fields.lengthM'), 20, ({ lengthM }) =>
        lengthM === undefined ? '' : formatLength(t, lengthM, lengthUnit),
      ),
      {
        title: t('common.fields.colour'),
        relativeWidth: 30,
        getParagraphs: ({ colour }) => [{ text: colour && formatColour(t, colour), colour }],
      },
    ],
  };
}

function createRackTable(
  { t, lengthUnit }: PrintContext,
  { path, rows }: RackWork,
): Table<WorkRow> {
  function describeSteps(steps: WorkRow['plugSteps']): Paragraph[] {
    return steps.flatMap((step) => {
      const { ports, instruction, details } = formatWorkStep(t, step, path, lengthUnit);
      return [
        { text: ports, style: 'strong', colour: step.cable.colour },
        { text: joinDetails(instruction, details), style: 'small' },
      ];
    });
  }
  return {
    title: formatRackPath(path),
    subtitle: t('work.itemCount', { count: rows.length }),
    fontSizeMm: FONT_SIZE_MM,
    items: rows,
    columns: [
      createTextColumn(t('print.work.task'), 16, ({ kind }) => `☐  ${t(`work.kinds.${kind}`)}`),
      {
        title: t('work.unplugFirst'),
        relativeWidth: 42,
        getParagraphs: ({ unplugSteps }) => describeSteps(unplugSteps),
      },
      {
        title: t('work.plugIn'),
        relativeWidth: 42,
        getParagraphs: ({ plugSteps }) => describeSteps(plugSteps),
      },
    ],
  };
}

export function* renderWorkList(inventory: Inventory, options: PrintOptions): Task<PrintDocument> {
  const context = createPrintContext(options, 'portrait');
  const { t } = context;
  const { itemCount, racks, cableTotals } = getWorkList(inventory);
  const tables: Markup[][] = [];
  if (cableTotals.length > 0) {
    const table = createTotalsTable(context, cableTotals);
    tables.push(yield* renderTable(context, { ...table, followsHeader: true }));
  }
  for (const [index, rack] of racks.entries()) {
    const table = createRackTable(context, rack);
    tables.push(yield* renderTable(context, { ...table, followsHeader: tables.length === 0 }));
    yield (index + 1) / racks.length;
  }
  const title = t('common.workList');
  const header = renderHeader(context, title, t('work.itemCount', { count: itemCount }));
  return renderDocument(context, title, TABLE_STYLES, [header, tables]);
}
