import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../../components/cards/Card.js';
import { ListRow } from '../../../components/cards/ListRow.js';
import { AppText } from '../../../components/common/AppText.js';
import { MessageBox } from '../../../components/common/MessageBox.js';
import { SectionHeading } from '../../../components/common/SectionHeading.js';
import { describeBandNights, RATES } from '../../../content/rateText.js';
import { convertWeeklyToMonthly } from '../../../domain/calculator.js';
import { getCalculationSection } from '../../../domain/tools/calculatorForm.js';
import {
  describeBandReduction,
  describeCalculationStep,
} from '../../../domain/tools/calculatorLabels.js';
import { formatPence } from '../../../domain/money.js';
import { SPACING } from '../../../styles/tokens.js';

function AmountLine({ label, amountPence, isTotal = false }) {
  return (
    <View accessible style={styles.line}>
      <AppText variant={isTotal ? 'label' : 'caption'} style={styles.lineLabel}>
        {label}
      </AppText>
      <AppText variant="label">{formatPence(amountPence)}</AppText>
    </View>
  );
}

function StepGroup({ steps, totalLabel, totalPence }) {
  return (
    <RowGroup>
      {steps.map((step) => (
        <AmountLine
          key={step.type}
          label={describeCalculationStep(step)}
          amountPence={step.amountPence}
        />
      ))}
      <AmountLine label={totalLabel} amountPence={totalPence} isTotal />
    </RowGroup>
  );
}

function CalculationSteps({ calculationSteps }) {
  const income = getCalculationSection(calculationSteps, 'income');
  const isIncomeAdjusted = income.steps.some((step) => step.type !== 'weeklyIncome');
  return (
    <>
      <SectionHeading>How we got there</SectionHeading>
      {isIncomeAdjusted && <StepGroup {...income} totalLabel="Weekly income used" />}
      <StepGroup
        {...getCalculationSection(calculationSteps, 'maintenance')}
        totalLabel="Each week"
      />
    </>
  );
}

function BandComparison({ rows }) {
  return (
    <>
      <SectionHeading>If the nights changed</SectionHeading>
      <AppText variant="secondary">The weekly amount with every child in the same band.</AppText>
      <RowGroup>
        {rows.map(({ band, weeklyPence, isCurrent }) => (
          <ListRow
            key={band.label}
            title={describeBandNights(band)}
            subtitle={describeBandReduction(band)}
            value={formatPence(weeklyPence)}
            badge={isCurrent ? { label: 'Your figure' } : null}
          />
        ))}
      </RowGroup>
    </>
  );
}

function FeeRow({ title, feeText, weeklyPence }) {
  return (
    <ListRow
      title={title}
      subtitle={`${feeText}. About ${formatPence(convertWeeklyToMonthly(weeklyPence))} a month.`}
      value={formatPence(weeklyPence)}
    />
  );
}

function CollectAndPay({ payerWeeklyPence, receiverWeeklyPence }) {
  return (
    <>
      <SectionHeading>With Collect and Pay fees</SectionHeading>
      <AppText variant="secondary">
        The weekly amounts if the service collects the money. Direct Pay has no fees.
      </AppText>
      <RowGroup>
        <FeeRow
          title="Paying parent pays"
          feeText={`${RATES.payerFee} added`}
          weeklyPence={payerWeeklyPence}
        />
        <FeeRow
          title="Receiving parent gets"
          feeText={`${RATES.receiverFee} taken off`}
          weeklyPence={receiverWeeklyPence}
        />
      </RowGroup>
    </>
  );
}

export function EstimateDetails({ estimate, onOpenArticle }) {
  return (
    <>
      <CalculationSteps calculationSteps={estimate.calculationSteps} />
      {estimate.hasTopBandNights && (
        <MessageBox
          title="Is day-to-day care equal?"
          message="If it is, nothing is due. That is a separate test, and nights alone don't settle it."
          actions={[{ label: 'Read about equal care', onPress: () => onOpenArticle('equal-care') }]}
        />
      )}
      {estimate.isIncomeCapped && (
        <MessageBox
          message={`The service ignores income above ${RATES.incomeCap} a week. The receiving parent can ask a court for a top-up.`}
        />
      )}
      <BandComparison rows={estimate.bandComparison} />
      {estimate.weeklyPence > 0 && <CollectAndPay {...estimate.collectAndPay} />}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.gap,
    paddingVertical: SPACING.gap,
  },
  lineLabel: { flexGrow: 1, flexShrink: 1, flexBasis: '60%' },
});
