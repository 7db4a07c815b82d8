import { Button } from '../../../components/common/Button.js';
import { useToday } from '../../../context/ServiceContext.js';
import { getMonthStart } from '../../../domain/calendar.js';
import { formatMonth } from '../../../domain/dates.js';
import { getLatestRecordDay } from '../../../domain/fieldSchemas.js';
import { useStableCallback } from '../../../hooks/useStableCallback.js';
import { DayCell } from './DayCell.js';
import { NightLegend } from './NightLegend.js';
import { PeriodStepper } from './PeriodStepper.js';
import { WeekGrid, WeekGridCard } from './WeekGrid.js';

/** `month` is the loaded month, which lags behind `requestedDay` while the next one loads. */
export function MonthCalendar({
  month,
  requestedDay,
  selectedRange,
  onChangeMonth,
  onPressDay,
  onLongPressDay,
}) {
  const today = useToday();
  const latestDay = getLatestRecordDay(today);
  const handlePress = useStableCallback(onPressDay);
  const handleLongPress = useStableCallback(onLongPressDay);
  const isSelected = (date) =>
    selectedRange !== null && date >= selectedRange.fromDay && date <= selectedRange.toDay;
  return (
    <WeekGridCard>
      <PeriodStepper
        title={formatMonth(month.monthStart)}
        periodName="month"
        day={requestedDay}
        monthCount={1}
        onChange={onChangeMonth}
      />
      <WeekGrid
        days={month.days}
        renderDay={(day) => (
          <DayCell
            {...day}
            isToday={day.date === today}
            isSelected={isSelected(day.date)}
            isDisabled={day.date > latestDay}
            onPress={handlePress}
            onLongPress={handleLongPress}
          />
        )}
      />
      <NightLegend days={month.days} showsMarks />
      {month.monthStart !== getMonthStart(today) && (
        <Button
          label="Back to this month"
          variant="plain"
          isCompact
          onPress={() => onChangeMonth(today)}
        />
      )}
    </WeekGridCard>
  );
}
