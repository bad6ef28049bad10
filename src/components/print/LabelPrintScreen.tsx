import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRecordPath } from '../../store/model/paths';
import { LABEL_DIMENSIONS, LABEL_TEXTS, type LabelText } from '../../store/model/printOptions';
import { listLabelledPanelPaths } from '../../store/queries/printScope';
import { useInventoryQuery } from '../../store/state/hooks';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { Caption } from '../ui/AppText';
import { ChipGroup } from '../ui/Chip';
import { Field, FieldRow } from '../ui/Field';
import { TextField } from '../ui/TextField';
import { LabelPreview } from './labels/LabelPreview';
import { useLabelForm } from './labels/useLabelForm';
import { PrintScreen } from './PrintScreen';
import { renderPortLabels } from './renderPortLabels';

function formatTextOption(t: TFunction, text: LabelText): string {
  const isField = text === 'label' || text === 'cableId' || text === 'service';
  return isField ? t(`common.fields.${text}`) : t(`print.labels.texts.${text}`);
}

export function LabelPrintScreen({ recordId }: { readonly recordId: string }): ReactElement {
  const { t } = useTranslation();
  const recordPath = useInventoryQuery(formatRecordPath, recordId);
  const [firstPanelPath] = useInventoryQuery(listLabelledPanelPaths, recordId);
  const { options, isValid, updateOptions, getFieldProps } = useLabelForm();
  if (!recordPath) return <NotFoundScreen />;
  return (
    <PrintScreen
      title={t('print.labels.title')}
      subtitle={recordPath}
      emptyMessage={!firstPanelPath && t('print.labels.emptyMessage')}
      isInvalid={!isValid}
      createTask={(inventory, printOptions) =>
        renderPortLabels(inventory, recordId, options, printOptions)
      }
    >
      <Field label={t('print.labels.fields.text')}>
        <ChipGroup
          label={t('print.labels.fields.text')}
          options={LABEL_TEXTS.map((value) => ({ value, label: formatTextOption(t, value) }))}
          value={options.text}
          onChange={(text) => updateOptions({ text })}
        />
      </Field>
      {firstPanelPath && <LabelPreview path={firstPanelPath} options={options} />}
      <FieldRow>
        {LABEL_DIMENSIONS.map((dimension) => (
          <TextField key={dimension} {...getFieldProps(dimension)} />
        ))}
      </FieldRow>
      <Caption>{t('print.labels.measureHint')}</Caption>
    </PrintScreen>
  );
}
