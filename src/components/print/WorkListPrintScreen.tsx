import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listWorkItems } from '../../store/queries/work/workItems';
import { useInventoryQuery } from '../../store/state/hooks';
import { Banner } from '../ui/Banner';
import { PrintScreen } from './PrintScreen';
import { renderWorkList } from './renderWorkList';

export function WorkListPrintScreen(): ReactElement {
  const { t } = useTranslation();
  const count = useInventoryQuery(listWorkItems).length;
  return (
    <PrintScreen
      title={t('work.print')}
      parentHref="/work"
      emptyMessage={count === 0 && t('work.emptyMessage')}
      createTask={renderWorkList}
    >
      <Banner
        tone="accent"
        icon={ListChecks}
        title={t('work.itemCount', { count })}
        message={t('print.work.description')}
      />
    </PrintScreen>
  );
}
