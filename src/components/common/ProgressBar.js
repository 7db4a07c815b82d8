import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext.js';
import { RADII } from '../../styles/tokens.js';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }) {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 10,
    borderRadius: RADII.pill,
    overflow: 'hidden',
    backgroundColor: colors.divider,
  },
  fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.brand },
}));
