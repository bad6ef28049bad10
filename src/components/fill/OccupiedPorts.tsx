import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FillPreviewRow } from '../../store/commands/fill/previewFill';
import { groupIntoRuns } from '../../store/commands/fill/suggestRanges';
import { formatList } from '../i18n/formatters';
import { Banner } from '../ui/Banner';
import { RowGroup } from '../ui/Card';
import { ChoiceRow } from '../ui/ChoiceRows';
import { Column } from '../ui/Stacks';
import type { FillFieldProps } from './fillFieldProps';

/** Lists the ports that are occupied at either end, and offers to overwrite them. */
export function OccupiedPorts({
  form,
  values: { mode, status, shouldOverwrite },
  rows,
}: FillFieldProps & { readonly rows: readonly FillPreviewRow[] }): ReactElement | null {
  const { t } = useTranslation();
  const portNumbers = rows.filter((row) => row.occupants.length > 0).map((row) => row.portNumber);
  if (mode === 'clear' || portNumbers.length === 0) return null;
  const runs = groupIntoRuns(portNumbers).map(({ firstPort, lastPort }) =>
    firstPort === lastPort ? firstPort : `${firstPort}–${lastPort}`,
  );
  const isPlanned = mode === 'patchCables' && status === 'planned';
  return (
    <Column gap={8}>
      <Banner
        tone="warning"
        icon={TriangleAlert}
        title={t(shouldOverwrite ? 'fill.occupied.overwritten' : 'fill.occupied.skipped', {
          count: portNumbers.length,
        })}
        message={t('fill.occupied.ports', {
          count: portNumbers.length,
          ports: formatList(t, runs),
        })}
      />
      <RowGroup>
        <ChoiceRow
          role="checkbox"
          title={t('fill.occupied.overwrite')}
          subtitle={isPlanned ? t('fill.occupied.plannedHint') : undefined}
          isChecked={shouldOverwrite}
          onPress={() => form.setValue('shouldOverwrite', !shouldOverwrite)}
        />
      </RowGroup>
    </Column>
  );
}
