import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CHILD_TABLES, type RecordTypes } from '../../store/model/records';
import { countChildren, countGrandchildren } from '../../store/queries/childCounts';
import { getPortUsage } from '../../store/queries/portUsage';
import { useInventoryQuery, useInventoryState } from '../../store/state/hooks';
import { formatPortUsage, joinDetails } from '../i18n/formatters';
import { openScreen } from '../navigation/navigate';
import { Caption } from '../ui/AppText';
import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { MenuButton } from '../ui/Menu';
import { ProgressBar } from '../ui/ProgressBar';
import { getContentsHref, LOCATION_ICONS, type LocationTable } from './locations';
import { useRecordMenuItems } from './useRecordMenuItems';

/** Apart from its row, so that the end of the load or a new cable renders only this part. */
function UsageBar({ recordId }: { readonly recordId: string }): ReactElement | null {
  const { t } = useTranslation();
  const isLoaded = useInventoryState((state) => state.isLoaded);
  const usage = useInventoryQuery(getPortUsage, recordId);
  if (isLoaded && usage.portCount === 0) return null;
  return (
    <>
      <Caption>{isLoaded ? formatPortUsage(t, usage) : t('common.loading')}</Caption>
      <ProgressBar fraction={isLoaded ? usage.patchedCount / usage.portCount : 0} />
    </>
  );
}

interface LocationRowProps {
  readonly table: LocationTable;
  readonly record: RecordTypes[LocationTable];
}

export function LocationRow({ table, record }: LocationRowProps): ReactElement {
  const { t } = useTranslation();
  const areChildrenLoaded = useInventoryState(({ isLoaded }) => isLoaded || table !== 'racks');
  const childCount = useInventoryQuery(countChildren, record.id);
  const grandchildCount = useInventoryQuery(countGrandchildren, record.id);
  const menuItems = useRecordMenuItems(table, record);
  return (
    <ListRow
      title={record.name}
      subtitle={joinDetails(
        'heightRU' in record && t('common.ruCount', { value: record.heightRU }),
        areChildrenLoaded && t(`common.counts.${CHILD_TABLES[table]}`, { count: childCount }),
        table === 'buildings' && t('common.counts.racks', { count: grandchildCount }),
      )}
      leading={<IconTile icon={LOCATION_ICONS[table]} />}
      action={<MenuButton title={record.name} items={menuItems} color="secondaryText" />}
      onPress={() => openScreen(getContentsHref(table, record))}
    >
      <UsageBar recordId={record.id} />
    </ListRow>
  );
}
