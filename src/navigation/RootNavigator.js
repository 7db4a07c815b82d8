import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { ErrorBoundary } from '../components/layout/ErrorBoundary.js';
import { OverlayHost } from '../components/overlays/OverlayHost.js';
import { PinnedCaseProvider } from '../context/CaseContext.js';
import { useAppStore, useSetting } from '../context/ServiceContext.js';
import { useTheme } from '../context/ThemeContext.js';
import { useUndoDismissal } from '../hooks/useUndoDismissal.js';
import { NotificationRouter } from './NotificationRouter.js';
import { PlanGate } from './PlanGate.js';
import { MAIN_ROUTES } from './routes/index.js';
import { getOnboardingRoutes } from './routes/onboarding.js';
import { TabNavigator } from './TabNavigator.js';

const Stack = createNativeStackNavigator();

function RouteLayout({ planFeature, children }) {
  useUndoDismissal();
  return (
    <ErrorBoundary>
      <PinnedCaseProvider>
        <PlanGate planFeature={planFeature} isScreen>
          {children}
        </PlanGate>
      </PinnedCaseProvider>
    </ErrorBoundary>
  );
}

function renderRoute({ name, getComponent, planFeature }) {
  const renderLayout = ({ children }) => (
    <RouteLayout planFeature={planFeature}>{children}</RouteLayout>
  );
  return <Stack.Screen key={name} name={name} getComponent={getComponent} layout={renderLayout} />;
}

function useNavigationTheme() {
  const { colors, colorScheme } = useTheme();
  return useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, colorScheme]);
}

export function RootNavigator() {
  const navigationRef = useNavigationContainerRef();
  const theme = useNavigationTheme();
  const isDisclaimerAccepted = useSetting('disclaimerAccepted');
  const hasCases = useAppStore((state) => state.cases.length > 0);
  const isSetUp = isDisclaimerAccepted && hasCases;
  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <OverlayHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {isSetUp && <Stack.Screen name="Tabs" component={TabNavigator} />}
          {(isSetUp ? MAIN_ROUTES : getOnboardingRoutes(isDisclaimerAccepted)).map(renderRoute)}
        </Stack.Navigator>
      </OverlayHost>
      {isSetUp && <NotificationRouter navigationRef={navigationRef} />}
    </NavigationContainer>
  );
}
