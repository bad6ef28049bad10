import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../navigation/navigate';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { useAuditFindings } from './useAuditFindings';

export function AuditRow(): ReactElement {
  const { t } = useTranslation();
  const count = useAuditFindings()?.length;
  return (
    <ListRow
      hasChevron
      title={t('common.checkRecords')}
      titleFont="regular"
      leading={
        <Icon icon={count ? TriangleAlert : ClipboardCheck} color={count ? 'warning' : 'accent'} />
      }
      trailing={
        count !== undefined && (
          <Badge
            tone={count ? 'warning' : 'neutral'}
            label={count ? t('audit.toReview', { count }) : t('audit.noProblems')}
          />
        )
      }
      onPress={() => openScreen('/audit')}
    />
  );
}
