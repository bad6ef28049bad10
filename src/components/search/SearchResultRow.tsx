import type { Href } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { getRecord, type Inventory } from '../../store/model/inventory';
import {
  formatPortName,
  formatRecordPath,
  getPanelPath,
  getPortPath,
} from '../../store/model/paths';
import { getParentId } from '../../store/model/records';
import { listMatchedFields } from '../../store/queries/search/matchedFields';
import type { SearchHit } from '../../store/queries/search/searchIndex';
import { formatCircuitEnds, getCircuitEnds } from '../../store/queries/trace/getCircuitEnds';
import { useInventoryQuery } from '../../store/state/hooks';
import { formatPlacement, formatRackPath, joinDetails } from '../i18n/formatters';
import { openScreen } from '../navigation/navigate';
import { getPanelHref, getPortHref, getTraceHref } from '../navigation/routes';
import { getContentsHref, LOCATION_ICONS, type LocationTable } from '../sites/locations';
import { AppText, Caption } from '../ui/AppText';
import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { PanelIconTile } from '../ui/PanelIconTile';
import { Touchable } from '../ui/Touchable';

const LOCATION_FIELDS = { buildings: 'building', rooms: 'room', racks: 'rack' } as const;

interface RowProps {
  readonly id: string;
  /** The matched fields. */
  readonly children: ReactNode;
}

function openResult(href: Href): void {
  Keyboard.dismiss();
  openScreen(href);
}

function formatPortCircuit(inventory: Inventory, portId: string): string {
  return formatCircuitEnds(getCircuitEnds(inventory, portId));
}

function PortRow({ id, children }: RowProps): ReactElement | null {
  const { t } = useTranslation();
  const path = useInventoryQuery(getPortPath, id);
  const circuitText = useInventoryQuery(formatPortCircuit, id);
  if (!path) return null;
  const portName = formatPortName(path);
  return (
    <ListRow
      title={portName}
      subtitle={formatRackPath(path)}
      onPress={() => openResult(getPortHref(path))}
      action={
        <Touchable
          aria-label={t('search.tracePort', { portName })}
          onPress={() => openResult(getTraceHref(path))}
          style={styles.traceButton}
        >
          <IconTile icon={Route} />
          <Caption font="semibold" color="accent">
            {t('search.trace')}
          </Caption>
        </Touchable>
      }
    >
      {children}
      {circuitText ? (
        <AppText size="small" font="mono" style={styles.circuit}>
          {circuitText}
        </AppText>
      ) : (
        <Caption style={styles.circuit}>{t('search.notConnected')}</Caption>
      )}
    </ListRow>
  );
}

function PanelRow({ id, children }: RowProps): ReactElement | null {
  const { t } = useTranslation();
  const path = useInventoryQuery(getPanelPath, id);
  if (!path) return null;
  return (
    <ListRow
      title={path.panel.name}
      subtitle={joinDetails(formatRackPath(path), formatPlacement(t, path.panel))}
      leading={<PanelIconTile panel={path.panel} />}
      hasChevron
      onPress={() => openResult(getPanelHref(path))}
    >
      {children}
    </ListRow>
  );
}

function LocationRow({
  table,
  id,
  children,
}: RowProps & { readonly table: LocationTable }): ReactElement | null {
  const { t } = useTranslation();
  const record = useInventoryQuery(getRecord<LocationTable>, table, id);
  const parentPath = useInventoryQuery(formatRecordPath, record ? getParentId(record) : id);
  if (!record) return null;
  return (
    <ListRow
      title={record.name}
      subtitle={joinDetails(t(`common.fields.${LOCATION_FIELDS[table]}`), parentPath)}
      leading={<IconTile icon={LOCATION_ICONS[table]} />}
      hasChevron
      onPress={() => openResult(getContentsHref(table, record))}
    >
      {children}
    </ListRow>
  );
}

interface SearchResultRowProps {
  readonly hit: SearchHit;
  readonly queryText: string;
}

export const SearchResultRow = memo(function SearchResultRow({
  hit,
  queryText,
}: SearchResultRowProps): ReactElement {
  const { t } = useTranslation();
  const { table, id } = hit;
  const fields = useInventoryQuery(listMatchedFields, hit, queryText).map(
    ({ name, value }, index) => (
      <Caption key={index}>
        {t(`common.fields.${name}`)}{' '}
        <Caption font="semibold" color="text">
          {value}
        </Caption>
      </Caption>
    ),
  );
  if (table === 'ports') return <PortRow id={id}>{fields}</PortRow>;
  if (table === 'panels') return <PanelRow id={id}>{fields}</PanelRow>;
  return (
    <LocationRow table={table} id={id}>
      {fields}
    </LocationRow>
  );
});

const styles = StyleSheet.create({
  traceButton: { alignItems: 'center', gap: 2, padding: 12 },
  circuit: { marginTop: 4 },
});
