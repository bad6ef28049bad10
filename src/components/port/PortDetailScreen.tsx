import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getPresentCable } from '../../store/model/lookups';
import { getPortPath, type PortPath } from '../../store/model/paths';
import { useInventoryQuery } from '../../store/state/hooks';
import { formatPortHeading, formatRackPath, joinDetails } from '../i18n/formatters';
import { createLinkItem } from '../navigation/createLinkItem';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { getPanelHref } from '../navigation/routes';
import { DetailScreen } from '../room/DetailScreen';
import { showPortOnCanvas } from '../room/showPortOnCanvas';
import { useCanvasSelection } from '../room/useCanvasSelection';
import { MenuButton } from '../ui/Menu';
import { ReadOnlyContent } from '../ui/ScreenContent';
import { usePlanningMenuItems } from '../work/usePlanningMenuItems';
import { CircuitSummary } from './CircuitSummary';
import { PatchCableSection, PlannedCableSection } from './PatchCableSection';
import { PortActionBar } from './PortActionBar';
import { PortLabelSection } from './PortLabelSection';
import { TerminationSection } from './TerminationSection';

function PortMenuButton({ path }: { readonly path: PortPath }): ReactElement {
  const { t } = useTranslation();
  const presentCable = useInventoryQuery(getPresentCable, path.port.id);
  const items = [
    { label: t('port.showOnCanvas'), icon: MapPin, onSelect: () => showPortOnCanvas(path) },
    createLinkItem({ label: t('port.openPanel'), icon: LayoutGrid, href: getPanelHref(path) }),
    ...usePlanningMenuItems(path.port.id, presentCable),
  ];
  return <MenuButton title={formatPortHeading(t, path)} items={items} />;
}

/** Each section queries its own records, so that a commit renders only the section it changes. */
function PortDetail({ path }: { readonly path: PortPath }): ReactElement {
  const { t } = useTranslation();
  const { room, panel, port } = path;
  useCanvasSelection({ panelId: panel.id, portId: port.id });
  return (
    <DetailScreen
      roomId={room.id}
      title={formatPortHeading(t, path)}
      subtitle={joinDetails(port.label, formatRackPath(path))}
      parentHref={getPanelHref(path)}
      headerActions={<PortMenuButton path={path} />}
      bottomBar={<PortActionBar path={path} />}
    >
      <ReadOnlyContent>
        <CircuitSummary portId={port.id} />
        <TerminationSection path={path} side="source" />
        <TerminationSection path={path} side="destination" />
        <PatchCableSection path={path} />
        <PlannedCableSection path={path} />
        <PortLabelSection port={port} />
      </ReadOnlyContent>
    </DetailScreen>
  );
}

export function PortDetailScreen({ portId }: { readonly portId: string }): ReactElement {
  const path = useInventoryQuery(getPortPath, portId);
  return path ? <PortDetail path={path} /> : <NotFoundScreen />;
}
