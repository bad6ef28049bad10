import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ImportSource } from '../../store/csv/importSource';
import type { ImportMode } from '../../store/csv/planImport';
import type { Inventory } from '../../store/model/inventory';
import { useInventoryState, useInventoryStore } from '../../store/state/hooks';
import { Screen } from '../navigation/Screen';
import { useCancellableOperation } from '../progress/useCancellableOperation';
import { Caption } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Column } from '../ui/Stacks';
import { commitImport, confirmReplacement } from './commitImport';
import { CountGrid } from './CountGrid';
import { ImportNotices } from './ImportNotices';
import { type ImportResult, ImportSummary } from './ImportSummary';
import { MergeChoiceFields, type MergeChoices } from './MergeChoiceFields';
import { PlanningBar } from './PlanningBar';
import { PreviewList, type PreviewSection } from './PreviewList';
import { useImportPlan } from './useImportPlan';

interface ImportPreviewProps {
  /** It is planned again when its identity changes. */
  readonly source: ImportSource;
  readonly mode: ImportMode;
  /** The name of the file, for the summary and the history. */
  readonly subject: string;
  /** Lists to show before those of the plan. */
  readonly sections?: readonly PreviewSection[];
  /** Disables Import while one of `children` awaits a choice. */
  readonly isBlocked?: boolean;
  /** The controls above the preview, such as the file and the mode. */
  readonly children: ReactNode;
}

function PendingImport({
  source,
  mode,
  subject,
  sections,
  isBlocked = false,
  children,
  onImported,
}: ImportPreviewProps & { readonly onImported: (result: ImportResult) => void }): ReactElement {
  const { t } = useTranslation();
  const store = useInventoryStore();
  const [choices, setChoices] = useState<MergeChoices>({ removesMissingCables: false });
  const { importPlan, isCurrent, ...planning } = useImportPlan(source, {
    mode,
    keepsNewerRecords: choices.newerRecordChoice === 'keepNewer',
    removesMissingCables: choices.removesMissingCables,
  });
  const commit = useCancellableOperation({ continuesAfterUnmount: true });
  const operation = commit.operation ?? planning.operation;
  const awaitsChoice = !!importPlan?.newerRecordCount && !choices.newerRecordChoice;
  // On a small screen, the errors and the choice may be scrolled out of view.
  const blockingReason = importPlan?.errors.length
    ? source.rows.length > 0 && t('csvImport.blockedByErrors')
    : awaitsChoice && t('csvImport.blockedByChoice');

  async function startImport(): Promise<void> {
    if (!importPlan?.plan) return;
    const { plan, fileCounts, outcomeCounts, changes } = importPlan;
    if (mode === 'replace' && !(await confirmReplacement(store.inventory))) return;
    await commit.runOperation(t('csvImport.importing'), async (options) => {
      if (!(await commitImport(store, plan, { mode, subject }, options))) return;
      const removedCableCount = changes.filter(({ kind }) => kind === 'removed').length;
      onImported({ fileCounts, outcomeCounts, removedCableCount });
    });
  }

  const bottomBar = (
    <PlanningBar planning={{ ...planning, operation }}>
      {!operation && blockingReason && <Caption>{blockingReason}</Caption>}
      <Button
        label={t('csvImport.import')}
        disabled={!!operation || !isCurrent || !importPlan?.plan || awaitsChoice || isBlocked}
        onPress={startImport}
      />
    </PlanningBar>
  );
  const header = (
    <>
      {children}
      {importPlan && source.rows.length > 0 && (
        <>
          <CountGrid
            fileCounts={importPlan.fileCounts}
            outcomeCounts={
              importPlan.plan && mode === 'merge' ? importPlan.outcomeCounts : undefined
            }
          />
          <MergeChoiceFields importPlan={importPlan} choices={choices} onChange={setChoices} />
          <ImportNotices
            unknownColumns={source.unknownColumns}
            unusedCells={importPlan.unusedCells}
          />
        </>
      )}
    </>
  );
  return (
    <Screen title={t('common.importCsv')} bottomBar={bottomBar}>
      {/* The file and the choices cannot change while they are being written. */}
      <Column isFlexible style={commit.operation && styles.locked}>
        <PreviewList importPlan={importPlan} sections={sections} header={header} />
      </Column>
    </Screen>
  );
}

/** The whole screen from rows to summary: plan, errors, changes, choices, progress and commit. */
export function ImportPreview(props: ImportPreviewProps): ReactElement {
  const store = useInventoryStore();
  const inventory = useInventoryState((state) => state.inventory);
  const [completion, setCompletion] = useState<{ result: ImportResult; inventory: Inventory }>();
  // After Undo in the toast, the summary is no longer true and the preview returns.
  return completion?.inventory === inventory ? (
    <ImportSummary subject={props.subject} result={completion.result} />
  ) : (
    <PendingImport
      {...props}
      onImported={(result) => setCompletion({ result, inventory: store.inventory })}
    />
  );
}

const styles = StyleSheet.create({ locked: { pointerEvents: 'box-only' } });
