import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CLEAR_TARGETS, type ClearTarget } from '../../store/commands/fill/fillInput';
import { TERMINATION_SIDES } from '../../store/model/records';
import { FormSegmentedField } from '../forms/FormSegmentedField';
import { FormTextField } from '../forms/FormTextField';
import { RowGroup } from '../ui/Card';
import { ChoiceRow } from '../ui/ChoiceRows';
import { Field, FieldRow } from '../ui/Field';
import { CountedFields } from './CountedFields';
import type { FillFieldProps } from './fillFieldProps';
import { CLEAR_TARGET_KEYS, FILL_STATUSES, STRAND_COUNTS } from './fillValues';
import { PairedRangeFields, RangeFields } from './RangeFields';

function PatchCableFields(props: FillFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PairedRangeFields {...props} />
      <FormSegmentedField
        control={props.form.control}
        name="status"
        label={t('common.fields.status')}
        hint={props.values.status === 'planned' ? t('portForms.patch.plannedHint') : undefined}
        options={FILL_STATUSES.map((value) => ({
          value,
          label: t(`common.patchStatuses.${value}`),
        }))}
      />
    </>
  );
}

function TrunkFields(props: FillFieldProps): ReactElement {
  const { t } = useTranslation();
  const { form, errors } = props;
  return (
    <>
      <PairedRangeFields {...props} />
      <FormTextField
        control={form.control}
        name="cableId"
        kind="identifier"
        label={t('common.fields.cableId')}
        error={errors.cableId}
      />
      <FieldRow>
        <FormSegmentedField
          control={form.control}
          name="strandsPerPort"
          label={t('fill.strandsPerPort')}
          options={STRAND_COUNTS.map((value) => ({ value, label: value }))}
        />
        <FormTextField
          control={form.control}
          name="firstStrand"
          kind="integer"
          label={t('fill.firstStrand')}
          error={errors.firstStrand}
        />
      </FieldRow>
      <FormSegmentedField
        control={form.control}
        name="side"
        label={t('fill.side')}
        hint={t('fill.sideHint')}
        options={TERMINATION_SIDES.map((value) => ({ value, label: t(`common.sides.${value}`) }))}
      />
    </>
  );
}

function ClearFields(props: FillFieldProps): ReactElement {
  const { t } = useTranslation();
  const { clearTargets } = props.values;

  function toggleTarget(toggledTarget: ClearTarget): void {
    props.form.setValue(
      'clearTargets',
      CLEAR_TARGETS.filter(
        (target) => clearTargets.includes(target) !== (target === toggledTarget),
      ),
    );
  }

  return (
    <>
      <RangeFields {...props} />
      <Field label={t('fill.clearTargets')} hint={t('fill.clearHint')}>
        <RowGroup>
          {CLEAR_TARGETS.map((target) => (
            <ChoiceRow
              key={target}
              role="checkbox"
              title={t(CLEAR_TARGET_KEYS[target])}
              isChecked={clearTargets.includes(target)}
              onPress={() => toggleTarget(target)}
            />
          ))}
        </RowGroup>
      </Field>
    </>
  );
}

/** The fields that decide what each port is joined to or called. */
export function ModeFields(props: FillFieldProps): ReactElement {
  const { mode } = props.values;
  if (mode === 'patchCables') return <PatchCableFields {...props} />;
  if (mode === 'trunk') return <TrunkFields {...props} />;
  if (mode === 'clear') return <ClearFields {...props} />;
  return <CountedFields key={mode} {...props} mode={mode} />;
}
