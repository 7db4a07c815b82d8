import { Children } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext.js';
import { RADII, SPACING } from '../../styles/tokens.js';
import { Touchable } from '../common/Touchable.js';

/** With `onPress`, the whole card is one button named `label`. */
export function Card({ label, onPress, style, children }) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles.padded, style];
  return onPress ? (
    <Touchable label={label} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

/** A card of a few rows, with a divider between each pair. Long lists use CardList. */
export function RowGroup({ children, ...viewProps }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.rowGroup]} {...viewProps}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 && styles.dividedRow}>
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: colors.cardShadow,
  },
  padded: { gap: SPACING.gap, padding: SPACING.card },
  rowGroup: { paddingHorizontal: SPACING.card },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
