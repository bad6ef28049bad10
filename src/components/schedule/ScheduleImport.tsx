import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { runTaskInSlices } from '../../store/model/task';
import {
  createScheduleDraft,
  type ScheduleDraft,
  suggestPanelName,
} from '../../store/patchSchedule/mapping/createScheduleDraft';
import { rememberMapping } from '../../store/patchSchedule/mapping/rememberedMappings';
import type { ScheduleTarget } from '../../store/patchSchedule/mapping/scheduleFields';
import type { SchedulePlan } from '../../store/patchSchedule/planSchedule';
import type { WorkbookResult } from '../../store/patchSchedule/workbook/readWorkbook';
import { suggestSheetIndex } from '../../store/patchSchedule/workbook/suggestSheetIndex';
import { useInventoryStore } from '../../store/state/hooks';
import { reportWriteFailure } from '../changes/changeFeedback';
import { joinDetails } from '../i18n/formatters';
import { Screen } from '../navigation/Screen';
import { useCancellableOperation } from '../progress/useCancellableOperation';
import { Caption } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { RowGroup } from '../ui/Card';
import { ScrollContent } from '../ui/ScreenContent';
import { formatRejection } from './formatRejection';
import { MappingStep } from './MappingStep';
import { ReviewStep } from './ReviewStep';
import { HeaderRow, SheetRow } from './SourceRows';

interface ScheduleImportProps {
  /** The name of the file, for the summary and the history. */
  readonly subject: string;
  readonly contents: WorkbookResult;
  /** The file, as a row of a `RowGroup`. */
  readonly children: ReactNode;
}

/** The steps from a schedule's cells to its import: sheet, header row, columns, then the preview. */
export function ScheduleImport({ subject, contents, children }: ScheduleImportProps): ReactElement {
  const { t } = useTranslation();
  const store = useInventoryStore();
  const sheets = 'sheets' in contents ? contents.sheets : [];
  const [{ sheetIndex, headerIndex }, setSelection] = useState<{
    sheetIndex: number;
    headerIndex?: number;
  }>(() => ({
    sheetIndex: suggestSheetIndex(sheets),
  }));
  const sheet = sheets[sheetIndex];
  const sheetName = sheets.length > 1 ? sheet?.name : undefined;
  const [draft, setDraft] = useState<ScheduleDraft>();
  // The names that the user entered outlast a change of the sheet or the header row.
  const enteredNamesRef = useRef<ScheduleTarget>({});
  const [reviewedPlan, setReviewedPlan] = useState<SchedulePlan>();
  const { operation, runOperation, cancelOperation } = useCancellableOperation();

  useEffect(() => {
    if (!sheet) return;
    const task = createScheduleDraft(
      sheet,
      store.state.getState().settings.scheduleMappings,
      headerIndex,
    );
    void runOperation(t('csvImport.reading'), async (options) => {
      const sheetDraft = await runTaskInSlices(task, options);
      const { target } = sheetName ? suggestPanelName(sheetDraft, sheetName) : sheetDraft;
      setDraft({ ...sheetDraft, target: { ...target, ...enteredNamesRef.current } });
    });
    return cancelOperation;
  }, [t, store, sheet, sheetName, headerIndex, runOperation, cancelOperation]);

  if (!sheet || !draft || operation) {
    return (
      <Screen title={t('common.importCsv')}>
        <ScrollContent>
          <RowGroup>{children}</RowGroup>
          {'error' in contents && (
            <Banner tone="error" title={formatRejection(t, contents.error)} />
          )}
          {operation && <Caption>{operation.label}</Caption>}
        </ScrollContent>
      </Screen>
    );
  }
  if (reviewedPlan) {
    return (
      <ReviewStep
        subject={joinDetails(subject, sheetName)}
        plan={reviewedPlan}
        onBack={() => setReviewedPlan(undefined)}
      />
    );
  }

  const changeTarget = (names: ScheduleTarget): void => {
    enteredNamesRef.current = { ...enteredNamesRef.current, ...names };
    setDraft({ ...draft, target: { ...draft.target, ...names } });
  };
  const startReview = (plan: SchedulePlan): void => {
    const remembered = store.state.getState().settings.scheduleMappings ?? [];
    const scheduleMappings = rememberMapping(remembered, draft.table, draft.mapping);
    void reportWriteFailure(store.updateSettings({ scheduleMappings }));
    setReviewedPlan(plan);
  };
  return (
    <MappingStep
      draft={draft}
      onChange={setDraft}
      onChangeTarget={changeTarget}
      onContinue={startReview}
    >
      <RowGroup>
        {children}
        {sheets.length > 1 && (
          <SheetRow
            sheets={sheets}
            index={sheetIndex}
            onChange={(index) => setSelection({ sheetIndex: index })}
          />
        )}
        <HeaderRow
          sheet={sheet}
          index={draft.headerIndex}
          onChange={(index) => setSelection({ sheetIndex, headerIndex: index })}
        />
      </RowGroup>
    </MappingStep>
  );
}
