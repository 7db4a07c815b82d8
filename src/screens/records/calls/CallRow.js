import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText.js';
import { Badge } from '../../../components/common/Badge.js';
import { IconTile } from '../../../components/common/IconTile.js';
import { Touchable } from '../../../components/common/Touchable.js';
import { describeCall, getCallTitle, getFollowUpBadge } from '../../../domain/calls/callLabels.js';
import { toDay } from '../../../domain/dates.js';
import { SPACING } from '../../../styles/tokens.js';

/** Taller than a ListRow, because it adds the start of the call's notes. */
export function CallRow({ call, now, onPress }) {
  const title = getCallTitle(call);
  const description = describeCall(call, toDay(now));
  const badge = getFollowUpBadge(call.followUpReminder, now);
  const label = [title, description, call.summary, badge?.label].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      <IconTile name="call" />
      <View style={styles.content}>
        <View>
          <AppText variant="rowTitle" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="secondary" numberOfLines={3}>
            {description}
          </AppText>
        </View>
        <AppText variant="secondary" color="textPrimary" numberOfLines={2}>
          {call.summary}
        </AppText>
        {badge && (
          <View style={styles.badge}>
            <Badge {...badge} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.gap, paddingVertical: SPACING.gap },
  content: { flex: 1, gap: SPACING.tiny },
  badge: { alignItems: 'flex-start', marginTop: 2 },
});
