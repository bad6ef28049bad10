import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useInventoryState } from '../../store/state/hooks';
import { useThemeColors } from '../ui/theme';
import { Screen } from './Screen';

/** Renders `children` once all records are loaded. */
export function LoadGate({ children }: { readonly children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const isLoaded = useInventoryState((state) => state.isLoaded);
  if (isLoaded) return children;
  return (
    <Screen title={t('common.loading')}>
      <ActivityIndicator
        size="large"
        aria-label={t('common.loading')}
        color={colors.accent}
        style={StyleSheet.absoluteFill}
      />
    </Screen>
  );
}
