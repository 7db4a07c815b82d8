import { View } from 'react-native';
import { SummaryCard } from '../../../components/cards/SummaryCard.js';
import { AppText } from '../../../components/common/AppText.js';
import { createThemedStyles } from '../../../context/ThemeContext.js';
import { formatMonth } from '../../../domain/dates.js';
import { formatPence } from '../../../domain/money.js';
import { describeCredit, RECEIPT_WORDS } from '../../../domain/payments/paymentLabels.js';
import { SPACING } from '../../../styles/tokens.js';

const BAR_HEIGHT = 46;

function describeChart({ months }, role) {
  const { verb } = RECEIPT_WORDS[role];
  const monthTexts = months
    .filter(({ duePence, paidPence }) => duePence > 0 || paidPence > 0)
    .map(
      ({ firstDay, duePence, paidPence }) =>
        `${formatMonth(firstDay)}: ${formatPence(paidPence)} of ${formatPence(duePence)}`,
    );
  return [`Amounts ${verb} against amounts due, by month`, ...monthTexts].join('. ');
}

function PaymentChart({ chart, role }) {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={describeChart(chart, role)} style={styles.chart}>
      {chart.months.map(({ firstDay, dueFraction, paidFraction }) => (
        <View key={firstDay} style={styles.month}>
          <View style={styles.plot}>
            <View style={[styles.bar, styles.dueBar, { height: dueFraction * BAR_HEIGHT }]} />
            <View style={[styles.bar, { height: paidFraction * BAR_HEIGHT }]} />
          </View>
          <AppText variant="small" color="onBrand" align="center" maxFontSizeMultiplier={1.2}>
            {formatMonth(firstDay)[0]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function ChartTotal({ label, pence, swatchStyle }) {
  const styles = useStyles();
  return (
    <View style={styles.total}>
      <View style={[styles.swatch, swatchStyle]} />
      <AppText variant="small" color="onBrand" maxFontSizeMultiplier={1.5}>
        {`${label} ${formatPence(pence)}`}
      </AppText>
    </View>
  );
}

export function ArrearsSummary({ totals, chart, role }) {
  const styles = useStyles();
  const creditText = describeCredit(totals);
  return (
    <SummaryCard caption="Arrears from your records" figure={formatPence(totals.arrearsPence)}>
      {creditText && (
        <AppText variant="caption" color="onBrand">
          {creditText}
        </AppText>
      )}
      {chart.duePence > 0 && (
        <>
          <PaymentChart chart={chart} role={role} />
          <View style={styles.totals}>
            <ChartTotal label="Due" pence={chart.duePence} swatchStyle={styles.dueBar} />
            <ChartTotal label={RECEIPT_WORDS[role].label} pence={chart.paidPence} />
          </View>
        </>
      )}
    </SummaryCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: 'row', gap: 6, marginTop: SPACING.tiny },
  month: { flex: 1, gap: 2 },
  plot: { height: BAR_HEIGHT },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderRadius: 6,
    backgroundColor: colors.onBrand,
  },
  dueBar: { minHeight: 2, backgroundColor: colors.onBrandTrack },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
  total: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 3, backgroundColor: colors.onBrand },
}));
