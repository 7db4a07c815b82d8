import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/cards/Card.js';
import { AppText } from '../../../components/common/AppText.js';
import { QueryScreen } from '../../../components/layout/QueryScreen.js';
import { Screen } from '../../../components/layout/Screen.js';
import { useCase } from '../../../context/CaseContext.js';
import { formatShortMonth, getPayerName } from '../../../domain/nights/nightLabels.js';
import { formatCount, formatList } from '../../../domain/text.js';
import { useServiceQuery } from '../../../hooks/useServiceQuery.js';
import { openSection } from '../../../navigation/openSection.js';
import { getNightYear } from '../../../services/nightService.js';
import { SPACING } from '../../../styles/tokens.js';
import { MiniMonth } from './MiniMonth.js';
import { NightLegend } from './NightLegend.js';
import { PeriodStepper } from './PeriodStepper.js';

const TITLE = 'Year view';

// Non-breaking spaces keep each month with its year when the title wraps.
function formatPeriod(months) {
  return [months[0], months.at(-1)]
    .map(({ monthStart }) => formatShortMonth(monthStart).replace(' ', '\u00a0'))
    .join(' to ');
}

function describeTotals(nightCounts, caseRecord) {
  const totals = nightCounts.map((nightCount) => formatCount(nightCount, 'night'));
  const text =
    new Set(totals).size === 1
      ? totals[0]
      : formatList(caseRecord.children.map(({ name }, index) => `${name} ${totals[index]}`));
  return `${text} with ${getPayerName(caseRecord)} in these months`;
}

export function NightYearScreen({ navigation, route }) {
  const caseRecord = useCase();
  const [lastMonthDay, setLastMonthDay] = useState(route.params.date);
  const query = useServiceQuery(getNightYear, [caseRecord.id, lastMonthDay], {
    keepPreviousData: true,
  });
  return (
    <QueryScreen title={TITLE} query={query}>
      {({ months, nightCounts }) => (
        <Screen title={TITLE}>
          <Card style={styles.period}>
            <PeriodStepper
              title={formatPeriod(months)}
              periodName="12 months"
              day={lastMonthDay}
              monthCount={months.length}
              onChange={setLastMonthDay}
            />
            <AppText variant="caption" color="textSecondary" align="center">
              {describeTotals(nightCounts, caseRecord)}
            </AppText>
          </Card>
          <View style={styles.months}>
            {months.map((month) => (
              <MiniMonth
                key={month.monthStart}
                month={month}
                onPress={() => openSection(navigation, 'nights', { date: month.monthStart })}
              />
            ))}
          </View>
          <NightLegend days={months.flatMap((month) => month.days)} />
        </Screen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  period: { gap: SPACING.tiny, paddingHorizontal: SPACING.tiny, paddingVertical: SPACING.small },
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
});
