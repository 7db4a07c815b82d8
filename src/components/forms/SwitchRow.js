import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext.js';
import { RADII } from '../../styles/tokens.js';
import { ListRow } from '../cards/ListRow.js';

/** A row of a RowGroup that is one switch, so the whole row is the touch target. */
export function SwitchRow({ icon, label, hint, value, onChange, isDisabled }) {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      icon={icon}
      title={label}
      label={label}
      subtitle={hint}
      accessibilityHint={hint}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 50, padding: 3, borderRadius: RADII.pill, backgroundColor: colors.inputOutline },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.brand },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: colors.onBrand },
}));
