import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useInventoryState } from '../../store/state/hooks';
import { openScreen } from '../navigation/navigate';
import { Caption } from '../ui/AppText';
import { TextButton } from '../ui/Button';
import { Column, Row } from '../ui/Stacks';

/** The app cannot know that an exported file was kept, so this never says "backed up". */
export function ExportStatus(): ReactElement {
  const { t } = useTranslation();
  const { unexportedChangeCount: count, lastExportAt } = useInventoryState(
    (state) => state.history,
  );
  return (
    <Row>
      <Column isFlexible>
        <Caption>
          {t(
            lastExportAt === undefined ? 'sites.changesNeverExported' : 'sites.changesSinceExport',
            { count },
          )}
        </Caption>
      </Column>
      <TextButton
        size="caption"
        label={t('common.exportCsv')}
        onPress={() => openScreen('/export')}
      />
    </Row>
  );
}
