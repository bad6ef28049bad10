import type { TFunction } from 'i18next';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FillInput } from '../../store/commands/fill/fillInput';
import type { FillPreview, FillPreviewRow } from '../../store/commands/fill/previewFill';
import type { LengthUnit } from '../../store/model/settings';
import type { PanelType } from '../../store/model/records';
import { useInventoryState } from '../../store/state/hooks';
import { joinDetails } from '../i18n/formatters';
import { Caption } from '../ui/AppText';
import { TextButton } from '../ui/Button';
import { Card, RowGroup } from '../ui/Card';
import { Field } from '../ui/Field';
import { formatCableSpecification } from '../work/workText';
import { PreviewRow } from './PreviewRow';

/** Enough to show how a double outlet or a crossed pair continues. */
const LEADING_ROW_COUNT = 3;

/** Patch cables start with the details used last, whose fields may be scrolled out of view. */
function formatPatchDetails(t: TFunction, input: FillInput, unit: LengthUnit): string | undefined {
  if (input.mode !== 'patchCables') return undefined;
  // Text that is not a length parses as NaN.
  return formatCableSpecification(t, { ...input, lengthM: input.lengthM || undefined }, unit);
}

interface FillPreviewListProps {
  readonly input: FillInput;
  readonly preview: FillPreview;
  readonly panelType: PanelType;
}

export const FillPreviewList = memo(function FillPreviewList({
  input,
  preview,
  panelType,
}: FillPreviewListProps): ReactElement {
  const { t } = useTranslation();
  const unit = useInventoryState(({ settings }) => settings.lengthUnit);
  const [isExpanded, setIsExpanded] = useState(false);
  if (preview.status === 'invalid') {
    return (
      <Field label={t('fill.preview.title')}>
        <Card>
          <Caption>{t('fill.preview.incomplete')}</Caption>
        </Card>
      </Field>
    );
  }
  const { rows } = preview;
  const isCollapsed = !isExpanded && rows.length > LEADING_ROW_COUNT + 2;
  const changedRows = rows.filter(({ result }) => result);
  // Skipped ports are named above the preview, and must not hide what the fill writes.
  const listedRows = isCollapsed && changedRows.length > 0 ? changedRows : rows;
  const leadingRows = listedRows.slice(0, -1).slice(0, isCollapsed ? LEADING_ROW_COUNT : undefined);
  const renderRow = (row: FillPreviewRow): ReactElement => (
    <PreviewRow key={row.portId} row={row} mode={input.mode} panelType={panelType} />
  );
  return (
    <Field label={joinDetails(t('fill.preview.title'), formatPatchDetails(t, input, unit))}>
      <RowGroup>
        {leadingRows.map(renderRow)}
        {isCollapsed && (
          <TextButton
            size="small"
            label={t('fill.preview.showAll', { portCount: rows.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {listedRows.slice(-1).map(renderRow)}
      </RowGroup>
    </Field>
  );
});
