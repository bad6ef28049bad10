import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChangedField, ImportChange } from '../../store/csv/planning/describeChanges';
import type { PanelRole, PanelType, PatchStatus } from '../../store/model/records';
import type { LengthUnit } from '../../store/model/settings';
import { useInventoryState } from '../../store/state/hooks';
import { formatColour, formatLength, joinDetails } from '../i18n/formatters';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Stacks';

function formatFieldValue(
  t: TFunction,
  field: ChangedField,
  value: string | number | undefined,
  lengthUnit: LengthUnit,
): string {
  if (value === undefined) return t('csvImport.changes.emptyValue');
  switch (field) {
    case 'type':
      return t(`common.panelTypes.${value as PanelType}`);
    case 'role':
      return t(`common.panelRoles.${value as PanelRole}`);
    case 'status':
      return t(`common.patchStatuses.${value as PatchStatus}`);
    case 'colour':
      return formatColour(t, String(value));
    case 'lengthM':
      return formatLength(t, Number(value), lengthUnit);
    default:
      return String(value);
  }
}

/** One stored record with the old and new value of each field that an import changes. */
export function ChangeRow({ change }: { readonly change: ImportChange }): ReactElement {
  const { t } = useTranslation();
  const lengthUnit = useInventoryState((state) => state.settings.lengthUnit);
  const { table, title, location, side, fields, kind } = change;
  const isKept = kind === 'changed' || kind === 'newer';
  return (
    <ListRow
      title={joinDetails(
        title,
        side && t(`common.terminations.${side}`),
        table === 'patchCables' && t('common.patchCable'),
      )}
      subtitle={location}
    >
      {fields.map(({ field, oldValue, newValue }) => (
        <AppText key={field} size="small">
          {t(isKept ? 'csvImport.changes.fieldChange' : 'csvImport.changes.fieldValue', {
            field: t(`common.fields.${field}`),
            oldValue: formatFieldValue(t, field, oldValue, lengthUnit),
            newValue: formatFieldValue(t, field, newValue, lengthUnit),
          })}
        </AppText>
      ))}
      <Row>
        {kind === 'newer' && <Badge tone="warning" label={t('csvImport.changes.newer')} />}
        {kind === 'removed' && <Badge tone="error" label={t('csvImport.changes.removed')} />}
      </Row>
    </ListRow>
  );
}
