import { useState } from 'react';
import { CardList } from '../../../../components/cards/CardList.js';
import { ListRow } from '../../../../components/cards/ListRow.js';
import { SummaryCard } from '../../../../components/cards/SummaryCard.js';
import { AppText } from '../../../../components/common/AppText.js';
import { Button } from '../../../../components/common/Button.js';
import { MessageBox } from '../../../../components/common/MessageBox.js';
import { QueryBoundary } from '../../../../components/common/QueryBoundary.js';
import { StepHeader } from '../../../../components/common/StepHeader.js';
import { RadioField } from '../../../../components/forms/RadioField.js';
import { Screen } from '../../../../components/layout/Screen.js';
import { useCase } from '../../../../context/CaseContext.js';
import { useServiceContext } from '../../../../context/ServiceContext.js';
import { describeImportLine, getImportBadge } from '../../../../domain/bank/bankLabels.js';
import { formatShortDay } from '../../../../domain/dates.js';
import { formatPence } from '../../../../domain/money.js';
import { describeCredit, RECEIPT_WORDS } from '../../../../domain/payments/paymentLabels.js';
import { formatCount } from '../../../../domain/text.js';
import { useAction } from '../../../../hooks/useAction.js';
import { useConfirm } from '../../../../hooks/useConfirm.js';
import { useServiceQuery } from '../../../../hooks/useServiceQuery.js';
import { useUndoToast } from '../../../../hooks/useUndoToast.js';
import { previewBankImport, saveBankImport } from '../../../../services/bankImportService.js';
import { undoPaymentEdit } from '../../../../services/paymentRecords.js';
import { createPastStatusOptions } from '../pastStatusOptions.js';
import { ReplacementQuestion } from './ReplacementQuestion.js';

const OMITTED_OPTION = {
  value: 'omitted',
  label: 'Leave them out',
  description: 'You can add them with another file',
};

function PreviewHeader({ preview, answers, onAnswer }) {
  const { role } = useCase();
  const { totals, uncoveredCount, unmatchedCount, afterScheduleCount, addedCreditPence } = preview;
  const creditText = describeCredit(totals);
  return (
    <>
      <StepHeader stepNumber={3} stepCount={3} title="Check before you save" />
      <SummaryCard caption="Arrears after saving" figure={formatPence(totals.arrearsPence)}>
        {creditText && (
          <AppText variant="caption" color="onBrand">
            {creditText}
          </AppText>
        )}
      </SummaryCard>
      {uncoveredCount > 0 && (
        <RadioField
          label={`${formatCount(uncoveredCount, 'payment was', 'payments were')} due outside this file's dates. What happened?`}
          options={[...createPastStatusOptions(RECEIPT_WORDS[role]), OMITTED_OPTION]}
          value={answers.uncoveredStatus}
          onChange={(uncoveredStatus) => onAnswer({ uncoveredStatus })}
        />
      )}
      {preview.unconfirmedTransfers.length > 0 && (
        <ReplacementQuestion
          transfers={preview.unconfirmedTransfers}
          replacedIds={answers.replacedIds}
          onChange={(replacedIds) => onAnswer({ replacedIds })}
        />
      )}
      {unmatchedCount > 0 && (
        <MessageBox
          tone="warning"
          title={`${formatCount(unmatchedCount, 'transaction')} won't be saved`}
          message="Nothing was due by then. Add the earlier payments with Schedule, then import this file again."
        />
      )}
      {addedCreditPence > 0 && (
        <MessageBox
          title={`${formatPence(addedCreditPence)} is more than was due`}
          message="It will be saved as a credit. If it isn't maintenance, go back and untick it."
        />
      )}
      {afterScheduleCount > 0 && (
        <MessageBox
          tone="warning"
          title={`${formatCount(afterScheduleCount, 'transaction')} after your last amount due`}
          message="This money will reduce arrears or become a credit. If maintenance was still due then, add those payments with Schedule first."
        />
      )}
    </>
  );
}

export function PreviewStep({ selection, onBack, onSaved }) {
  const context = useServiceContext();
  const caseId = useCase().id;
  const confirm = useConfirm();
  const showUndoToast = useUndoToast(undoPaymentEdit);
  const [answers, setAnswers] = useState({
    separateKeys: [],
    uncoveredStatus: null,
    replacedIds: null,
  });
  const updateAnswers = (changes) => setAnswers((current) => ({ ...current, ...changes }));
  const request = { ...selection, ...answers };
  const query = useServiceQuery(previewBankImport, [caseId, request], {
    keepPreviousData: true,
    reloadOnChange: false,
  });
  const [isSaved, setIsSaved] = useState(false);
  const save = useAction(async () => {
    const result = await saveBankImport(context, caseId, request);
    setIsSaved(true);
    showUndoToast(`${formatCount(result.importedCount, 'transaction')} saved`, result);
    onSaved();
  });

  async function askIfSeparate({ importKey, amountPence, recordedDate }) {
    const isSeparate = await confirm({
      title: 'Is this different money?',
      message: `Your records already have ${formatPence(amountPence)} on ${formatShortDay(recordedDate)}. If it is the same money, it takes the bank's date and counts once.`,
      confirmLabel: "It's different: add it too",
      cancelLabel: "It's the same money",
    });
    if (isSeparate) {
      updateAnswers({ separateKeys: [...answers.separateKeys, importKey] });
    }
  }

  function renderLine(line) {
    return (
      <ListRow
        title={formatShortDay(line.date)}
        subtitle={describeImportLine(line)}
        value={formatPence(line.amountPence)}
        badge={getImportBadge(line)}
        onPress={line.outcome === 'recorded' ? () => askIfSeparate(line) : undefined}
      />
    );
  }

  const importedCount = query.data?.importedCount ?? 0;
  const footer = (
    <Button
      label={`Save ${formatCount(importedCount, 'transaction')}`}
      isBusy={save.isRunning}
      isDisabled={importedCount === 0 || isSaved}
      onPress={save.run}
    />
  );
  return (
    <Screen title="Bank statement" onBack={onBack} footer={footer} isScrollable={false}>
      <QueryBoundary query={query}>
        {(preview) => (
          <CardList
            tabIndex={0}
            items={preview.lines}
            keyExtractor={({ importKey }) => importKey}
            renderItem={renderLine}
            header={<PreviewHeader preview={preview} answers={answers} onAnswer={updateAnswers} />}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
