import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_FILE_MEGABYTES } from '../../store/csv/decodeFile';
import { FileRow } from '../import/FileRow';
import { SectionHeading } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { TextButton } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { ScrollContent } from '../ui/ScreenContent';
import type { NamedFile, PreparedExport } from './useCsvExport';

interface ExportedFilesProps {
  readonly preparedExport: PreparedExport;
  readonly isBusy: boolean;
  readonly onShare: (file: NamedFile) => unknown;
}

/** Lists the files of an export. Parts come first, since import refuses the complete file. */
export function ExportedFiles({
  preparedExport,
  isBusy,
  onShare,
}: ExportedFilesProps): ReactElement {
  const { t } = useTranslation();
  const { completeFile, parts, omittedCableCount, sharedFiles } = preparedExport;
  const renderFile = (file: NamedFile): ReactElement => (
    <FileRow
      key={file.name}
      {...file}
      note={sharedFiles.includes(file) ? t('csvExport.exported') : undefined}
    >
      <TextButton
        label={t('csvExport.share')}
        accessibilityLabel={t('csvExport.shareFile', { name: file.name })}
        disabled={isBusy}
        onPress={() => onShare(file)}
      />
    </FileRow>
  );
  return (
    <ScrollContent>
      {parts.length > 0 ? (
        <>
          <Banner
            tone="accent"
            icon={Info}
            title={t('csvExport.parts.title', { partCount: parts.length })}
            message={t('csvExport.parts.message', { maxMegabytes: MAX_FILE_MEGABYTES })}
          />
          <RowGroup>{parts.map(renderFile)}</RowGroup>
          <SectionHeading>{t('csvExport.parts.completeFile')}</SectionHeading>
        </>
      ) : (
        <Banner
          tone="accent"
          icon={CircleCheck}
          title={t('csvExport.created')}
          message={t('csvExport.createdHint')}
        />
      )}
      <RowGroup>{renderFile(completeFile)}</RowGroup>
      {omittedCableCount > 0 && (
        <Banner
          tone="warning"
          icon={Info}
          title={t('csvExport.omittedCables', { count: omittedCableCount })}
        />
      )}
    </ScrollContent>
  );
}
