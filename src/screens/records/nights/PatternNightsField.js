import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText.js';
import { Button } from '../../../components/common/Button.js';
import { ChipField } from '../../../components/forms/ChipField.js';
import { FieldFrame } from '../../../components/forms/FieldFrame.js';
import { useToday } from '../../../context/ServiceContext.js';
import { WEEKDAY_NAMES } from '../../../domain/calendar.js';
import { formatNightRange } from '../../../domain/nights/nightLabels.js';
import {
  findPreset,
  getWeeklyNightIndexes,
  PRESET_NIGHT_INDEXES,
  swapWeeks,
} from '../../../domain/nights/nightPattern.js';
import { SPACING } from '../../../styles/tokens.js';
import { DayCell } from './DayCell.js';
import { WeekGrid, WeekGridCard } from './WeekGrid.js';

const PRESET_OPTIONS = [
  { value: 'alternateWeekends', label: 'Alternate weekends' },
  { value: 'everyWeekend', label: 'Every weekend' },
  { value: 'oneNight', label: 'One night a week' },
  { value: 'alternateWeeks', label: 'Week on, week off' },
  { value: 'custom', label: 'Custom' },
];

const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((name, index) => ({
  value: index,
  label: name.slice(0, 3),
}));

function CycleGrid({ cycleDays, value, onChange, isDisabled }) {
  const today = useToday();
  const swappedIndexes = swapWeeks(value);

  function toggleIndex(index) {
    onChange(value.includes(index) ? value.filter((other) => other !== index) : [...value, index]);
  }

  return (
    <WeekGridCard>
      <View style={styles.heading}>
        <AppText variant="strong" align="center">
          {formatNightRange({ fromDay: cycleDays[0], toDay: cycleDays.at(-1) }, today)}
        </AppText>
        <AppText variant="secondary" align="center">
          These two weeks repeat. Tap to change a night.
        </AppText>
      </View>
      <WeekGrid
        days={cycleDays.map((date, index) => ({ date, index }))}
        renderDay={({ date, index }) => (
          <DayCell
            role="checkbox"
            aria-checked={value.includes(index)}
            date={date}
            kind={value.includes(index) ? 'payer' : 'empty'}
            isToday={date === today}
            isDisabled={isDisabled}
            onPress={() => toggleIndex(index)}
          />
        )}
      />
      {swappedIndexes.some((index) => !value.includes(index)) && (
        <Button
          label="Swap the weeks"
          icon="swap-vertical"
          variant="plain"
          isCompact
          isDisabled={isDisabled}
          onPress={() => onChange(swappedIndexes)}
        />
      )}
    </WeekGridCard>
  );
}

/** `value` is the pattern's `nightIndexes`, and `cycleDays` are 14 real dates to show them on. */
export function PatternNightsField({ label, cycleDays, value, onChange, error, isDisabled }) {
  const preset = findPreset(value);
  return (
    <>
      <ChipField
        label={label}
        options={PRESET_OPTIONS}
        value={preset}
        isDisabled={isDisabled}
        onChange={(name) => name !== preset && onChange(PRESET_NIGHT_INDEXES[name])}
      />
      <FieldFrame error={error}>
        <CycleGrid
          cycleDays={cycleDays}
          value={value}
          onChange={onChange}
          isDisabled={isDisabled}
        />
      </FieldFrame>
      {preset === 'oneNight' && (
        <ChipField
          label="Which night?"
          options={WEEKDAY_OPTIONS}
          value={Math.min(...value)}
          isDisabled={isDisabled}
          onChange={(weekdayIndex) => onChange(getWeeklyNightIndexes(weekdayIndex))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: SPACING.small } });
