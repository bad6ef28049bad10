import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IMPORT_MODES, type ImportMode } from '../../store/csv/planImport';
import { runTaskInSlices } from '../../store/model/task';
import {
  type ImportContents,
  readTextContents,
} from '../../store/patchSchedule/readImportContents';
import { useServices } from '../../store/services/useServices';
import { Screen } from '../navigation/Screen';
import { OperationProgress } from '../progress/OperationProgress';
import { useCancellableOperation } from '../progress/useCancellableOperation';
import { useExclusiveCall } from '../progress/useExclusiveCall';
import { PasteStep } from '../schedule/PasteStep';
import { ScheduleImport } from '../schedule/ScheduleImport';
import { Caption } from '../ui/AppText';
import { Button, ButtonRow, TextButton } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ScrollContent } from '../ui/ScreenContent';
import { SegmentedControl } from '../ui/SegmentedControl';
import { showToast } from '../ui/Toast';
import { FileRow } from './FileRow';
import { ImportPreview } from './ImportPreview';
import { readPickedFile } from './readPickedFile';

interface LoadedFile {
  readonly name: string;
  /** Absent for pasted cells. */
  readonly byteCount?: number;
  readonly contents: ImportContents;
}

function FileImport({
  name,
  byteCount,
  contents,
  onChangeFile,
}: LoadedFile & { readonly onChangeFile: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const [mode, setMode] = useState<ImportMode>('merge');
  const fileRow = (
    <FileRow
      name={name}
      rowCount={'rows' in contents ? contents.rows.length : 0}
      byteCount={byteCount}
    >
      <TextButton
        label={t('csvImport.change')}
        accessibilityLabel={byteCount === undefined ? undefined : t('csvImport.changeFile')}
        onPress={onChangeFile}
      />
    </FileRow>
  );
  if (!('rows' in contents)) {
    return (
      <ScheduleImport subject={name} contents={contents}>
        {fileRow}
      </ScheduleImport>
    );
  }
  return (
    <ImportPreview source={contents} mode={mode} subject={name}>
      <RowGroup>{fileRow}</RowGroup>
      {contents.rows.length > 0 && (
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
  const [pastedText, setPastedText] = useState<string>();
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
      const contents = await readPickedFile(file, options);
      setLoadedFile({ name: file.name, byteCount: file.size, contents });
    });
  }
  const chooseFile = (): Promise<void> => callExclusively(pickAndReadFile);

  async function readPastedText(): Promise<void> {
    await runOperation(t('csvImport.reading'), async (options) => {
      const contents = await runTaskInSlices(readTextContents(pastedText ?? ''), options);
      setLoadedFile({ name: t('schedule.paste.subject'), contents });
    });
  }

  if (loadedFile) {
    const onChangeFile = pastedText === undefined ? chooseFile : () => setLoadedFile(undefined);
    return <FileImport {...loadedFile} onChangeFile={onChangeFile} />;
  }
  if (pastedText !== undefined) {
    return (
      <PasteStep
        text={pastedText}
        operation={operation}
        onChangeText={setPastedText}
        onContinue={readPastedText}
        onBack={() => setPastedText(undefined)}
      />
    );
  }
  return (
    <Screen
      title={t('common.importCsv')}
      bottomBar={
        <>
          {operation && <OperationProgress operation={operation} />}
          <ButtonRow>
            <Button
              variant="secondary"
              icon={ClipboardPaste}
              label={t('schedule.paste.title')}
              disabled={!!operation}
              onPress={() => setPastedText('')}
            />
            <Button
              icon={FolderOpen}
              label={t('csvImport.chooseFile')}
              disabled={!!operation}
              onPress={chooseFile}
            />
          </ButtonRow>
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
