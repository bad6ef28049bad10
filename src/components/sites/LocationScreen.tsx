import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getRecord } from '../../store/model/inventory';
import { formatRecordPath } from '../../store/model/paths';
import { type Building, CHILD_TABLES, getParentId, type Room } from '../../store/model/records';
import { countChildren } from '../../store/queries/childCounts';
import { useInventoryQuery } from '../../store/state/hooks';
import { navigateBack, openScreen } from '../navigation/navigate';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { getCanvasHref } from '../navigation/routes';
import { Screen, SearchButton } from '../navigation/Screen';
import { Button, ButtonRow } from '../ui/Button';
import { MenuButton } from '../ui/Menu';
import { NotesCard } from '../ui/NotesCard';
import { AddLocationButton, LocationList } from './LocationList';
import { getListHref } from './locations';
import { useRecordMenuItems } from './useRecordMenuItems';

type ContainerTable = 'buildings' | 'rooms';

function LocationContents({
  table,
  record,
}: {
  readonly table: ContainerTable;
  readonly record: Building | Room;
}): ReactElement {
  const { t } = useTranslation();
  const parentId = getParentId(record);
  const parentHref = getListHref(table, parentId);
  const parentPath = useInventoryQuery(formatRecordPath, parentId);
  const hasCanvas = useInventoryQuery(countChildren, record.id) > 0 && table === 'rooms';
  const menuItems = useRecordMenuItems(table, record, () => navigateBack(parentHref));
  const listScope = { table: CHILD_TABLES[table], parentId: record.id };
  return (
    <Screen
      title={record.name}
      subtitle={parentPath}
      parentHref={parentHref}
      headerActions={
        <>
          <SearchButton />
          <MenuButton title={record.name} items={menuItems} />
        </>
      }
      bottomBar={
        <ButtonRow>
          <AddLocationButton {...listScope} variant={hasCanvas ? 'secondary' : 'primary'} />
          {hasCanvas && (
            <Button
              icon={LayoutGrid}
              label={t('sites.viewRoomCanvas')}
              onPress={() => openScreen(getCanvasHref(record.id))}
            />
          )}
        </ButtonRow>
      }
    >
      <LocationList {...listScope} header={<NotesCard notes={record.notes} />} />
    </Screen>
  );
}

/** The Rooms screen of a building, or the Racks screen of a room. */
export function LocationScreen({
  table,
  id,
}: {
  readonly table: ContainerTable;
  readonly id: string;
}): ReactElement {
  const record = useInventoryQuery(getRecord<ContainerTable>, table, id);
  return record ? <LocationContents table={table} record={record} /> : <NotFoundScreen />;
}
