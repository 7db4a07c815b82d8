import { useContext, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { FONTS, SPACING, TEXT_STYLES } from '../../styles/tokens.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { IconButton } from '../common/IconButton.js';
import { FocusedFieldContext } from '../layout/FieldScrollView.js';
import { FieldFrame, useInputStyles } from './FieldFrame.js';

/** `prefix` stands inside the box, and `accessory` beside it. `lineCount` above 1 is multiline. */
export function TextField({
  label,
  isLabelHidden = false,
  isOptional,
  hint,
  error,
  value,
  onChange,
  onBlur,
  isDisabled = false,
  lineCount = 1,
  prefix,
  accessory,
  ...inputProps
}) {
  const { colors, colorScheme } = useTheme();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const setFocusedField = useContext(FocusedFieldContext);
  const rowRef = useRef(null);
  const isMultiline = lineCount > 1;

  function handleFocus() {
    setIsFocused(true);
    setFocusedField(rowRef.current);
  }

  function handleBlur() {
    setFocusedField((field) => (field === rowRef.current ? null : field));
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame
      label={isLabelHidden ? null : label}
      isOptional={isOptional}
      hint={hint}
      error={error}
    >
      <View ref={rowRef} style={inputStyles.row}>
        <View
          style={[
            inputStyles.box,
            isFocused && inputStyles.focused,
            error && inputStyles.invalid,
            isDisabled && inputStyles.disabled,
          ]}
        >
          {prefix}
          <TextInput
            aria-label={label}
            value={value ?? ''}
            onChangeText={onChange}
            onFocus={handleFocus}
            onBlur={handleBlur}
            readOnly={isDisabled}
            multiline={isMultiline}
            autoComplete="off"
            keyboardAppearance={colorScheme}
            placeholderTextColor={colors.textSecondary}
            maxFontSizeMultiplier={2}
            style={[
              styles.input,
              { color: colors.textPrimary },
              isMultiline && [
                styles.multiline,
                { minHeight: lineCount * TEXT_STYLES.body.lineHeight + 2 * SPACING.card },
              ],
            ]}
            {...inputProps}
          />
        </View>
        {accessory}
      </View>
    </FieldFrame>
  );
}

/** Holds the typed text; `amountTextSchema` turns it into pence. */
export function AmountField(props) {
  return (
    <TextField
      inputMode="decimal"
      placeholder="0.00"
      prefix={
        <AppText color="textSecondary" aria-hidden>
          £
        </AppText>
      }
      {...props}
    />
  );
}

export function SearchField({ label, value, onChange }) {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      value={value}
      onChange={onChange}
      autoCorrect={false}
      enterKeyHint="search"
      prefix={<Icon name="search" color="textSecondary" size={20} />}
      accessory={
        value !== '' && (
          <IconButton icon="close" label="Clear search" onPress={() => onChange('')} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: SPACING.small,
    fontFamily: FONTS.regular,
    fontSize: TEXT_STYLES.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    paddingTop: SPACING.card,
    paddingBottom: SPACING.card,
    lineHeight: TEXT_STYLES.body.lineHeight,
    textAlignVertical: 'top',
  },
});
