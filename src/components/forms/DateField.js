import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppStore, useServiceContext, useToday } from '../../context/ServiceContext.js';
import { formatDay, formatTime, parseDay, toDay, toTimestamp } from '../../domain/dates.js';
import { SPACING } from '../../styles/tokens.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { IconButton } from '../common/IconButton.js';
import { Touchable } from '../common/Touchable.js';
import { FieldFrame, useInputStyles } from './FieldFrame.js';

function PickerButton({
  label,
  text,
  icon,
  isEmpty,
  error,
  isDisabled,
  style,
  onConfirm,
  ...pickerProps
}) {
  const { DatePicker } = useServiceContext();
  // Android's picker is a native dialog, which would draw over the lock screen.
  const isLocked = useAppStore((state) => state.isLocked);
  const inputStyles = useInputStyles();
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(date) {
    setIsOpen(false);
    onConfirm(date);
  }

  return (
    <>
      <Touchable
        label={`${label}, ${text}`}
        disabled={isDisabled}
        onPress={() => setIsOpen(true)}
        style={[
          inputStyles.box,
          error && inputStyles.invalid,
          isDisabled && inputStyles.disabled,
          style,
        ]}
      >
        <AppText color={isEmpty ? 'textSecondary' : 'textPrimary'} style={styles.text}>
          {text}
        </AppText>
        <Icon name={icon} size={20} />
      </Touchable>
      {isOpen && !isLocked && (
        <DatePicker
          title={label}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
          {...pickerProps}
        />
      )}
    </>
  );
}

/** `value` is a day or null. An optional field can be cleared. */
export function DateField({
  label,
  isOptional,
  hint,
  error,
  value,
  onChange,
  minimumDay,
  maximumDay,
  isDisabled,
}) {
  const inputStyles = useInputStyles();
  const today = useToday();
  return (
    <FieldFrame label={label} isOptional={isOptional} hint={hint} error={error}>
      <View style={inputStyles.row}>
        <PickerButton
          label={label}
          text={value ? formatDay(value) : 'Choose a date'}
          icon="calendar-outline"
          mode="date"
          value={parseDay(value ?? today)}
          minimumDate={minimumDay && parseDay(minimumDay)}
          maximumDate={maximumDay && parseDay(maximumDay)}
          isEmpty={!value}
          error={error}
          isDisabled={isDisabled}
          onConfirm={(date) => onChange(toDay(date))}
        />
        {isOptional && value && !isDisabled ? (
          <IconButton icon="close" label={`Clear ${label}`} onPress={() => onChange(null)} />
        ) : null}
      </View>
    </FieldFrame>
  );
}

/** `value` is a timestamp. */
export function DateTimeField({ label, hint, error, value, onChange, isDisabled }) {
  const day = toDay(value);
  const time = formatTime(value);
  const sharedProps = { value: new Date(value), error, isDisabled };
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={styles.pair}>
        <PickerButton
          {...sharedProps}
          label={`${label}: date`}
          text={formatDay(day)}
          icon="calendar-outline"
          mode="date"
          style={styles.pairedButton}
          onConfirm={(date) => onChange(toTimestamp(toDay(date), time))}
        />
        <PickerButton
          {...sharedProps}
          label={`${label}: time`}
          text={time}
          icon="time-outline"
          mode="time"
          style={styles.pairedButton}
          onConfirm={(date) => onChange(toTimestamp(day, formatTime(date)))}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  pairedButton: { flex: undefined, flexGrow: 1, flexShrink: 1, flexBasis: 'auto' },
  text: { flexGrow: 1, flexShrink: 1 },
});
