import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  HEADER_SEARCH_ROW_COUNT,
  listFilledCells,
  NO_HEADER_INDEX,
} from '../../store/patchSchedule/mapping/headerRows';
import type { Sheet } from '../../store/patchSchedule/workbook/readWorkbook';
import { formatList, joinDetails } from '../i18n/formatters';
import { abbreviateValue } from '../import/formatLineError';
import { ListRow } from '../ui/ListRow';
import { selectOption } from '../ui/prompts';

interface IndexChoice {
  readonly index: number;
  readonly onChange: (index: number) => void;
}

interface IndexRowProps extends IndexChoice {
  readonly title: string;
  readonly labels: readonly string[];
  /** The index that the first label stands for. */
  readonly firstIndex?: number;
}

function IndexRow({ title, labels, firstIndex = 0, index, onChange }: IndexRowProps): ReactElement {
  async function selectIndex(): Promise<void> {
    const options = labels.map((label, offset) => ({ label, value: String(firstIndex + offset) }));
    const value = await selectOption(title, options, String(index));
    if (value !== undefined && Number(value) !== index) onChange(Number(value));
  }
  return (
    <ListRow title={title} subtitle={labels[index - firstIndex]} hasChevron onPress={selectIndex} />
  );
}

export function SheetRow({
  sheets,
  ...choice
}: IndexChoice & { readonly sheets: readonly Sheet[] }): ReactElement {
  const { t } = useTranslation();
  const labels = sheets.map(({ name, rows }) =>
    joinDetails(name, t('csvImport.rowCount', { count: rows.length })),
  );
  return <IndexRow {...choice} title={t('schedule.sheet')} labels={labels} />;
}

export function HeaderRow({
  sheet,
  ...choice
}: IndexChoice & { readonly sheet: Sheet }): ReactElement {
  const { t } = useTranslation();
  const rowLabels = sheet.rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row) =>
      joinDetails(
        t('csvImport.line', { line: row.line }),
        abbreviateValue(formatList(t, listFilledCells(row))),
      ),
    );
  return (
    <IndexRow
      {...choice}
      title={t('schedule.headerRow')}
      labels={[t('schedule.noHeaderRow'), ...rowLabels]}
      firstIndex={NO_HEADER_INDEX}
    />
  );
}
