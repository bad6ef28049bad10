import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { listFreeRanges } from '../../store/queries/rackSpace';
import { useInventoryQuery } from '../../store/state/hooks';
import { type FormFieldProps, FormTextField } from '../forms/FormTextField';
import { formatList, formatPlacement } from '../i18n/formatters';
import { Caption } from '../ui/AppText';
import { Column } from '../ui/Stacks';

interface RuPositionFieldProps {
  readonly rackId: string;
  /** The panel being placed, whose own RUs count as free. */
  readonly panelId?: string;
}

/** The lowest RU of a panel, and the free RUs of its rack, which stay visible beside an error. */
export function RuPositionField<Values extends FieldValues, Parsed>({
  rackId,
  panelId,
  ...fieldProps
}: FormFieldProps<Values, Parsed> & RuPositionFieldProps): ReactElement {
  const { t } = useTranslation();
  const ranges = useInventoryQuery(listFreeRanges, rackId, panelId).map((range) =>
    formatPlacement(t, range),
  );
  return (
    <Column gap={6}>
      <FormTextField {...fieldProps} kind="integer" label={t('common.fields.ruPosition')} />
      <Caption>
        {ranges.length > 0
          ? t('panelEditor.freeRanges', { ranges: formatList(t, ranges) })
          : t('panelEditor.rackFull')}
      </Caption>
    </Column>
  );
}
