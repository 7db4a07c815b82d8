import { useState } from 'react';
import { QueryScreen } from '../../../components/layout/QueryScreen.js';
import { useCase } from '../../../context/CaseContext.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { useServiceQuery } from '../../../hooks/useServiceQuery.js';
import { getLetterState } from '../../../services/letterDraftService.js';
import { listLetterProblems } from '../../../services/letterService.js';
import { LetterDetailsStep } from './LetterDetailsStep.js';
import { LetterReader } from './LetterReader.js';
import { LetterTextStep } from './LetterTextStep.js';

function getInitialStep(letter, { canEdit, isNew }) {
  if (letter.status === 'final' || !canEdit) {
    return 'reader';
  }
  return isNew || listLetterProblems(letter).length > 0 ? 'details' : 'text';
}

const STEP_COMPONENTS = { details: LetterDetailsStep, text: LetterTextStep, reader: LetterReader };

function LetterEditor({ initialState, isNew }) {
  const context = useServiceContext();
  const { canEdit } = usePlanAccess();
  const [{ step, visitCount, ...letterState }, setEditorState] = useState(() => ({
    ...initialState,
    step: getInitialStep(initialState.letter, { canEdit, isNew }),
    visitCount: 0,
  }));
  const { caseId, id: letterId } = letterState.letter;

  /** Each step starts from the letter as it is stored. */
  async function openStep(nextStep) {
    setEditorState({
      ...(await getLetterState(context, caseId, letterId)),
      step: nextStep,
      visitCount: visitCount + 1,
    });
  }

  const Step = STEP_COMPONENTS[step];
  return <Step key={visitCount} {...letterState} openStep={openStep} />;
}

/** An `isNew` param starts at the questions, even when their defaults make a complete letter. */
export function LetterEditorScreen({ route }) {
  const query = useServiceQuery(getLetterState, [useCase().id, route.params.letterId], {
    reloadOnChange: false,
  });
  return (
    <QueryScreen title="Letter" query={query}>
      {(state) => <LetterEditor initialState={state} isNew={route.params.isNew} />}
    </QueryScreen>
  );
}
