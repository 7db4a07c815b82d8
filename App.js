import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/layout/ErrorBoundary.js';
import { FailureScreen } from './src/components/layout/FailureScreen.js';
import { LockGate } from './src/components/lock/LockGate.js';
import { OverlayProvider } from './src/context/OverlayContext.js';
import { ServiceContext, useSetting } from './src/context/ServiceContext.js';
import { ThemeProvider } from './src/context/ThemeContext.js';
import { useDayRollover } from './src/hooks/useDayRollover.js';
import { useEntitlementRefresh } from './src/hooks/useEntitlementRefresh.js';
import { useStartup } from './src/hooks/useStartup.js';
import { RootNavigator } from './src/navigation/RootNavigator.js';
import { FONT_FILES } from './src/styles/fonts.js';

function RunningApp() {
  const themePreference = useSetting('themePreference');
  useDayRollover();
  useEntitlementRefresh();
  return (
    <ThemeProvider preference={themePreference}>
      <OverlayProvider>
        <LockGate>
          <ErrorBoundary>
            <RootNavigator />
          </ErrorBoundary>
        </LockGate>
      </OverlayProvider>
    </ThemeProvider>
  );
}

/** `adapters` is everything that touches the phone. See src/platform/createPhoneAdapters.js. */
export function App({ adapters }) {
  const { context, error, retry } = useStartup(adapters);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isReady = Boolean((areFontsLoaded || fontError) && (context || error));

  useEffect(() => {
    if (isReady) {
      adapters.splashScreen.hide();
    }
  }, [adapters, isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <SafeAreaProvider>
      {error ? (
        <ThemeProvider>
          <FailureScreen title="Your records didn't open" error={error} onRetry={retry} />
        </ThemeProvider>
      ) : (
        <ServiceContext value={context}>
          <RunningApp />
        </ServiceContext>
      )}
    </SafeAreaProvider>
  );
}
