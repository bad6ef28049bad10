import { renderRackReport } from '../src/components/print/renderRackReport';
import { exportInventory } from '../src/store/csv/exportInventory';
import type { Inventory } from '../src/store/model/inventory';
import { listPorts } from '../src/store/model/lookups';
import { listPanelPaths, listPathRecords } from '../src/store/model/paths';
import { parsePortId, ROOT_ID } from '../src/store/model/records';
import { runTask } from '../src/store/model/task';
import { auditInventory } from '../src/store/queries/audit/auditInventory';
import { listPortLinks } from '../src/store/queries/trace/listPortLinks';
import { traceCircuit } from '../src/store/queries/trace/traceCircuit';

export const FIXED_TIME = Date.UTC(2027, 0, 1);

function formatJsonLines(values: readonly unknown[]): string {
  return values.map((value) => `${JSON.stringify(value)}\n`).join('');
}

function getPath(inventory: Inventory, portId: string): (string | number)[] {
  const { panelId, number } = parsePortId(portId);
  return [...listPathRecords(inventory, panelId).map(({ name }) => name), number];
}

export function formatExport(inventory: Inventory): string {
  return runTask(exportInventory(inventory)).chunks.join('');
}

function formatTraces(inventory: Inventory): string {
  const linkedPorts = listPanelPaths(inventory, ROOT_ID)
    .flatMap(({ panel }) => listPorts(inventory, panel.id))
    .filter(({ id }) => listPortLinks(inventory, id).length > 0);
  return formatJsonLines(
    linkedPorts.map(({ id }) => {
      const { hops, stopReasons } = traceCircuit(inventory, id);
      return { path: getPath(inventory, id), hops: hops.map(({ title }) => title), stopReasons };
    }),
  );
}

function formatFindings(inventory: Inventory): string {
  const findings = runTask(auditInventory(inventory));
  return formatJsonLines(
    findings.map(({ rule, portId }) => ({ rule, path: getPath(inventory, portId) })),
  );
}

export function formatReport(inventory: Inventory, recordId: string = ROOT_ID): string {
  const options = {
    language: 'en',
    paperSize: 'a4',
    lengthUnit: 'm',
    createdAt: FIXED_TIME,
  } as const;
  return runTask(renderRackReport(inventory, recordId, options)).html;
}

/** What each CLI command prints for the imported inventory. */
export const OUTPUT_FORMATTERS = new Map([
  ['export', formatExport],
  ['trace', formatTraces],
  ['audit', formatFindings],
  ['report', formatReport],
]);
