import { TestSite } from './TestSite';

const PORT_TITLE = /^([A-Za-z]+)-(\d+)$/;

/** `B-1` is a panel and port, other text a device, and `B-1+PC` both. `PC@eth0` has a device port. */
function parseFarEnd(text: string) {
  const fields = text.split('+').map((part) => {
    const [, panel, port] = PORT_TITLE.exec(part) ?? [];
    const [device, devicePort] = part.split('@');
    return panel ? { panel, port } : { device, devicePort };
  });
  return Object.assign({}, ...fields);
}

/**
 * Adds comma-separated records to `site`: `A-1=B-1` or `A-1="ISP"` is a patch cable, `A-1 s:SW1` a
 * source termination and `A-1 d:B-1` a destination termination. A missing panel is added when a
 * record is on it, or when far-end text names it by one capital letter. The panel SW is equipment.
 */
export function buildTopology(topology: string, site = new TestSite()) {
  if (/\bSW-\d/.test(topology)) site.addPanel('SW', { role: 'equipment' });
  for (const [, panelName] of topology.matchAll(/\b([A-Z])-\d/g)) site.getPanel(panelName!);
  for (const record of topology.split(', ')) {
    const [, title, operator, farEnd] = /^(.+?)(=| s:| d:)(.*)$/.exec(record)! as string[];
    if (operator !== '=') {
      const side = operator === ' s:' ? 'source' : 'destination';
      site.addTermination(title!, side, parseFarEnd(farEnd!));
    } else if (farEnd!.startsWith('"')) {
      site.addPatchCable(title!, undefined, { externalLabel: farEnd!.slice(1, -1) });
    } else {
      site.addPatchCable(title!, farEnd);
    }
  }
  return site;
}

/** Builds `L-1 d:L-2, L-2 d:L-3, …` up to the port `portCount`. */
export function buildPortChain(portCount: number) {
  const site = new TestSite();
  site.addPanel('L', { portCount });
  const records = Array.from(
    { length: portCount - 1 },
    (_, index) => `L-${index + 1} d:L-${index + 2}`,
  );
  return buildTopology(records.join(', '), site);
}
