import type { Inventory } from '../../store/model/inventory';
import { findChildByName } from '../../store/model/lookups';
import { getPanelCategory, type Panel } from '../../store/model/records';
import { findNextFreeName, suggestName } from '../../store/queries/suggestName';

export const NEW_PANEL = { role: 'patchPanel', type: 'copper', portCount: 24, ruSize: 1 } as const;

const FIRST_NAMES = { copper: 'PP-A', fibre: 'FO-1', equipment: 'SW-1' };

type PanelKind = Pick<Panel, 'role' | 'type'>;

/** Copper panels, fibre panels and equipment with ports each continue their own name sequence. */
export function suggestPanelName(inventory: Inventory, rackId: string, kind: PanelKind): string {
  const series = getPanelCategory(kind);
  const isInSeries = (panel: Panel): boolean =>
    panel.portCount > 0 && getPanelCategory(panel) === series;
  const name = suggestName(inventory, 'panels', rackId, isInSeries) ?? FIRST_NAMES[series];
  if (!findChildByName(inventory, 'panels', rackId, name)) return name;
  return findNextFreeName(inventory, 'panels', rackId, name) ?? '';
}
