import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText.js';
import { Icon } from '../../../components/common/Icon.js';
import { useCase } from '../../../context/CaseContext.js';
import { getStayLabel } from '../../../domain/nights/nightLabels.js';
import { isUserPayer } from '../../../domain/sharedCare.js';
import { SPACING } from '../../../styles/tokens.js';
import { useDayKindStyles } from './dayAppearance.js';

function LegendItem({ label, children }) {
  return (
    <View style={styles.item}>
      {children}
      <AppText variant="small" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

/** Explains the rarer marks only when `days` has them. `showsMarks` adds the two small icons. */
export function NightLegend({ days, showsMarks = false }) {
  const caseRecord = useCase();
  const kindStyles = useDayKindStyles();
  const isPayer = isUserPayer(caseRecord.role);
  const hasReceiverNights = days.some((day) => day.kind === 'receiver');
  const labelsByKind = {
    payer: getStayLabel(caseRecord, isPayer),
    ...(hasReceiverNights && { receiver: getStayLabel(caseRecord, !isPayer) }),
    planned: 'Planned',
    missed: "Didn't happen",
  };
  return (
    <View aria-hidden style={styles.legend}>
      {Object.entries(labelsByKind).map(([kind, label]) => (
        <LegendItem key={kind} label={label}>
          <View style={[styles.swatch, kindStyles[kind]]} />
        </LegendItem>
      ))}
      {showsMarks && days.some((day) => day.isMixed) && (
        <LegendItem label="Children differ">
          <Icon name="person" size={11} color="textSecondary" />
        </LegendItem>
      )}
      {showsMarks && days.some((day) => day.hasNote) && (
        <LegendItem label="Note">
          <Icon name="ellipse" size={8} color="textSecondary" />
        </LegendItem>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.gap,
    rowGap: SPACING.tiny,
    paddingHorizontal: SPACING.small,
  },
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5 },
  label: { flexShrink: 1 },
  swatch: { width: 14, height: 14, borderRadius: 5, borderWidth: 1 },
});
