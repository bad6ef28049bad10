import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getPanelPath, type PanelPath } from '../../store/model/paths';
import { useInventoryQuery } from '../../store/state/hooks';
import { formatRackPath } from '../i18n/formatters';
import { navigateBack, openScreen } from '../navigation/navigate';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { getCanvasHref, getEditorHref, getFillHref } from '../navigation/routes';
import { DetailScreen } from '../room/DetailScreen';
import { useCanvasSelection } from '../room/useCanvasSelection';
import { useRecordMenuItems } from '../sites/useRecordMenuItems';
import { Button, ButtonRow } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { MenuButton } from '../ui/Menu';
import { ReadOnlyContent } from '../ui/ScreenContent';
import { PanelPorts } from './PanelPorts';
import { PanelSummary } from './PanelSummary';

function PanelDetail({ path }: { readonly path: PanelPath }): ReactElement {
  const { t } = useTranslation();
  const { room, panel } = path;
  const menuItems = useRecordMenuItems('panels', panel, () => navigateBack(getCanvasHref(room.id)));
  useCanvasSelection({ panelId: panel.id });
  const hasPorts = panel.portCount > 0;
  return (
    <DetailScreen
      roomId={room.id}
      title={panel.name}
      subtitle={formatRackPath(path)}
      headerActions={<MenuButton title={panel.name} items={menuItems} />}
      bottomBar={
        <ButtonRow>
          <Button
            variant={hasPorts ? 'secondary' : 'primary'}
            icon={Pencil}
            label={t('sites.panels.edit')}
            onPress={() => openScreen(getEditorHref('panels', { id: panel.id }))}
          />
          {hasPorts && (
            <Button
              icon={ListPlus}
              label={t('panel.fillPorts')}
              onPress={() => openScreen(getFillHref(panel.id))}
            />
          )}
        </ButtonRow>
      }
    >
      {hasPorts ? (
        <PanelPorts path={path} header={<PanelSummary panel={panel} />} />
      ) : (
        <ReadOnlyContent>
          <PanelSummary panel={panel} />
          <EmptyState
            icon={Server}
            tone="neutral"
            title={t('panel.noPortsTitle')}
            message={t('panel.noPortsMessage')}
          />
        </ReadOnlyContent>
      )}
    </DetailScreen>
  );
}

export function PanelDetailScreen({ panelId }: { readonly panelId: string }): ReactElement {
  const path = useInventoryQuery(getPanelPath, panelId);
  return path ? <PanelDetail path={path} /> : <NotFoundScreen />;
}
