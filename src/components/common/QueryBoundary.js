import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../content/errorMessages/index.js';
import { useTheme } from '../../context/ThemeContext.js';
import { SPACING } from '../../styles/tokens.js';
import { Button } from './Button.js';
import { EmptyPage } from './EmptyState.js';

export function LoadingState({ label = 'Loading' }) {
  const { colors } = useTheme();
  return (
    <View style={styles.loading}>
      <ActivityIndicator size="large" color={colors.brandText} aria-label={label} />
    </View>
  );
}

export function ErrorState({ title = "This didn't load", error, onRetry }) {
  return (
    <EmptyPage icon="alert-circle" tone="error" title={title} message={getErrorMessage(error)}>
      <Button label="Try again" icon="refresh" onPress={onRetry} />
    </EmptyPage>
  );
}

/** Shows a query's loading and error states, and calls `children(data)` once it has loaded. */
export function QueryBoundary({ query, children }) {
  if (query.isLoading) {
    return <LoadingState />;
  }
  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.retry} />;
  }
  return children(query.data);
}

const styles = StyleSheet.create({
  loading: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.section,
  },
});
