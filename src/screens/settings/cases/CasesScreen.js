import { useState } from 'react';
import { RowGroup } from '../../../components/cards/Card.js';
import { ListRow } from '../../../components/cards/ListRow.js';
import { AppText } from '../../../components/common/AppText.js';
import { Button } from '../../../components/common/Button.js';
import { SectionHeading } from '../../../components/common/SectionHeading.js';
import { Screen } from '../../../components/layout/Screen.js';
import { useAppStore } from '../../../context/ServiceContext.js';
import { describeCase } from '../../../domain/cases/caseLabels.js';
import { selectActiveCase } from '../../../store/createAppStore.js';
import { CaseActionsSheet } from './CaseActionsSheet.js';

function CaseGroup({ heading, cases, onSelect }) {
  if (cases.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading>{heading}</SectionHeading>
      <RowGroup>
        {cases.map((caseRecord) => (
          <ListRow
            key={caseRecord.id}
            icon={caseRecord.archived ? 'archive' : 'folder'}
            title={caseRecord.nickname}
            subtitle={describeCase(caseRecord)}
            hasChevron
            onPress={() => onSelect(caseRecord.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function CasesScreen({ navigation }) {
  const cases = useAppStore((state) => state.cases);
  const activeCaseId = useAppStore((state) => selectActiveCase(state)?.id);
  const [selectedCaseId, setSelectedCaseId] = useState(null);
  const selectedCase = cases.find(({ id }) => id === selectedCaseId);
  const otherCases = cases.filter(({ id }) => id !== activeCaseId);
  const groups = {
    'In use': cases.filter(({ id }) => id === activeCaseId),
    'Other cases': otherCases.filter(({ archived }) => !archived),
    Archived: otherCases.filter(({ archived }) => archived),
  };
  return (
    <Screen
      title="Cases"
      footer={
        <Button label="Add a case" icon="add" onPress={() => navigation.navigate('CaseEditor')} />
      }
    >
      <AppText color="textSecondary">
        Each case has its own records, documents and letters. Nothing crosses between them.
      </AppText>
      {Object.entries(groups).map(([heading, groupCases]) => (
        <CaseGroup
          key={heading}
          heading={heading}
          cases={groupCases}
          onSelect={setSelectedCaseId}
        />
      ))}
      {selectedCase && (
        <CaseActionsSheet
          caseRecord={selectedCase}
          isActive={selectedCase.id === activeCaseId}
          onClose={() => setSelectedCaseId(null)}
        />
      )}
    </Screen>
  );
}
