import '../i18n';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { EngineHost } from '../platform/engine';
import { usePalette } from '../theme/usePalette';
import { CrashScreen } from './CrashScreen';
import { LanguageSwitch } from './LanguageSwitch';
import { Navigator } from './Navigator';
import { StartUp } from './StartUp';

export function App(): ReactElement {
  const { ground } = usePalette();
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: ground }]}>
      <LanguageSwitch />
      <EngineHost />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <StartUp>
            <Navigator />
          </StartUp>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
