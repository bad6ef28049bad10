import EthernetPort from 'lucide-react-native/icons/ethernet-port';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import type { Inventory } from '../../../store/model/inventory';
import { getFullFarEndText, getPortPath } from '../../../store/model/paths';
import { FAR_END_FIELDS, type FarEndText, parsePortId } from '../../../store/model/records';
import { type Resolution, resolveTermination } from '../../../store/model/resolveTermination';
import { useInventoryQuery, useInventoryStore } from '../../../store/state/hooks';
import { PortPicker } from '../../picker/PortPicker';
import { AppText, Caption } from '../../ui/AppText';
import { Button, ButtonRow } from '../../ui/Button';
import { Column } from '../../ui/Stacks';
import { IdentifierRow } from './IdentifierRow';
import { ResolutionStatus } from './ResolutionStatus';
import type { TerminationFieldProps } from './terminationFormValues';

/** `texts` are the values of `FAR_END_FIELDS`, in that order. */
function resolveTexts(inventory: Inventory, portId: string, ...texts: string[]): Resolution {
  const [building, room, rack, panel, port] = texts.map((text) => text.trim());
  return resolveTermination(inventory, { portId, building, room, rack, panel, port });
}

export function FarEndTextFields({ form, target }: TerminationFieldProps): ReactElement {
  const { t } = useTranslation();
  const store = useInventoryStore();
  const [isPicking, setIsPicking] = useState(false);
  const texts = useWatch({ control: form.control, name: FAR_END_FIELDS });
  const resolution = useInventoryQuery(resolveTexts, target.path.port.id, ...texts);
  const hasText = texts.some((text) => text.trim() !== '');

  function setFarEndText(text: FarEndText): void {
    for (const field of FAR_END_FIELDS) {
      form.setValue(field, text[field] ?? '', { shouldDirty: true });
    }
    form.clearErrors(FAR_END_FIELDS);
    setIsPicking(false);
  }

  function pickPort(portId: string | undefined): void {
    const path = getPortPath(store.inventory, portId);
    if (path) setFarEndText(getFullFarEndText(path));
  }

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPicking(!isPicking);
  }

  const resolvedPanelId =
    resolution.status === 'resolved' && parsePortId(resolution.portId).panelId;
  return (
    <Column gap={12} style={styles.section}>
      <Column>
        <AppText role="heading" aria-level={2} font="semibold">
          {t('common.fields.farEnd')}
        </AppText>
        <Caption>{t('portForms.termination.farEndHint')}</Caption>
      </Column>
      <ButtonRow>
        <Button
          variant="secondary"
          icon={isPicking ? undefined : EthernetPort}
          label={t(isPicking ? 'common.cancel' : 'portForms.termination.pickPort')}
          onPress={togglePicker}
        />
        {hasText && (
          <Button
            variant="secondary"
            label={t('portForms.termination.clearFarEnd')}
            onPress={() => setFarEndText({})}
          />
        )}
      </ButtonRow>
      {isPicking && (
        <PortPicker
          isUsageHidden
          value={undefined}
          initialLocationId={resolvedPanelId || target.path.rack.id}
          onChange={pickPort}
        />
      )}
      <IdentifierRow form={form} names={['building']} />
      <IdentifierRow form={form} names={['room', 'rack']} />
      <IdentifierRow form={form} names={['panel', 'port']} />
      <Column gap={8} aria-live="polite">
        {hasText && <ResolutionStatus target={target} resolution={resolution} />}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: 8 } });
