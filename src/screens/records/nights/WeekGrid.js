import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../../components/cards/Card.js';
import { AppText } from '../../../components/common/AppText.js';
import { DAYS_PER_WEEK, splitIntoWeeks, WEEKDAY_NAMES } from '../../../domain/calendar.js';
import { SIZES, SPACING } from '../../../styles/tokens.js';

const CARD_PADDING = 7;
const CARD_BORDER_WIDTH = 1;
const MIN_CARD_WIDTH = DAYS_PER_WEEK * SIZES.touchTarget + 2 * CARD_BORDER_WIDTH;

/** A card that gives up its padding and the page margins to keep seven full touch targets. */
export function WeekGridCard({ children }) {
  const { width } = useWindowDimensions();
  const spareWidth = (width - 2 * SPACING.page - MIN_CARD_WIDTH) / 2;
  const horizontalStyle = {
    paddingHorizontal: Math.min(Math.max(spareWidth, 0), CARD_PADDING),
    marginHorizontal: Math.max(Math.min(spareWidth, 0), -SPACING.page),
  };
  return <Card style={[styles.card, horizontalStyle]}>{children}</Card>;
}

/** Lays consecutive `days` out under weekday initials. `renderDay` returns a keyed element. */
export function WeekGrid({ days, renderDay }) {
  return (
    <View>
      <View aria-hidden style={styles.row}>
        {WEEKDAY_NAMES.map((name) => (
          <AppText
            key={name}
            variant="small"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.35}
            style={styles.weekday}
          >
            {name[0]}
          </AppText>
        ))}
      </View>
      {splitIntoWeeks(days).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {week.map((day, index) => (
            <View key={index} style={styles.column}>
              {day && renderDay(day)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small, paddingVertical: SPACING.gap },
  row: { flexDirection: 'row' },
  column: { flex: 1, flexDirection: 'row' },
  weekday: { flex: 1, marginBottom: SPACING.tiny },
});
