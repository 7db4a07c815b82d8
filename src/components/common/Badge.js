import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { TONES } from '../../styles/palettes.js';
import { RADII } from '../../styles/tokens.js';
import { AppText } from './AppText.js';

export function Badge({ label, tone = 'brand' }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <AppText variant="badge" color={foreground} maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 11, paddingVertical: 4, borderRadius: RADII.tile },
});
