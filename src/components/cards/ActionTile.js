import { StyleSheet } from 'react-native';
import { SPACING } from '../../styles/tokens.js';
import { AppText } from '../common/AppText.js';
import { IconTile } from '../common/IconTile.js';
import { Card } from './Card.js';

/** One of a row of shortcuts. */
export function ActionTile({ icon, tone, label, onPress }) {
  return (
    <Card label={label} onPress={onPress} style={styles.tile}>
      <IconTile name={icon} tone={tone} />
      <AppText variant="label" align="center" maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: 2,
    paddingVertical: SPACING.gap,
  },
  label: { fontSize: 14 },
});
