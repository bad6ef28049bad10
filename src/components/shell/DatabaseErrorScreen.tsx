import Database from 'lucide-react-native/icons/database';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StorageError } from '../../store/database/StorageError';
import { Button } from '../ui/Button';
import { ScreenFrame } from '../ui/ScreenFrame';
import { BrandHeader } from './BrandHeader';
import { ErrorContent } from './ErrorContent';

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
      <ErrorContent
        icon={Database}
        title={t('common.databaseError.title')}
        message={t(`common.databaseError.${reason}`)}
        details={error.message}
      />
    </ScreenFrame>
  );
}
