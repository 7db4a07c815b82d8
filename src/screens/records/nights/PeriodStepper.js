import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText.js';
import { IconButton } from '../../../components/common/IconButton.js';
import { useToday } from '../../../context/ServiceContext.js';
import { getMonthStart } from '../../../domain/calendar.js';
import { addMonthsToDay } from '../../../domain/dates.js';
import { getLatestRecordDay } from '../../../domain/fieldSchemas.js';
import { SPACING } from '../../../styles/tokens.js';

/** Moves `day` by `monthCount` months, as far as the latest month that can hold a record. */
export function PeriodStepper({ title, periodName, day, monthCount, onChange }) {
  const latestDay = getLatestRecordDay(useToday());
  const monthStart = getMonthStart(day);
  const nextDay = addMonthsToDay(monthStart, monthCount);
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${periodName}`}
        onPress={() => onChange(addMonthsToDay(monthStart, -monthCount))}
      />
      <AppText
        variant="section"
        role="heading"
        aria-level={2}
        aria-live="polite"
        align="center"
        maxFontSizeMultiplier={1.35}
        style={styles.title}
      >
        {title}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label={`Next ${periodName}`}
        isDisabled={nextDay > latestDay}
        onPress={() => onChange(nextDay)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.tiny,
  },
  title: { flex: 1 },
});
