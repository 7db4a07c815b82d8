import { SafeAreaView } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../context/ThemeContext.js';
import { ErrorState } from '../common/QueryBoundary.js';

/** A whole-screen error that needs neither the database nor a navigator. */
export function FailureScreen(props) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ErrorState {...props} />
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
