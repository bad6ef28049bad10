import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getPresentCable } from '../../../store/model/lookups';
import { useInventoryQuery } from '../../../store/state/hooks';
import { Banner } from '../../ui/Banner';
import { TextButton } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Column, Row } from '../../ui/Stacks';
import { SuggestionField } from '../SuggestionField';
import { usePortName } from '../usePortName';
import { CableEndPicker, type PatchFieldProps } from './CableEndPicker';

type FarEndKind = 'toPortId' | 'externalLabel';

/** A port or an external label. The toggle keeps both values, and the store rejects the pair. */
export function FarEndField({ form, target }: PatchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'toPortId' });
  const [kind, setKind] = useState<FarEndKind>(
    form.getValues('externalLabel').trim() ? 'externalLabel' : 'toPortId',
  );
  const portName = usePortName(field.value);
  const isPortPatched = !!useInventoryQuery(getPresentCable, field.value);
  const isPlanningMove = target.intent === 'planMove';
  const label = t(isPlanningMove ? 'portForms.patch.newFarEnd' : 'common.fields.farEnd');

  function clearFarEnd(clearedKind: FarEndKind): void {
    form.setValue(clearedKind, '', { shouldDirty: true });
    form.clearErrors('toPortId');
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
        {!!fieldState.error?.message && (
          <Banner tone="error" title={fieldState.error.message}>
            {fieldState.error.type === 'farEndConflict' && (
              <Row isWrapping gap={0} style={{ columnGap: 12, marginLeft: -4 }}>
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
            autoFocus={!form.getValues('externalLabel')}
            onChange={() => form.clearErrors('toPortId')}
          />
        )}
        {isPlanningMove && isPortPatched && (
          <Banner tone="warning" title={t('portForms.patch.displacesCable', { portName })} />
        )}
      </Column>
    </Field>
  );
}
