import type { FillInput, FillMode } from '../../src/store/commands/fill/fillInput';
import { fillPorts } from '../../src/store/commands/fill/fillPorts';
import { previewFill } from '../../src/store/commands/fill/previewFill';
import { getTermination } from '../../src/store/model/lookups';
import type { TerminationSide } from '../../src/store/model/records';
import { traceCircuit } from '../../src/store/queries/trace/traceCircuit';
import type { TestSite } from './TestSite';

const DEFAULT_FIELDS = {
  side: 'destination',
  firstStrand: 1,
  strandsPerPort: 1,
  status: 'installed',
  target: 'destination',
};

/** `ranges` is a panel and its ports, such as `A 1-8`, or with a far panel and port, `A 1-8 B 11`. */
export function createInput(site: TestSite, mode: FillMode, ranges: string, fields = {}) {
  const [panel, firstPort, lastPort, farPanel, farFirstPort] = ranges.split(/[ -]/);
  return {
    ...DEFAULT_FIELDS,
    mode,
    panelId: site.getPanel(panel!).panel.id,
    firstPort: Number(firstPort),
    lastPort: Number(lastPort),
    farPanelId: farPanel && site.getPanel(farPanel).panel.id,
    farFirstPort: Number(farFirstPort),
    ...fields,
  } as FillInput;
}

/** Applies a fill, and returns the rows that its preview showed. */
export function applyFill(...parameters: Parameters<typeof createInput>) {
  const [site] = parameters;
  const input = createInput(...parameters);
  const preview = previewFill(site.inventory, site.context, input);
  site.applyCommand((builder) => fillPorts(builder, input));
  return preview.status === 'valid' ? preview.rows : [];
}

/** Returns the hop titles of the trace from each of `portTitles`. */
export function tracePorts(site: TestSite, ...portTitles: string[]) {
  return portTitles.map((portTitle) =>
    traceCircuit(site.inventory, site.getPortId(portTitle))
      .hops.map(({ title }) => title)
      .join(' '),
  );
}

/** Returns the text fields of a termination. */
export function readTermination(site: TestSite, portTitle: string, side: TerminationSide) {
  const termination = getTermination(site.inventory, site.getPortId(portTitle), side);
  const omittedFields = { id: undefined, portId: undefined, side: undefined, updatedAt: undefined };
  return termination && { ...termination, ...omittedFields };
}
