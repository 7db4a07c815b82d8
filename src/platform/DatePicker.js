import DateTimePicker from '@react-native-community/datetimepicker';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../components/common/Button.js';
import { Sheet } from '../components/overlays/Sheet.js';
import { useTheme } from '../context/ThemeContext.js';

const MONDAY_INDEX = 1;

function AndroidDatePicker({ mode, value, minimumDate, maximumDate, onConfirm, onCancel }) {
  // The dialog reopens whenever a prop changes identity, so keep the first element.
  const [picker] = useState(() => (
    <DateTimePicker
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      is24Hour
      firstDayOfWeek={MONDAY_INDEX}
      onValueChange={(event, date) => onConfirm(date)}
      onDismiss={onCancel}
      onError={onCancel}
    />
  ));
  return picker;
}

function IosDatePicker({ title, mode, value, minimumDate, maximumDate, onConfirm, onCancel }) {
  const { colors, colorScheme } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(selectedDate)} />}
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale="en-GB"
        value={selectedDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        accentColor={colors.brandText}
        themeVariant={colorScheme}
        onValueChange={(event, date) => setSelectedDate(date)}
      />
    </Sheet>
  );
}

/** Open while mounted. `mode` is `date` or `time`; `value` and the result are Dates. */
export function DatePicker({ value, minimumDate, maximumDate, ...pickerProps }) {
  const SystemDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
  const limitToMaximum = (date) => (maximumDate ? min([date, maximumDate]) : date);
  return (
    <SystemDatePicker
      // iOS displays the nearest date in range without reporting it through `onValueChange`.
      value={limitToMaximum(minimumDate ? max([value, minimumDate]) : value)}
      // The library throws when minimumDate > maximumDate, as after a time zone or clock change.
      minimumDate={minimumDate && limitToMaximum(minimumDate)}
      maximumDate={maximumDate}
      {...pickerProps}
    />
  );
}
