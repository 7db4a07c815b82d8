import { useState } from 'react';
import { Button } from '../../src/components/common/Button.js';
import { Sheet } from '../../src/components/overlays/Sheet.js';
import { useTheme } from '../../src/context/ThemeContext.js';
import { formatTime, isValidDay, parseDay, toDay, toTimestamp } from '../../src/domain/dates.js';
import { FONTS } from '../../src/styles/tokens.js';

/** Stands in for src/platform/DatePicker.js with the browser's own date or time input. */
export function DatePickerStandIn({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) {
  const { colorScheme } = useTheme();
  const isDateMode = mode === 'date';
  const [text, setText] = useState(isDateMode ? toDay(value) : formatTime(value));
  const minimumDay = minimumDate ? toDay(minimumDate) : '1900-01-01';
  const maximumDay = maximumDate ? toDay(maximumDate) : '2100-12-31';
  const isValid = isDateMode
    ? isValidDay(text) && text >= minimumDay && text <= maximumDay
    : text !== '';
  const confirmValue = () =>
    onConfirm(isDateMode ? parseDay(text) : new Date(toTimestamp(toDay(value), text)));
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" isDisabled={!isValid} onPress={confirmValue} />}
    >
      <input
        aria-label="Picker value"
        type={mode}
        value={text}
        {...(isDateMode && { min: minimumDay, max: maximumDay })}
        onChange={(event) => setText(event.target.value)}
        style={{
          colorScheme,
          padding: 16,
          border: '1px solid',
          borderRadius: 18,
          fontSize: 17,
          fontFamily: FONTS.regular,
        }}
      />
    </Sheet>
  );
}
