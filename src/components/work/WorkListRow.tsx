import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../navigation/navigate';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

export function WorkListRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      hasChevron
      title={t('common.workList')}
      titleFont="regular"
      leading={<Icon icon={ListChecks} color="accent" />}
      onPress={() => openScreen('/work')}
    />
  );
}
