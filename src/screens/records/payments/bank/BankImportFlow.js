import { useState } from 'react';
import { selectStatementRows } from '../../../../domain/bank/bankCandidates.js';
import { useBackButton } from '../../../../hooks/useBackButton.js';
import { useIsScreenFocused } from '../../../../hooks/useIsScreenFocused.js';
import { ChooseFileStep } from './ChooseFileStep.js';
import { PreviewStep } from './PreviewStep.js';
import { SelectRowsStep } from './SelectRowsStep.js';

/** The statement lives only in this component's state. A `schedule` form is saved with the import. */
export function BankImportFlow({ schedule, onCancel, onSaved }) {
  const [statement, setStatement] = useState(null);
  const [selectedKeys, setSelectedKeys] = useState(new Set());
  const [isPreviewing, setIsPreviewing] = useState(false);

  function goBack() {
    if (isPreviewing) {
      setIsPreviewing(false);
    } else if (statement) {
      setStatement(null);
      setSelectedKeys(new Set());
    } else {
      onCancel();
    }
  }

  useBackButton(goBack, useIsScreenFocused());

  if (!statement) {
    return <ChooseFileStep schedule={schedule} onBack={goBack} onChosen={setStatement} />;
  }
  if (!isPreviewing) {
    return (
      <SelectRowsStep
        statement={statement}
        selectedKeys={selectedKeys}
        onChange={setSelectedKeys}
        onBack={goBack}
        onContinue={() => setIsPreviewing(true)}
      />
    );
  }
  return (
    <PreviewStep
      selection={{ ...selectStatementRows(statement, selectedKeys), schedule }}
      onBack={goBack}
      onSaved={onSaved}
    />
  );
}
