import { useState, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { selectLanguage } from '../core/i18n/language';
import type { Platform } from '../platform/platform';
import { colors } from '../theme/tokens';
import { AppStateProvider } from './app-state-provider';
import { FailureScreen } from './failure-screen';
import { createI18n } from './i18n';
import { RootNavigator } from './navigation/root-navigator';

interface AppProvidersProps {
  readonly platform: Platform;
  readonly children: ReactNode;
}

export function AppProviders({ platform, children }: AppProvidersProps): ReactElement {
  const [i18n] = useState(() => createI18n(selectLanguage(platform.getLanguageCodes())));
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="dark-content" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ErrorBoundary FallbackComponent={FailureScreen}>
              <AppStateProvider platform={platform}>{children}</AppStateProvider>
            </ErrorBoundary>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function App({ platform }: { readonly platform: Platform }): ReactElement {
  return (
    <AppProviders platform={platform}>
      <RootNavigator />
    </AppProviders>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
