import type { Inventory } from '../model/inventory';
import { findChildByName, getPlannedCable } from '../model/lookups';
import {
  formatPortName,
  getPanelPath,
  getPortPath,
  type PanelPath,
  type RackPath,
} from '../model/paths';
import { getFarPortId, getPortId, HIERARCHY_TABLES, ROOT_ID } from '../model/records';
import { formatHopName } from '../queries/trace/hops';
import { traceCircuit } from '../queries/trace/traceCircuit';
import type { SchedulePanel } from './conversion/PanelRegistry';
import type { SchedulePlan } from './planSchedule';

/** Circuits are looked for in this many of the first ports, which may all be empty. */
const MAX_TRACED_PORT_COUNT = 200;

interface CircuitPreview {
  readonly line: number;
  readonly rackPath: RackPath;
  readonly hopNames: readonly string[];
  /** Whether the first hop is reached by a cable that is only planned. */
  readonly isPlanned: boolean;
}

export interface PanelPreview {
  readonly path: PanelPath;
  readonly origin: 'stored' | 'positionFromFile' | 'positionGuessed';
}

function findPanelId(draft: Inventory, { node }: SchedulePanel): string {
  return HIERARCHY_TABLES.reduce(
    (parentId, table, depth) =>
      findChildByName(draft, table, parentId, node.path[depth]?.name ?? '')?.id ?? '',
    ROOT_ID,
  );
}

function describeCircuit(
  draft: Inventory,
  portId: string,
): Pick<CircuitPreview, 'hopNames' | 'isPlanned'> {
  const { hops, startIndex } = traceCircuit(draft, portId);
  const hopNames = hops.map(formatHopName);
  const cable = startIndex === 0 ? getPlannedCable(draft, portId) : undefined;
  if (!cable) return { hopNames, isPlanned: false };
  const farPath = getPortPath(draft, getFarPortId(cable, portId));
  const farName = farPath ? formatPortName(farPath) : (cable.externalLabel ?? '');
  return { hopNames: [farName, ...hopNames], isPlanned: true };
}

/** Traces the first `count` distinct circuits in the inventory as it would be after the import. */
export function listCircuitPreviews(
  { importPlan, conversion }: SchedulePlan,
  count: number,
): CircuitPreview[] {
  const draft = importPlan?.plan?.draft;
  if (!draft || !conversion) return [];
  const previewsByKey = new Map<string, CircuitPreview>();
  for (const { circuit, firstPort } of conversion.linkedCircuits.slice(0, MAX_TRACED_PORT_COUNT)) {
    const portId = getPortId(findPanelId(draft, firstPort.panel), firstPort.number ?? 0);
    const rackPath = getPortPath(draft, portId);
    if (!rackPath) continue;
    const preview = { line: circuit.row.line, rackPath, ...describeCircuit(draft, portId) };
    const key = [...preview.hopNames].sort().join('\0');
    if (preview.hopNames.length > 1 && !previewsByKey.has(key)) previewsByKey.set(key, preview);
    if (previewsByKey.size === count) break;
  }
  return Array.from(previewsByKey.values());
}

/** Lists each panel and switch that the schedule names, where it would be after the import. */
export function listPanelPreviews({ importPlan, conversion }: SchedulePlan): PanelPreview[] {
  const draft = importPlan?.plan?.draft;
  if (!draft || !conversion) return [];
  return conversion.panels.flatMap((panel) => {
    const path = getPanelPath(draft, findPanelId(draft, panel));
    const newOrigin = panel.isPlacementGuessed ? 'positionGuessed' : 'positionFromFile';
    return path ? { path, origin: panel.stored ? 'stored' : newOrigin } : [];
  });
}
