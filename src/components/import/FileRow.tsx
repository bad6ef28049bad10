import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../i18n/formatters';
import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

const BYTES_PER_KILOBYTE = 1024;

interface FileRowProps {
  readonly name: string;
  readonly rowCount?: number;
  readonly byteCount?: number;
  readonly note?: string;
  /** A text button. */
  readonly children: ReactNode;
}

function formatFileSize(t: TFunction, byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  return kilobytes < BYTES_PER_KILOBYTE
    ? t('csvImport.kilobytes', { value: kilobytes })
    : t('csvImport.megabytes', { value: kilobytes / BYTES_PER_KILOBYTE });
}

/** An imported or exported file, as a row of a `RowGroup`. */
export function FileRow({ name, rowCount, byteCount, note, children }: FileRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile icon={FileSpreadsheet} />}
      title={name}
      subtitle={joinDetails(
        !!rowCount && t('csvImport.rowCount', { count: rowCount }),
        byteCount !== undefined && formatFileSize(t, byteCount),
        note,
      )}
      trailing={children}
    />
  );
}
