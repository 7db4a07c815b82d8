import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText.js';
import { Icon } from '../../../components/common/Icon.js';
import { Touchable } from '../../../components/common/Touchable.js';
import { createThemedStyles } from '../../../context/ThemeContext.js';
import { formatNearbyDay } from '../../../domain/dates.js';
import { describeWindowCount } from '../../../domain/nights/nightLabels.js';
import { getBandChangeTitle } from '../../../domain/timeline/timelineLabels.js';
import { RADII, SPACING } from '../../../styles/tokens.js';

export function BandChangeMarker({ entry, onPress }) {
  const styles = useStyles();
  const title = getBandChangeTitle(entry);
  const subtitle = `${formatNearbyDay(entry.date, entry.date)} · ${describeWindowCount(entry.nightCount)}`;
  return (
    <Touchable label={`${title}, ${subtitle}`} onPress={onPress} style={styles.marker}>
      <Icon name={entry.isRise ? 'trending-up' : 'trending-down'} color="highlight" size={24} />
      <View style={styles.text}>
        <AppText variant="strong" color="highlight">
          {title}
        </AppText>
        <AppText variant="secondary" color="highlight">
          {subtitle}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.button,
    backgroundColor: colors.highlightTint,
  },
  text: { flex: 1 },
}));
