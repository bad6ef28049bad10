import Database from 'lucide-react-native/icons/database';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StorageError } from '../../store/database/StorageError';
import { Caption } from '../ui/AppText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ScrollContent } from '../ui/ScreenContent';
import { ScreenFrame } from '../ui/ScreenFrame';
import { BrandHeader } from './BrandHeader';

interface DatabaseErrorScreenProps {
  readonly error: Error;
  readonly onRetry: () => void;
}

export function DatabaseErrorScreen({ error, onRetry }: DatabaseErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  const code = error instanceof StorageError ? error.code : undefined;
  const reason = code === 'newerDatabase' || code === 'migrationFailed' ? code : 'openFailed';
  return (
    <ScreenFrame
      header={<BrandHeader title={t('common.appName')} />}
      bottomBar={<Button label={t('common.tryAgain')} onPress={onRetry} />}
    >
      <ScrollContent>
        <EmptyState
          icon={Database}
          tone="error"
          title={t('common.databaseError.title')}
          message={t(`common.databaseError.${reason}`)}
        >
          <Caption selectable font="mono">
            {error.message}
          </Caption>
        </EmptyState>
      </ScrollContent>
    </ScreenFrame>
  );
}
