import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../../components/cards/Card.js';
import { SegmentedControl } from '../../../components/common/SegmentedControl.js';
import { FieldFrame } from '../../../components/forms/FieldFrame.js';
import { SwitchRow } from '../../../components/forms/SwitchRow.js';
import { AmountField } from '../../../components/forms/TextField.js';
import { useCase } from '../../../context/CaseContext.js';
import { listNightsTexts } from '../../../domain/tools/calculatorForm.js';
import { MAX_CHILD_COUNT } from '../../../domain/cases/caseSchema.js';
import { SPACING } from '../../../styles/tokens.js';
import { CountStepper, NightsStepper } from './StepperRow.js';

const INCOME_LABEL = "Paying parent's gross income";

const PERIOD_OPTIONS = [
  { value: 'weekly', label: 'Weekly' },
  { value: 'yearly', label: 'Yearly' },
];

export function IncomeField({ values, error, onChange }) {
  return (
    <FieldFrame
      label={INCOME_LABEL}
      error={error}
      hint={
        values.receivesBenefits
          ? "Income isn't used while a listed benefit is switched on."
          : 'Before tax, after pension contributions.'
      }
    >
      <View style={styles.incomeRow}>
        <View style={styles.amount}>
          <AmountField
            label={INCOME_LABEL}
            isLabelHidden
            maxFontSizeMultiplier={1.3}
            value={values.incomeText}
            isDisabled={values.receivesBenefits}
            onChange={(incomeText) => onChange({ incomeText })}
          />
        </View>
        <View style={styles.period}>
          <SegmentedControl
            label="Income period"
            options={PERIOD_OPTIONS}
            value={values.incomePeriod}
            onChange={(incomePeriod) => onChange({ incomePeriod })}
          />
        </View>
      </View>
    </FieldFrame>
  );
}

export function ChildrenFields({ values, nightsErrors, onChange }) {
  const caseChildren = useCase().children;
  const nightsTexts = listNightsTexts(values);

  function getNightsLabel(index) {
    if (nightsTexts.length === 1) {
      return 'Nights a year';
    }
    const matchesCase = caseChildren.length === values.childCount;
    return `Nights for ${matchesCase ? caseChildren[index].name : `child ${index + 1}`}`;
  }

  function setNightsText(changedIndex, changedText) {
    onChange({
      nightsTexts: nightsTexts.map((text, index) => (index === changedIndex ? changedText : text)),
    });
  }

  return (
    <RowGroup>
      <CountStepper
        label="Children in the case"
        value={values.childCount}
        minimum={1}
        maximum={MAX_CHILD_COUNT}
        onChange={(childCount) => onChange({ childCount })}
      />
      <CountStepper
        label="Other children at home"
        value={values.otherChildCount}
        minimum={0}
        maximum={MAX_CHILD_COUNT}
        onChange={(otherChildCount) => onChange({ otherChildCount })}
      />
      {nightsTexts.map((text, index) => (
        <NightsStepper
          key={index}
          label={getNightsLabel(index)}
          value={text}
          error={nightsErrors[index]}
          onChange={(changedText) => setNightsText(index, changedText)}
        />
      ))}
      {values.childCount > 1 && (
        <SwitchRow
          label="Nights differ by child"
          value={values.hasNightsPerChild}
          onChange={(hasNightsPerChild) => onChange({ hasNightsPerChild })}
        />
      )}
    </RowGroup>
  );
}

export function BenefitsSwitch({ values, onChange }) {
  return (
    <SwitchRow
      label="Paying parent gets a listed benefit"
      hint="Such as State Pension, or Universal Credit with no earnings"
      value={values.receivesBenefits}
      onChange={(receivesBenefits) => onChange({ receivesBenefits })}
    />
  );
}

const styles = StyleSheet.create({
  incomeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.small,
  },
  amount: { flexGrow: 1, flexBasis: 160 },
  period: { flexGrow: 1, flexBasis: 160, marginBottom: SPACING.tiny },
});
