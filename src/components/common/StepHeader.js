import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext.js';
import { RADII, SPACING } from '../../styles/tokens.js';
import { AppText } from './AppText.js';

export function StepHeader({ stepNumber, stepCount, title }) {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.segments}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index < stepNumber && styles.reached]} />
        ))}
      </View>
      <AppText
        variant="small"
        color="textSecondary"
      >{`Step ${stepNumber} of ${stepCount}`}</AppText>
      <AppText variant="screenTitle" role="heading" aria-level={2}>
        {title}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segments: { flexDirection: 'row', gap: 5, marginBottom: SPACING.gap },
  segment: { flex: 1, height: 6, borderRadius: RADII.pill, backgroundColor: colors.divider },
  reached: { backgroundColor: colors.brand },
}));
