import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText.js';
import { Icon } from '../../../components/common/Icon.js';
import { Touchable } from '../../../components/common/Touchable.js';
import { createThemedStyles } from '../../../context/ThemeContext.js';
import { formatDay } from '../../../domain/dates.js';
import { RADII, SIZES } from '../../../styles/tokens.js';
import { DAY_TEXT_COLORS, useDayKindStyles } from './dayAppearance.js';

const LONG_PRESS_ACTIONS = [{ name: 'longpress', label: 'Select, to add a note or a range' }];

/** Props are primitives and stable callbacks, so a write re-renders only the days that changed. */
export const DayCell = memo(function DayCell({
  date,
  kind,
  description,
  hasNote = false,
  isMixed = false,
  isToday = false,
  isSelected = false,
  onPress,
  onLongPress,
  ...touchableProps
}) {
  const styles = useStyles();
  const kindStyles = useDayKindStyles();
  const color = DAY_TEXT_COLORS[kind];
  const label = [
    formatDay(date),
    isToday && 'today',
    description,
    hasNote && 'has a note',
    isSelected && 'selected',
  ];
  const longPressProps = onLongPress && {
    onLongPress: () => onLongPress(date),
    accessibilityActions: LONG_PRESS_ACTIONS,
    onAccessibilityAction: () => onLongPress(date),
  };
  return (
    <Touchable
      label={label.filter(Boolean).join(', ')}
      onPress={() => onPress(date)}
      style={styles.cell}
      {...longPressProps}
      {...touchableProps}
    >
      <View style={[styles.face, isSelected && styles.selectedFace, kindStyles[kind]]}>
        <AppText
          variant={kind === 'empty' && !isToday ? 'caption' : 'label'}
          color={color}
          maxFontSizeMultiplier={1.35}
          style={kind === 'missed' && styles.struckThrough}
        >
          {Number(date.slice(8))}
        </AppText>
        <View style={styles.marks}>
          {isMixed && <Icon name="person" size={9} color={color} />}
          {hasNote && <Icon name="ellipse" size={7} color={color} />}
        </View>
      </View>
      {isToday && <View style={styles.ring} />}
      {isSelected && (
        <View style={[styles.ring, styles.selectedRing]}>
          <View style={styles.tick}>
            <Icon name="checkmark" size={12} color="surface" />
          </View>
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  cell: { flex: 1, minHeight: SIZES.touchTarget + 2, padding: 1.5 },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile - 1,
    borderWidth: 1,
  },
  selectedFace: { backgroundColor: colors.brandTint },
  struckThrough: { textDecorationLine: 'line-through' },
  marks: { position: 'absolute', bottom: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
  ring: {
    position: 'absolute',
    inset: 1,
    borderRadius: RADII.tile - 1,
    borderWidth: 2,
    borderColor: colors.textPrimary,
  },
  selectedRing: { borderColor: colors.brandText },
  tick: {
    position: 'absolute',
    top: -4,
    right: -4,
    width: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.brandText,
  },
}));
