import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../navigation/navigate';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

export function AuditRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      hasChevron
      title={t('common.checkRecords')}
      titleFont="regular"
      leading={<Icon icon={TriangleAlert} color="warning" />}
      onPress={() => openScreen('/audit')}
    />
  );
}
