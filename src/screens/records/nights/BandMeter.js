import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText.js';
import { useTheme } from '../../../context/ThemeContext.js';
import { getBandSegments } from '../../../domain/sharedCare.js';
import { RADII, SPACING } from '../../../styles/tokens.js';

const HIGHEST_BAND_NIGHT_SPAN = 26;

const COLOR_KEYS = {
  surface: { fill: 'brand', track: 'divider', text: 'textSecondary' },
  brand: { fill: 'onBrand', track: 'onBrandTrack', text: 'onBrand' },
};

/** Decorative: the count and the band always stand beside it as text. */
export function BandMeter({ nightCount, background = 'surface' }) {
  const { colors } = useTheme();
  const { fill, track, text } = COLOR_KEYS[background];
  const segments = getBandSegments(nightCount, HIGHEST_BAND_NIGHT_SPAN);
  return (
    <View aria-hidden style={styles.meter}>
      {segments.map(({ band, nightSpan, filledFraction }) => (
        <View key={band.label} style={[styles.segment, { flex: nightSpan }]}>
          <View style={[styles.track, { backgroundColor: colors[track] }]}>
            {filledFraction > 0 && (
              <View
                style={[
                  styles.fill,
                  { width: `${filledFraction * 100}%`, backgroundColor: colors[fill] },
                ]}
              />
            )}
          </View>
          <AppText variant="small" color={text} maxFontSizeMultiplier={1.15}>
            {band.label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: 3 },
  segment: { minWidth: 28, gap: SPACING.tiny },
  fill: { minWidth: 7 },
  track: { height: 10, flexDirection: 'row', borderRadius: RADII.pill, overflow: 'hidden' },
});
