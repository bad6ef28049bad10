import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportPlan } from '../../store/csv/planImport';
import { Screen } from '../navigation/Screen';
import { Caption } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ScrollContent } from '../ui/ScreenContent';
import { CountGrid } from './CountGrid';

/** It holds no plan, so that the plan's memory is released. */
export interface ImportResult extends Pick<ImportPlan, 'fileCounts' | 'outcomeCounts'> {
  readonly removedCableCount: number;
}

interface ImportSummaryProps {
  readonly subject: string;
  readonly result: ImportResult;
}

export function ImportSummary({ subject, result }: ImportSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { fileCounts, outcomeCounts, removedCableCount } = result;
  return (
    <Screen
      title={t('common.importCsv')}
      bottomBar={<Button label={t('csvImport.done')} onPress={() => router.dismissTo('/')} />}
    >
      <ScrollContent>
        <Banner
          tone="accent"
          icon={CircleCheck}
          title={t('csvImport.complete')}
          message={subject}
        />
        <CountGrid fileCounts={fileCounts} outcomeCounts={outcomeCounts} />
        {removedCableCount > 0 && (
          <Caption>{t('csvImport.removedCables', { count: removedCableCount })}</Caption>
        )}
      </ScrollContent>
    </Screen>
  );
}
