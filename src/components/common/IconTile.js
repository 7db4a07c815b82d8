import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { TONES } from '../../styles/palettes.js';
import { RADII, SIZES } from '../../styles/tokens.js';
import { Icon } from './Icon.js';

export function IconTile({ name, tone = 'brand', size = SIZES.touchTarget }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const borderRadius = (RADII.tile * size) / SIZES.touchTarget;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={name} color={foreground} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
