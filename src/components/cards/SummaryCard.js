import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext.js';
import { useFontScale } from '../../hooks/useFontScale.js';
import { RADII, SPACING } from '../../styles/tokens.js';
import { AppText } from '../common/AppText.js';
import { Badge } from '../common/Badge.js';

const MIN_CAPTION_WIDTH = 150;

/** The filled violet card at the top of a screen. Text in `children` takes `color="onBrand"`. */
export function SummaryCard({ caption, badgeLabel, figure, unit, children }) {
  const styles = useStyles();
  const minCaptionWidth = MIN_CAPTION_WIDTH * useFontScale();
  return (
    <View style={styles.card}>
      <View style={styles.circle} />
      <View style={styles.captionRow}>
        <AppText
          variant="caption"
          color="onBrand"
          style={[styles.caption, { flexBasis: minCaptionWidth }]}
        >
          {caption}
        </AppText>
        {badgeLabel ? <Badge label={badgeLabel} tone="onBrand" /> : null}
      </View>
      <AppText variant="figure" color="onBrand">
        {figure}
        {unit ? (
          <AppText variant="section" color="onBrand" style={styles.unit}>{` ${unit}`}</AppText>
        ) : null}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.tiny,
    padding: 20,
    borderRadius: RADII.summary,
    overflow: 'hidden',
    backgroundColor: colors.brand,
  },
  circle: {
    position: 'absolute',
    top: -80,
    right: -60,
    width: 190,
    height: 190,
    borderRadius: RADII.pill,
    backgroundColor: colors.brandShade,
  },
  captionRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.small },
  caption: { flexGrow: 1, flexShrink: 1 },
  unit: { letterSpacing: 0.3 },
}));
