import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ReadOnlyContent } from '../ui/ScreenContent';
import { Screen } from './Screen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('common.notFound.title')}
      bottomBar={
        <Button label={t('common.notFound.action')} onPress={() => router.dismissTo('/')} />
      }
    >
      <ReadOnlyContent>
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('common.notFound.heading')}
          message={t('common.notFound.message')}
        />
      </ReadOnlyContent>
    </Screen>
  );
}
