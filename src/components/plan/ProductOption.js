import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext.js';
import { formatTrialLength } from '../../domain/plan/planLabels.js';
import { PERIOD_LABELS } from '../../domain/plan/planProducts.js';
import { RADII, SPACING } from '../../styles/tokens.js';
import { AppText } from '../common/AppText.js';
import { Badge } from '../common/Badge.js';
import { Icon } from '../common/Icon.js';
import { Touchable } from '../common/Touchable.js';

/** Both stores require the billed amount to be the most prominent price. */
export function ProductOption({ product, savingPercent, isSelected, onPress }) {
  const styles = useStyles();
  const { period, displayPrice, trial } = product;
  const trialText = trial && `${formatTrialLength(trial)} free`;
  const savingText = savingPercent > 0 && `Save ${savingPercent}%`;
  const spokenParts = [PERIOD_LABELS[period], `${displayPrice} a ${period}`, trialText, savingText];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={spokenParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? 'brandText' : 'inputOutline'}
        size={26}
      />
      <View style={styles.body}>
        <View style={styles.description}>
          <View style={styles.titleRow}>
            <AppText variant="strong">{PERIOD_LABELS[period]}</AppText>
            {savingText && <Badge label={savingText} tone="highlight" />}
          </View>
          {trialText && <AppText variant="secondary">{trialText}</AppText>}
        </View>
        <View style={styles.price}>
          <AppText variant="screenTitle">{displayPrice}</AppText>
          <AppText variant="secondary">{`a ${period}`}</AppText>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.card - 2,
    paddingVertical: SPACING.gap - 2,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandTint },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.small,
  },
  description: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  price: { alignItems: 'flex-end' },
}));
