import MapPin from 'lucide-react-native/icons/map-pin';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { getPortPath, type PortPath } from '../../store/model/paths';
import { useServices } from '../../store/services/useServices';
import { useInventoryQuery, useInventoryState } from '../../store/state/hooks';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { getPortHref } from '../navigation/routes';
import { reportShareFailure } from '../progress/reportShareFailure';
import { DetailScreen } from '../room/DetailScreen';
import { showPortOnCanvas } from '../room/showPortOnCanvas';
import { useCanvasSelection } from '../room/useCanvasSelection';
import { IconButton } from '../ui/Button';
import { describeTrace } from './describeTrace';
import { formatTraceText } from './formatTraceText';
import { TraceChain } from './TraceChain';

/** In a narrower window, a third header button would truncate the title. */
const MIN_SEARCH_WINDOW_WIDTH = 390;

function PortTrace({ path }: { readonly path: PortPath }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const windowWidth = useWindowDimensions().width;
  const lengthUnit = useInventoryState(({ settings }) => settings.lengthUnit);
  const trace = useInventoryQuery(describeTrace, t, path.port.id, lengthUnit);
  useCanvasSelection({ panelId: path.panel.id, portId: path.port.id });

  function shareTrace(): void {
    services.shareText(formatTraceText(t, trace)).catch(reportShareFailure);
  }

  return (
    <DetailScreen
      roomId={path.room.id}
      title={t('trace.title')}
      subtitle={trace.summary}
      parentHref={getPortHref(path)}
      isSearchHidden={windowWidth < MIN_SEARCH_WINDOW_WIDTH}
      headerActions={
        <>
          <IconButton
            icon={MapPin}
            label={t('port.showOnCanvas')}
            onPress={() => showPortOnCanvas(path)}
          />
          <IconButton icon={Share} label={t('trace.share')} onPress={shareTrace} />
        </>
      }
    >
      <TraceChain trace={trace} />
    </DetailScreen>
  );
}

export function TraceScreen({ portId }: { readonly portId: string }): ReactElement {
  const path = useInventoryQuery(getPortPath, portId);
  return path ? <PortTrace path={path} /> : <NotFoundScreen />;
}
