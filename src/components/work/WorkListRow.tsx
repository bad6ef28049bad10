import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listWorkItems } from '../../store/queries/work/workItems';
import { openScreen } from '../navigation/navigate';
import { useFocusedQuery } from '../navigation/useFocusedQuery';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

export function WorkListRow(): ReactElement {
  const { t } = useTranslation();
  const itemCount = useFocusedQuery(listWorkItems).length;
  return (
    <ListRow
      hasChevron
      title={t('common.workList')}
      titleFont="regular"
      leading={<Icon icon={ListChecks} color="accent" />}
      trailing={itemCount > 0 && <Badge label={t('work.itemCount', { count: itemCount })} />}
      onPress={() => openScreen('/work')}
    />
  );
}
