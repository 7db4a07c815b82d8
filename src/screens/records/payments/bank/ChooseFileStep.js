import { useState } from 'react';
import { RowGroup } from '../../../../components/cards/Card.js';
import { ListRow } from '../../../../components/cards/ListRow.js';
import { Button } from '../../../../components/common/Button.js';
import { MessageBox } from '../../../../components/common/MessageBox.js';
import { ProgressBar } from '../../../../components/common/ProgressBar.js';
import { StepHeader } from '../../../../components/common/StepHeader.js';
import { Screen } from '../../../../components/layout/Screen.js';
import { getErrorMessage } from '../../../../content/errorMessages/index.js';
import { useCase } from '../../../../context/CaseContext.js';
import { useServiceContext } from '../../../../context/ServiceContext.js';
import { useAction } from '../../../../hooks/useAction.js';
import { pickBankStatement } from '../../../../services/bankImportService.js';

export function ChooseFileStep({ schedule, onBack, onChosen }) {
  const context = useServiceContext();
  const caseId = useCase().id;
  const [error, setError] = useState(null);
  const [progress, setProgress] = useState(null);
  const chooseFile = useAction(
    async () => {
      setError(null);
      setProgress(null);
      onChosen(await pickBankStatement(context, caseId, { schedule, onProgress: setProgress }));
    },
    { onError: setError },
  );
  const footer = (
    <>
      {chooseFile.isRunning && progress !== null && (
        <ProgressBar label="Reading your statement" fraction={progress} />
      )}
      <Button
        label="Choose a CSV file"
        icon="document-text"
        isBusy={chooseFile.isRunning}
        onPress={chooseFile.run}
      />
    </>
  );

  return (
    <Screen title="Bank statement" onBack={onBack} footer={footer}>
      <StepHeader stepNumber={1} stepCount={3} title="Choose your statement" />
      {error && (
        <MessageBox tone="error" title="That file can't be used" message={getErrorMessage(error)} />
      )}
      <RowGroup>
        <ListRow
          icon="download"
          title="Download it as a CSV file"
          subtitle="In your bank's app or website, look for Export or Download transactions."
        />
        <ListRow
          icon="checkbox"
          title="Tick the maintenance"
          subtitle="You see how it meets the amounts due before anything is saved."
        />
        <ListRow
          icon="lock-closed"
          title="The rest stays private"
          subtitle="Tallykeep keeps only the rows you tick. It keeps neither the file nor account numbers."
        />
      </RowGroup>
      <MessageBox
        icon="business"
        message="Reads files from Barclays, Halifax, HSBC, Lloyds, Monzo, Nationwide, NatWest, Revolut, Santander (midata) and Starling, and others with similar headings."
      />
    </Screen>
  );
}
