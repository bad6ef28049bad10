import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../navigation/navigate';
import { RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

/** Looks like a search field, and opens the Search screen with its own field focused. */
export function SearchLauncher(): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        aria-label={t('common.search')}
        title={t('common.searchPlaceholder')}
        titleFont="regular"
        titleColor="secondaryText"
        leading={<Icon icon={Search} />}
        onPress={() => openScreen('/search')}
      />
    </RowGroup>
  );
}
