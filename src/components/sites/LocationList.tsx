import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listChildren } from '../../store/model/lookups';
import { useInventoryQuery } from '../../store/state/hooks';
import { openScreen } from '../navigation/navigate';
import { getEditorHref } from '../navigation/routes';
import { Button, type ButtonVariant } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { SectionHeading } from '../ui/AppText';
import { CardList } from '../ui/ScreenContent';
import { LocationRow } from './LocationRow';
import { LOCATION_ICONS, type LocationTable } from './locations';

interface ListScope {
  readonly table: LocationTable;
  readonly parentId: string;
}

export function AddLocationButton({
  table,
  parentId,
  variant,
}: ListScope & { readonly variant?: ButtonVariant }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      icon={Plus}
      variant={variant}
      label={t(`sites.${table}.add`)}
      onPress={() => openScreen(getEditorHref(table, { parentId }))}
    />
  );
}

interface LocationListProps extends ListScope {
  readonly header?: ReactNode;
  readonly footer?: ReactElement;
}

export function LocationList({ table, parentId, header, footer }: LocationListProps): ReactElement {
  const { t } = useTranslation();
  const records = useInventoryQuery(listChildren<LocationTable>, table, parentId);
  return (
    <CardList
      items={records}
      renderRow={(record) => <LocationRow table={table} record={record} />}
      header={
        <>
          {header}
          {records.length > 0 && <SectionHeading>{t(`sites.${table}.heading`)}</SectionHeading>}
        </>
      }
      footer={footer}
      emptyState={
        <EmptyState
          icon={LOCATION_ICONS[table]}
          title={t(`sites.${table}.emptyTitle`)}
          message={t(`sites.${table}.emptyMessage`)}
        />
      }
    />
  );
}
