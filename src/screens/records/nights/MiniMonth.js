import { View } from 'react-native';
import { Card } from '../../../components/cards/Card.js';
import { AppText } from '../../../components/common/AppText.js';
import { createThemedStyles } from '../../../context/ThemeContext.js';
import { splitIntoWeeks } from '../../../domain/calendar.js';
import { formatNightCounts, formatShortMonth } from '../../../domain/nights/nightLabels.js';
import { RADII, SPACING } from '../../../styles/tokens.js';
import { useDayKindStyles } from './dayAppearance.js';

export function MiniMonth({ month, onPress }) {
  const styles = useStyles();
  const kindStyles = useDayKindStyles();
  const title = formatShortMonth(month.monthStart);
  const nights = formatNightCounts(month.nightCounts);
  const getDayStyle = ({ kind }) => (kind === 'empty' ? styles.emptyDay : kindStyles[kind]);
  return (
    <Card label={`${title}, ${nights}`} onPress={onPress} style={styles.card}>
      <View>
        <AppText variant="badge" maxFontSizeMultiplier={1.25}>
          {title}
        </AppText>
        <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={1.25}>
          {nights}
        </AppText>
      </View>
      <View style={styles.weeks}>
        {splitIntoWeeks(month.days).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((day, index) => (
              <View key={index} style={[styles.day, day && getDayStyle(day)]} />
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexGrow: 1,
    flexBasis: '30%',
    gap: SPACING.tiny,
    padding: SPACING.small + 1,
    borderRadius: RADII.input,
  },
  weeks: { gap: 2 },
  week: { flexDirection: 'row', gap: 2 },
  day: { flex: 1, height: 10, borderRadius: 3, borderWidth: 1, borderColor: 'transparent' },
  emptyDay: { backgroundColor: colors.brandTint },
}));
