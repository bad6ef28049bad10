import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '../store/services/Services';
import { ServicesContext } from '../store/services/useServices';
import { openStore } from '../store/state/connectionState';
import { LanguageProvider } from './i18n/LanguageProvider';
import { ErrorBoundary } from './shell/ErrorBoundary';
import { StoreProvider } from './shell/StoreProvider';
import { DialogHost } from './ui/Dialog';
import { ThemeNameContext } from './ui/theme';
import { ToastHost } from './ui/Toast';

// Each render of ExpoRoot remounts every screen. React does not render a constant element again.
const routerElement = <ExpoRoot context={require.context('../app')} />;

// StoreProvider hides the splash screen once it has something to show.
void preventAutoHideAsync();

export function AppRoot({ services }: { readonly services: Services }): ReactElement {
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  // The database opens while LanguageProvider loads the fonts.
  useEffect(() => void openStore(services), [services]);
  return (
    <ServicesContext value={services}>
      <ThemeNameContext value={themeName}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <LanguageProvider>
                <StoreProvider>
                  <ErrorBoundary>
                    {routerElement}
                    <DialogHost />
                  </ErrorBoundary>
                </StoreProvider>
                <ToastHost />
              </LanguageProvider>
              <StatusBar style="auto" />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ThemeNameContext>
    </ServicesContext>
  );
}
