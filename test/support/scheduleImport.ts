import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInventory, type Inventory, mergeDraft } from '../../src/store/model/inventory';
import { listPorts } from '../../src/store/model/lookups';
import { listPanelPaths } from '../../src/store/model/paths';
import { ROOT_ID } from '../../src/store/model/records';
import { runTask } from '../../src/store/model/task';
import type { ScheduleRequest } from '../../src/store/patchSchedule/conversion/scheduleRequest';
import { createScheduleDraft } from '../../src/store/patchSchedule/mapping/createScheduleDraft';
import { parseScheduleText } from '../../src/store/patchSchedule/mapping/parseScheduleText';
import { planSchedule, type SchedulePlan } from '../../src/store/patchSchedule/planSchedule';
import {
  ENGLISH_DEFAULT_NAMES,
  planScheduleImport,
} from '../../src/store/patchSchedule/planScheduleImport';
import type { Rejection } from '../../src/store/patchSchedule/scheduleErrors';
import { formatHopName } from '../../src/store/queries/trace/hops';
import { traceCircuit } from '../../src/store/queries/trace/traceCircuit';
import { createWorkbook } from './createWorkbook';
import { createTestContext } from './TestSite';

const context = createTestContext('schedule');

export function readScheduleFixture(name: string) {
  return readFileSync(join(__dirname, '../fixtures/schedules', name));
}

/** Returns the workbook that a spreadsheet saves for `text`: numbers become numeric cells. */
export function convertToWorkbook(text: string) {
  const rows: (string | number)[][] = [];
  for (const { line, cells } of runTask(parseScheduleText(text)).rows) {
    rows[line - 1] = cells.map((cell) =>
      /^\d+(,\d+)?$/.test(cell.trim()) ? Number(cell.replace(',', '.')) : cell,
    );
  }
  return createWorkbook({ name: 'Sheet1', rows });
}

/** Formats a rejection as `<line>:<code>`. */
function summarizeRejection(rejection: Rejection) {
  const error = 'error' in rejection ? rejection.error : rejection;
  return `${rejection.line ?? ''}:${'violation' in error ? error.violation.code : error.code}`;
}

/** Returns each distinct trace that has a link, as hop names joined by ` > `. */
function listTraces(inventory: Inventory) {
  const traces = listPanelPaths(inventory, ROOT_ID)
    .filter(({ panel }) => panel.role === 'patchPanel')
    .flatMap(({ panel }) => listPorts(inventory, panel.id))
    .map(({ id }) => traceCircuit(inventory, id).hops)
    .filter((hops) => hops.length > 1);
  const hopsByPorts = new Map<string, string>();
  for (const hops of traces) {
    const key = hops
      .flatMap(({ portId }) => portId ?? [])
      .sort()
      .join();
    if (!hopsByPorts.has(key)) hopsByPorts.set(key, hops.map(formatHopName).join(' > '));
  }
  return [...hopsByPorts.values()];
}

function applyPlan(schedulePlan: SchedulePlan, base: Inventory) {
  const { importPlan, skippedRows, errors } = schedulePlan;
  const inventory = importPlan?.plan ? mergeDraft(importPlan.plan.draft) : base;
  const paths = listPanelPaths(inventory, ROOT_ID);
  return {
    schedulePlan,
    inventory,
    changes: importPlan?.changes,
    skipped: skippedRows.map(summarizeRejection),
    errors: errors.map(summarizeRejection),
    traces: listTraces(inventory),
    panels: paths.map(({ panel }) => panel),
    panelPaths: paths.map((path) =>
      [path.building, path.room, path.rack, path.panel].map(({ name }) => name).join('/'),
    ),
    terminations: inventory.terminations.listValues(),
    cables: inventory.patchCables.listValues(),
  };
}

/** Returns the request that the mapping step starts with. */
export function createSuggestedRequest(text: string): ScheduleRequest {
  const draft = runTask(createScheduleDraft(runTask(parseScheduleText(text))));
  return { ...draft, defaultNames: ENGLISH_DEFAULT_NAMES, lengthUnit: 'm' };
}

/** Imports `text` into `inventory`, whose maps it changes. */
export function importScheduleText(
  text: string,
  inventory = createInventory(),
  choices: Partial<ScheduleRequest> = {},
) {
  const request = { ...createSuggestedRequest(text), ...choices };
  return applyPlan(runTask(planSchedule(inventory, context, request)), inventory);
}

export async function importScheduleBytes(bytes: Uint8Array, inventory = createInventory()) {
  return applyPlan(await planScheduleImport(inventory, context, bytes), inventory);
}
