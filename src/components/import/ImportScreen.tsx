import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportSource } from '../../store/csv/importSource';
import { IMPORT_MODES, type ImportMode } from '../../store/csv/planImport';
import type { PickedFile } from '../../store/services/Services';
import { useServices } from '../../store/services/useServices';
import { Screen } from '../navigation/Screen';
import { OperationProgress } from '../progress/OperationProgress';
import { useCancellableOperation } from '../progress/useCancellableOperation';
import { useExclusiveCall } from '../progress/useExclusiveCall';
import { Caption } from '../ui/AppText';
import { Button, TextButton } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ScrollContent } from '../ui/ScreenContent';
import { SegmentedControl } from '../ui/SegmentedControl';
import { showToast } from '../ui/Toast';
import { FileRow } from './FileRow';
import { ImportPreview } from './ImportPreview';
import { readPickedFile } from './readPickedFile';

interface LoadedFile {
  readonly file: PickedFile;
  readonly source: ImportSource;
}

function FileImport({
  file,
  source,
  onChangeFile,
}: LoadedFile & { readonly onChangeFile: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const [mode, setMode] = useState<ImportMode>('merge');
  return (
    <ImportPreview source={source} mode={mode} subject={file.name}>
      <RowGroup>
        <FileRow name={file.name} rowCount={source.rows.length} byteCount={file.size}>
          <TextButton
            label={t('csvImport.change')}
            accessibilityLabel={t('csvImport.changeFile')}
            onPress={onChangeFile}
          />
        </FileRow>
      </RowGroup>
      {source.rows.length > 0 && (
        <>
          <SegmentedControl
            label={t('csvImport.modes.label')}
            options={IMPORT_MODES.map((value) => ({ value, label: t(`csvImport.modes.${value}`) }))}
            value={mode}
            onChange={setMode}
          />
          <Caption>{t(`csvImport.modeHints.${mode}`)}</Caption>
        </>
      )}
    </ImportPreview>
  );
}

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const [loadedFile, setLoadedFile] = useState<LoadedFile>();
  const { operation, runOperation } = useCancellableOperation();
  const { callExclusively } = useExclusiveCall();

  async function pickAndReadFile(): Promise<void> {
    const file = await services.pickFile().catch((error: unknown) => {
      console.warn(error);
      showToast({ message: t('csvImport.errors.unreadableFile'), isError: true });
    });
    if (!file) return;
    setLoadedFile(undefined);
    await runOperation(t('csvImport.reading'), async (options) => {
      setLoadedFile({ file, source: await readPickedFile(file, options) });
    });
  }
  const chooseFile = (): Promise<void> => callExclusively(pickAndReadFile);

  if (loadedFile) return <FileImport {...loadedFile} onChangeFile={chooseFile} />;
  return (
    <Screen
      title={t('common.importCsv')}
      bottomBar={
        <>
          {operation && <OperationProgress operation={operation} />}
          <Button
            icon={FolderOpen}
            label={t('csvImport.chooseFile')}
            disabled={!!operation}
            onPress={chooseFile}
          />
        </>
      }
    >
      <ScrollContent>
        <EmptyState
          icon={FileSpreadsheet}
          title={t('csvImport.emptyTitle')}
          message={t('csvImport.emptyMessage')}
        />
      </ScrollContent>
    </Screen>
  );
}
