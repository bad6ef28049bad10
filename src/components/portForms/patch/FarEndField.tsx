import { type ReactElement, useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../ui/Banner';
import { TextButton } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Column, Row } from '../../ui/Stacks';
import { SuggestionField } from '../SuggestionField';
import { usePortName } from '../usePortName';
import { CableEndPicker } from './CableEndPicker';
import { OtherCableWarning } from './OtherCableWarning';
import type { PatchFieldProps } from './patchFormValues';

type FarEndKind = 'toPortId' | 'externalLabel';

/** A port or an external label. The toggle keeps both values, and the store rejects the pair. */
export function FarEndField({ form, target }: PatchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { control, clearErrors } = form;
  const labelController = useController({ control, name: 'externalLabel' });
  const externalLabel = labelController.field.value;
  const { field, fieldState } = useController({ control, name: 'toPortId' });
  const [kind, setKind] = useState<FarEndKind>(externalLabel.trim() ? 'externalLabel' : 'toPortId');
  const error =
    fieldState.error ?? (kind === 'toPortId' ? labelController.fieldState.error : undefined);
  const portName = usePortName(field.value);
  const isPlanningMove = target.intent === 'planMove';
  const label = t(isPlanningMove ? 'portForms.patch.newFarEnd' : 'common.fields.farEnd');
  // The error on `toPortId` concerns both values.
  useEffect(() => clearErrors('toPortId'), [clearErrors, externalLabel]);

  function clearFarEnd(clearedKind: FarEndKind): void {
    form.setValue(clearedKind, '', { shouldDirty: true });
    clearErrors('toPortId');
    setKind(clearedKind === 'toPortId' ? 'externalLabel' : 'toPortId');
  }

  return (
    <Field label={label}>
      <Column gap={12}>
        <SegmentedControl<FarEndKind>
          label={label}
          options={[
            { value: 'toPortId', label: t('portForms.patch.panelPort') },
            { value: 'externalLabel', label: t('common.fields.externalLabel') },
          ]}
          value={kind}
          onChange={setKind}
        />
        {!!error?.message && (
          <Banner tone="error" title={error.message}>
            {error.type === 'farEndConflict' && (
              <Row isWrapping gap={0} style={styles.clearButtons}>
                <TextButton
                  size="small"
                  label={t('portForms.patch.clearPort', { portName })}
                  onPress={() => clearFarEnd('toPortId')}
                />
                <TextButton
                  size="small"
                  label={t('portForms.patch.clearLabel')}
                  onPress={() => clearFarEnd('externalLabel')}
                />
              </Row>
            )}
          </Banner>
        )}
        {kind === 'toPortId' ? (
          <CableEndPicker form={form} target={target} name="toPortId" label={label} />
        ) : (
          <SuggestionField
            control={control}
            name="externalLabel"
            source="externalLabel"
            panelId={target.path.panel.id}
            hint={t('portForms.patch.externalLabelHint')}
            autoFocus={!externalLabel}
          />
        )}
        <OtherCableWarning target={target} portId={field.value} />
      </Column>
    </Field>
  );
}

const styles = StyleSheet.create({ clearButtons: { columnGap: 12, marginLeft: -4 } });
