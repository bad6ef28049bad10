import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRecordPath, listPanelPaths } from '../../store/model/paths';
import { useInventoryQuery } from '../../store/state/hooks';
import { formatPlacement, joinDetails } from '../i18n/formatters';
import { openScreen } from '../navigation/navigate';
import { getPanelHref } from '../navigation/routes';
import { Screen } from '../navigation/Screen';
import { ListRow } from '../ui/ListRow';
import { PanelIconTile } from '../ui/PanelIconTile';
import { CardList } from '../ui/ScreenContent';

export function PanelListScreen({ roomId }: { readonly roomId: string }): ReactElement {
  const { t } = useTranslation();
  const paths = useInventoryQuery(listPanelPaths, roomId);
  return (
    <Screen
      title={t('sites.panels.heading')}
      subtitle={useInventoryQuery(formatRecordPath, roomId)}
    >
      <CardList
        items={paths}
        keyExtractor={({ panel }) => panel.id}
        renderRow={(path) => (
          <ListRow
            hasChevron
            title={path.panel.name}
            subtitle={joinDetails(path.rack.name, formatPlacement(t, path.panel))}
            leading={<PanelIconTile panel={path.panel} />}
            onPress={() => openScreen(getPanelHref(path))}
          />
        )}
      />
    </Screen>
  );
}
