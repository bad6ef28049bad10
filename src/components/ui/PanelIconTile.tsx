import EthernetPort from 'lucide-react-native/icons/ethernet-port';
import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import type { Panel } from '../../store/model/records';
import { IconTile } from './Icon';

export function PanelIconTile({
  panel,
}: {
  readonly panel: Pick<Panel, 'role' | 'type'>;
}): ReactElement {
  return panel.role === 'equipment' ? (
    <IconTile icon={Server} />
  ) : (
    <IconTile icon={EthernetPort} tone={panel.type} />
  );
}
