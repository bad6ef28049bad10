import { type ReactElement, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { FILL_MODES } from '../../store/commands/fill/fillInput';
import { countChangedPorts } from '../../store/commands/fill/previewFill';
import { getPanelPath, type PanelPath, PATH_SEPARATOR } from '../../store/model/paths';
import { useInventorySnapshot } from '../../store/state/hooks';
import { FormScreen } from '../forms/FormScreen';
import { formatRackPath } from '../i18n/formatters';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { ChipGroup } from '../ui/Chip';
import { DetailFields } from './DetailFields';
import { FillPreviewList } from './FillPreviewList';
import type { FillValues } from './fillValues';
import { ModeFields } from './ModeFields';
import { OccupiedPorts } from './OccupiedPorts';
import { useFillForm } from './useFillForm';
import { useFillPreview } from './useFillPreview';

function FillPortsForm({ path }: { readonly path: PanelPath }): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const form = useFillForm(path);
  // Every field has a default, so no value is missing.
  const values = useWatch({ control: form.control }) as FillValues;
  const { input, preview, errors } = useFillPreview(form, values);
  const fieldProps = { form, values, errors };
  const count = countChangedPorts(preview);
  const action = values.mode === 'clear' ? 'clear' : 'fill';

  async function saveFill(): Promise<void> {
    await form.saveFill();
    // The far panel is not a text input, so its error moves no focus.
    if (form.getFieldState('farPanelId').invalid) scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <FormScreen
      form={form}
      scrollRef={scrollRef}
      title={t('panel.fillPorts')}
      subtitle={formatRackPath(path) + PATH_SEPARATOR + path.panel.name}
      saveLabel={
        count > 0
          ? t(`fill.actions.${action}`, { count })
          : t(action === 'clear' ? 'fill.modes.clear' : 'panel.fillPorts')
      }
      onSave={saveFill}
    >
      <ChipGroup
        label={t('fill.mode')}
        options={FILL_MODES.map((value) => ({ value, label: t(`fill.modes.${value}`) }))}
        value={values.mode}
        onChange={form.selectMode}
      />
      <ModeFields {...fieldProps} />
      {preview.status === 'valid' && <OccupiedPorts {...fieldProps} rows={preview.rows} />}
      <FillPreviewList input={input} preview={preview} panelType={path.panel.type} />
      <DetailFields {...fieldProps} />
    </FormScreen>
  );
}

/** Records or clears a range of ports on `panelId` as one undo step. */
export function FillScreen({ panelId }: { readonly panelId: string }): ReactElement {
  const path = useInventorySnapshot((inventory) => getPanelPath(inventory, panelId));
  return path?.panel.portCount ? <FillPortsForm path={path} /> : <NotFoundScreen />;
}
