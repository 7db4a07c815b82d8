import { useState } from 'react';
import { QueryScreen } from '../../../components/layout/QueryScreen.js';
import { useCase } from '../../../context/CaseContext.js';
import { useServiceContext, useToday } from '../../../context/ServiceContext.js';
import { createEmptyDraft } from '../../../domain/pack/packSchemas.js';
import { useAutosave } from '../../../hooks/useAutosave.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { useServiceQuery } from '../../../hooks/useServiceQuery.js';
import { getPackDraft, savePackDraft } from '../../../services/packDraftService.js';
import { BuildStep } from './BuildStep.js';
import { IndexStep } from './IndexStep.js';
import { PurposeStep } from './PurposeStep.js';
import { SelectionStep } from './SelectionStep.js';
import { usePackBuild } from './usePackBuild.js';

const STEP_COMPONENTS = { 1: PurposeStep, 2: SelectionStep, 3: IndexStep };

function PackBuilder({ savedDraft }) {
  const context = useServiceContext();
  const caseId = useCase().id;
  const today = useToday();
  const { canEdit, requireEditAccess } = usePlanAccess();
  const [draft, setDraft] = useState(() => savedDraft ?? createEmptyDraft(today));
  const autosave = useAutosave((value) => savePackDraft(context, caseId, value));
  const { build, startBuild, closeBuild } = usePackBuild(caseId, autosave.flushSave);

  function updateDraft(changes) {
    const nextDraft = { ...draft, ...changes };
    setDraft(nextDraft);
    // Without a plan the user can still step through a draft to read it.
    if (canEdit) {
      autosave.scheduleSave(nextDraft);
    }
  }

  const buildItems = requireEditAccess('pack', (itemRefs) => {
    updateDraft({ itemRefs });
    startBuild({ ...draft, itemRefs });
  });

  function returnToIndex() {
    closeBuild();
    // A finished pack has replaced the draft, so this saves it again.
    updateDraft({ stepNumber: 3 });
  }

  if (build) {
    return (
      <BuildStep
        build={build}
        itemRefs={draft.itemRefs}
        onBuild={buildItems}
        onReturn={returnToIndex}
      />
    );
  }
  const Step = STEP_COMPONENTS[draft.stepNumber];
  return (
    <Step draft={draft} saveError={autosave.error} onChange={updateDraft} onBuild={buildItems} />
  );
}

export function PackBuilderScreen() {
  const query = useServiceQuery(getPackDraft, [useCase().id], { reloadOnChange: false });
  return (
    <QueryScreen title="Dispute pack" query={query}>
      {(savedDraft) => <PackBuilder savedDraft={savedDraft} />}
    </QueryScreen>
  );
}
