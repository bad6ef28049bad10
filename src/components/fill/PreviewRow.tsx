import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FillMode } from '../../store/commands/fill/fillInput';
import type { Occupant } from '../../store/commands/fill/fillStep';
import type { FillPreviewRow } from '../../store/commands/fill/previewFill';
import type { PanelType } from '../../store/model/records';
import { joinDetails } from '../i18n/formatters';
import { usePortName } from '../portForms/usePortName';
import { AppText, Caption } from '../ui/AppText';
import { CARD_PADDING } from '../ui/Card';
import { Column, Row } from '../ui/Stacks';

interface PreviewRowProps {
  readonly row: FillPreviewRow;
  readonly mode: FillMode;
}

function OccupantLine({
  occupant,
  row,
  mode,
}: PreviewRowProps & { readonly occupant: Occupant }): ReactElement {
  const { t } = useTranslation();
  const portName = usePortName(occupant.portId);
  const { kind, text } = occupant;
  const record =
    kind === 'value'
      ? joinDetails(occupant.portId !== row.portId && portName, text)
      : joinDetails(
          `${portName} → ${text}`,
          kind === 'plannedCable' && t('common.patchStatuses.planned'),
        );
  if (!row.result || occupant.survivesOverwrite) {
    return <Caption>{t('fill.preview.keeps', { record })}</Caption>;
  }
  return (
    <Caption font="medium" color="warning">
      {t(mode === 'clear' ? 'fill.preview.deletes' : 'fill.preview.replaces', { record })}
    </Caption>
  );
}

export function PreviewRow({
  row,
  mode,
  panelType,
}: PreviewRowProps & { readonly panelType: PanelType }): ReactElement {
  const { t } = useTranslation();
  const { result, occupants } = row;
  const unchangedText = t(occupants.length > 0 ? 'fill.preview.skipped' : 'fill.preview.unchanged');
  const details = joinDetails(
    result?.cableId !== result?.value && result?.cableId,
    result?.strandPair && t(`trace.strandPair.${panelType}`, { value: result.strandPair }),
  );
  return (
    <Row accessible gap={12} style={styles.row}>
      <AppText size="small" font="medium" color="secondaryText" style={styles.port}>
        {t('common.portNumber', { number: row.portNumber })}
      </AppText>
      <Column isFlexible>
        {result?.value ? (
          <AppText size="small" font="mono">
            {result.value}
          </AppText>
        ) : (
          <AppText size="small" font="medium" color={result ? 'text' : 'secondaryText'}>
            {result ? t('fill.preview.cleared') : unchangedText}
          </AppText>
        )}
        {!!details && <Caption>{details}</Caption>}
        {occupants.map((occupant, index) => (
          <OccupantLine key={index} occupant={occupant} row={row} mode={mode} />
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingHorizontal: CARD_PADDING, paddingVertical: 8 },
  port: { minWidth: 64 },
});
