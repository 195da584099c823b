import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { Suspense, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AuthSwitch } from '@/app/providers/AuthSwitch';
import { ErrorScreen } from '@/components/app/ErrorScreen';
import { useAppFonts } from '@/components/ui/useAppFonts';
import type { ServiceContainer } from '@/src/services/serviceContainer';
import { themes } from '@/src/theme';

import '@/src/i18n';

void SplashScreen.preventAutoHideAsync();

export function App({ container }: { container: ServiceContainer }): ReactElement {
  const areFontsLoaded = useAppFonts();

  function handleError(error: unknown): void {
    container.device.crashReporter.reportError(error);
    SplashScreen.hide();
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="light" />
          <ErrorBoundary FallbackComponent={ErrorScreen} onError={handleError}>
            <Suspense>{areFontsLoaded && <AuthSwitch container={container} />}</Suspense>
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: themes.dark.colors.background },
});
