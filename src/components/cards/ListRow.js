import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale.js';
import { SPACING } from '../../styles/tokens.js';
import { AppText } from '../common/AppText.js';
import { Badge } from '../common/Badge.js';
import { Icon } from '../common/Icon.js';
import { IconTile } from '../common/IconTile.js';
import { Touchable } from '../common/Touchable.js';

const MIN_TEXT_WIDTH = 130;
// Beyond this text size, long words need the chevron's space.
const MAX_CHEVRON_FONT_SCALE = 1.5;

/**
 * A row of a RowGroup or CardList. `value` and `badge` (`{ label, tone }`) stand on the right and
 * wrap under the text when space runs out. `leading` replaces the icon tile, and `trailing` is
 * decoration inside the pressable area; `accessory` is a separate control beside it.
 */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  subtitleLineCount,
  value,
  badge,
  trailing,
  accessory,
  hasChevron = false,
  label,
  onPress,
  ...touchableProps
}) {
  const fontScale = useFontScale();
  const content = (
    <>
      {leading ?? (icon && <IconTile name={icon} tone={tone} />)}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="rowTitle">{title}</AppText>
          {subtitle ? (
            <AppText variant="secondary" numberOfLines={subtitleLineCount}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value || badge ? (
          <View style={styles.status}>
            {value ? <AppText variant="strong">{value}</AppText> : null}
            {badge ? <Badge {...badge} /> : null}
          </View>
        ) : null}
      </View>
      {trailing}
      {hasChevron && fontScale <= MAX_CHEVRON_FONT_SCALE && (
        <Icon name="chevron-forward" color="textSecondary" size={20} />
      )}
    </>
  );
  const spokenLabel = label ?? [title, subtitle, value, badge?.label].filter(Boolean).join(', ');
  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable label={spokenLabel} onPress={onPress} style={styles.row} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  row: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.gap,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.small,
    rowGap: SPACING.tiny,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 1 },
  status: { maxWidth: '100%', alignItems: 'flex-end', gap: 2 },
});
