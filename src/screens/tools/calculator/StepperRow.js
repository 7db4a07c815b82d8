import { TextInput, View } from 'react-native';
import { AppText } from '../../../components/common/AppText.js';
import { IconButton } from '../../../components/common/IconButton.js';
import { createThemedStyles, useTheme } from '../../../context/ThemeContext.js';
import { DAYS_PER_YEAR } from '../../../domain/calculator.js';
import { stepNightsText } from '../../../domain/tools/calculatorForm.js';
import { FONTS, RADII, SIZES, SPACING, TEXT_STYLES } from '../../../styles/tokens.js';

const MAX_VALUE_FONT_SCALE = 1.4;

function StepperRow({ label, hint, error, isAtMinimum, isAtMaximum, onStep, children }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.label}>
        <AppText variant="caption">{label}</AppText>
        {hint ? <AppText variant="secondary">{hint}</AppText> : null}
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="remove"
          label={`Decrease ${label}`}
          isDisabled={isAtMinimum}
          onPress={() => onStep(-1)}
        />
        {children}
        <IconButton
          icon="add"
          label={`Increase ${label}`}
          isDisabled={isAtMaximum}
          onPress={() => onStep(1)}
        />
      </View>
      {error ? (
        <AppText variant="caption" color="error" role="alert" style={styles.error}>
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

export function CountStepper({ label, value, minimum, maximum, onChange }) {
  const styles = useStyles();
  return (
    <StepperRow
      label={label}
      isAtMinimum={value <= minimum}
      isAtMaximum={value >= maximum}
      onStep={(step) => onChange(value + step)}
    >
      <AppText
        variant="strong"
        align="center"
        aria-live="polite"
        maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
        style={styles.value}
      >
        {value}
      </AppText>
    </StepperRow>
  );
}

/** `value` is the typed text. */
export function NightsStepper({ label, error, value, onChange }) {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  return (
    <StepperRow
      label={label}
      hint="With the paying parent"
      error={error}
      isAtMinimum={value === '0'}
      isAtMaximum={value === String(DAYS_PER_YEAR)}
      onStep={(step) => onChange(stepNightsText(value, step))}
    >
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={onChange}
        inputMode="numeric"
        autoComplete="off"
        selectTextOnFocus
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
        style={[styles.value, styles.input, error && styles.invalidInput]}
      />
    </StepperRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.small,
    paddingVertical: SPACING.gap,
  },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 'auto', maxWidth: '100%' },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny, marginLeft: 'auto' },
  value: { width: 54 },
  input: {
    minHeight: SIZES.touchTarget,
    padding: 0,
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    outlineColor: colors.brandText,
    color: colors.textPrimary,
    fontFamily: FONTS.extraBold,
    fontSize: TEXT_STYLES.strong.fontSize,
    textAlign: 'center',
  },
  invalidInput: { borderColor: colors.error },
  error: { width: '100%' },
}));
