import type { Inventory } from '../../../store/model/inventory';
import { getPresentCable, listTerminations } from '../../../store/model/lookups';
import { formatPortTitle, type PortPath } from '../../../store/model/paths';
import type { LabelText } from '../../../store/model/printOptions';
import { createFarHop, formatHopName } from '../../../store/queries/trace/hops';
import { listInboundTerminations } from '../../../store/queries/trace/inboundTerminations';
import { listPortLinks } from '../../../store/queries/trace/listPortLinks';
import { formatRelativePortName } from '../../i18n/formatters';

/** A label outlasts the patching, so it names the far end of the port's fixed cable. */
function formatFarEnd(inventory: Inventory, path: PortPath): string {
  const link = listPortLinks(inventory, path.port.id).find(({ cable }) => !cable);
  if (!link || (link.isInbound && link.hasConflict)) return '';
  const hop = createFarHop(inventory, link);
  return hop.path ? formatRelativePortName(hop.path, path) : formatHopName(hop);
}

/** Returns the text of the port's label; empty if the port has no such value. */
export function getLabelText(inventory: Inventory, path: PortPath, text: LabelText): string {
  const { id, number, label } = path.port;
  switch (text) {
    case 'farEnd':
      return formatFarEnd(inventory, path);
    case 'label':
      return label ?? '';
    case 'portTitle':
      return formatPortTitle(path);
    case 'portNumber':
      return String(number);
    case 'cableId':
    case 'service': {
      const records = [
        ...listTerminations(inventory, id).reverse(),
        ...listInboundTerminations(inventory, id),
        getPresentCable(inventory, id),
      ];
      return records.find((record) => record?.[text])?.[text] ?? '';
    }
  }
}
