import type { TFunction } from 'i18next';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { UnusedCells } from '../../store/csv/planning/groupRows';
import { formatList } from '../i18n/formatters';
import { Banner } from '../ui/Banner';
import { abbreviateValue } from './formatLineError';

const MAX_LISTED_COLUMN_COUNT = 50;

interface ImportNoticesProps {
  readonly unknownColumns?: readonly string[];
  readonly unusedCells: readonly UnusedCells[];
}

function formatColumnNames(t: TFunction, columns: readonly string[]): string {
  const names = columns.slice(0, MAX_LISTED_COLUMN_COUNT).map(abbreviateValue);
  return formatList(t, names.length < columns.length ? [...names, '…'] : names);
}

/** Names the parts of a file that are not errors but are not imported. */
export function ImportNotices({
  unknownColumns = [],
  unusedCells,
}: ImportNoticesProps): ReactElement {
  const { t } = useTranslation();
  const unusedCellLines = unusedCells.map(({ cellCount, ...parameters }) =>
    t('csvImport.unusedCellsLine', { ...parameters, count: cellCount }),
  );
  return (
    <>
      {unknownColumns.length > 0 && (
        <Banner
          tone="warning"
          icon={Info}
          title={t('csvImport.unknownColumns')}
          message={formatColumnNames(t, unknownColumns)}
        />
      )}
      {unusedCells.length > 0 && (
        <Banner
          tone="warning"
          icon={Info}
          title={t('csvImport.unusedCells')}
          message={unusedCellLines.join('\n')}
        />
      )}
    </>
  );
}
