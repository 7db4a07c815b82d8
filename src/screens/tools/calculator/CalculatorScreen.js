import { useState } from 'react';
import { RowGroup } from '../../../components/cards/Card.js';
import { SummaryCard } from '../../../components/cards/SummaryCard.js';
import { AppText } from '../../../components/common/AppText.js';
import { SectionHeading } from '../../../components/common/SectionHeading.js';
import { Screen, ScrollPage } from '../../../components/layout/Screen.js';
import {
  BENEFITS_HELP,
  CALCULATOR_DISCLAIMER,
  CALCULATOR_HELP,
} from '../../../content/calculatorHelp.js';
import { RATE_TABLE_DATE_TEXT } from '../../../content/rateText.js';
import { useCase } from '../../../context/CaseContext.js';
import {
  createCalculatorValues,
  evaluateCalculatorValues,
} from '../../../domain/tools/calculatorForm.js';
import { RATE_TYPE_LABELS } from '../../../domain/tools/calculatorLabels.js';
import { formatPence } from '../../../domain/money.js';
import { BenefitsSwitch, ChildrenFields, IncomeField } from './CalculatorFields.js';
import { HelpRow } from './HelpRow.js';
import { EstimateDetails } from './EstimateDetails.js';
import { LoggedNightsButton } from './LoggedNightsButton.js';

// Past this scroll offset the summary card's figure is out of view, so the title shows it.
const SUMMARY_HIDDEN_OFFSET = 80;

function EstimateCard({ estimate, hasError }) {
  const prompt = hasError ? 'Check the figures below' : 'Enter an income to see the amount';
  return (
    <SummaryCard
      caption="Estimated maintenance"
      badgeLabel={estimate && RATE_TYPE_LABELS[estimate.rateType]}
      figure={estimate ? formatPence(estimate.weeklyPence) : '£–'}
      unit="a week"
    >
      <AppText variant="rowTitle" color="onBrand" aria-live="polite">
        {estimate ? `About ${formatPence(estimate.monthlyPence)} a month` : prompt}
      </AppText>
    </SummaryCard>
  );
}

export function CalculatorScreen({ navigation }) {
  const caseChildCount = useCase().children.length;
  const [values, setValues] = useState(() => createCalculatorValues(caseChildCount));
  const [isSummaryHidden, setIsSummaryHidden] = useState(false);
  const { estimate, incomeError, nightsErrors } = evaluateCalculatorValues(values);

  const updateValues = (changes) => setValues((current) => ({ ...current, ...changes }));
  const openArticle = (articleId) => navigation.push('Article', { articleId });

  return (
    <Screen
      title={
        isSummaryHidden && estimate ? `${formatPence(estimate.weeklyPence)} a week` : 'Calculator'
      }
      isScrollable={false}
    >
      <ScrollPage
        keyboardDismissMode="on-drag"
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setIsSummaryHidden(nativeEvent.contentOffset.y > SUMMARY_HIDDEN_OFFSET)
        }
      >
        <EstimateCard estimate={estimate} hasError={[incomeError, ...nightsErrors].some(Boolean)} />
        <IncomeField values={values} error={incomeError} onChange={updateValues} />
        <ChildrenFields values={values} nightsErrors={nightsErrors} onChange={updateValues} />
        <LoggedNightsButton onChange={updateValues} />
        <RowGroup>
          <BenefitsSwitch values={values} onChange={updateValues} />
          <HelpRow topic={BENEFITS_HELP} onOpenArticle={openArticle} />
        </RowGroup>
        {estimate && <EstimateDetails estimate={estimate} onOpenArticle={openArticle} />}
        <AppText variant="secondary">{`${RATE_TABLE_DATE_TEXT} ${CALCULATOR_DISCLAIMER}`}</AppText>
        <SectionHeading>Help with the figures</SectionHeading>
        <RowGroup>
          {CALCULATOR_HELP.map((topic) => (
            <HelpRow key={topic.title} topic={topic} onOpenArticle={openArticle} />
          ))}
        </RowGroup>
      </ScrollPage>
    </Screen>
  );
}
