import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRecordPath } from '../../store/model/paths';
import { countReportRecords } from '../../store/queries/printScope';
import { useInventoryQuery } from '../../store/state/hooks';
import { formatRecordCounts } from '../i18n/formatters';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { Banner } from '../ui/Banner';
import { PrintScreen } from './PrintScreen';
import { renderRackReport } from './renderRackReport';

export function ReportPrintScreen({ recordId }: { readonly recordId: string }): ReactElement {
  const { t } = useTranslation();
  const recordPath = useInventoryQuery(formatRecordPath, recordId);
  const counts = useInventoryQuery(countReportRecords, recordId);
  if (!recordPath) return <NotFoundScreen />;
  return (
    <PrintScreen
      title={t('print.report.title')}
      subtitle={recordPath}
      emptyMessage={counts.racks === 0 && t('print.report.emptyMessage')}
      createTask={(inventory, options) => renderRackReport(inventory, recordId, options)}
    >
      <Banner
        tone="accent"
        icon={FileText}
        title={formatRecordCounts(t, counts)}
        message={t('print.report.description')}
      />
    </PrintScreen>
  );
}
