import { useEffect, useEffectEvent, useState } from 'react';
import { RowGroup } from '../../../components/cards/Card.js';
import { ListRow } from '../../../components/cards/ListRow.js';
import { AppText } from '../../../components/common/AppText.js';
import { Screen } from '../../../components/layout/Screen.js';
import { Sheet } from '../../../components/overlays/Sheet.js';
import { ReadOnlyBanner } from '../../../components/plan/ReadOnlyBanner.js';
import { LETTER_TEMPLATES } from '../../../content/letters/index.js';
import { useCase } from '../../../context/CaseContext.js';
import { useServiceContext, useToday } from '../../../context/ServiceContext.js';
import { formatDay } from '../../../domain/dates.js';
import { getDeadlineBadge } from '../../../domain/documents/documentLabels.js';
import { useAction } from '../../../hooks/useAction.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { getRecordRoute } from '../../../navigation/getRecordRoute.js';
import { replaceWithRoute } from '../../../navigation/replaceWithRoute.js';
import { startLetter } from '../../../services/letterDraftService.js';
import { listChallengeableDecisions } from '../../../services/letterFactsService.js';

function DecisionSheet({ decisions, onChoose, onClose }) {
  const today = useToday();
  return (
    <Sheet title="Which decision?" onClose={onClose}>
      <RowGroup>
        {decisions.map(({ id, title, documentDate, deadlineDate }) => (
          <ListRow
            key={id}
            icon="document-text"
            title={title}
            subtitle={formatDay(documentDate)}
            badge={deadlineDate && getDeadlineBadge(deadlineDate, today)}
            onPress={() => onChoose(id)}
          />
        ))}
        <ListRow icon="add" title="A different decision" onPress={() => onChoose(null)} />
      </RowGroup>
    </Sheet>
  );
}

/** With a `templateKey` param it goes straight on to that template's draft. */
export function NewLetterScreen({ navigation, route }) {
  const context = useServiceContext();
  const caseId = useCase().id;
  const { canEdit } = usePlanAccess();
  const [decisions, setDecisions] = useState([]);

  // A null documentId means that the user has declined the listed decisions.
  const openDraft = useAction(async ({ templateKey, documentId }) => {
    const needsDecision = templateKey === 'reconsideration' && documentId === undefined;
    const candidates = needsDecision ? await listChallengeableDecisions(context, caseId) : [];
    setDecisions(candidates);
    if (candidates.length === 0) {
      const letterId = await startLetter(context, caseId, { templateKey, documentId });
      // A decision may already have had its draft.
      replaceWithRoute(navigation, getRecordRoute('letter', letterId), { isNew: !documentId });
    }
  });

  const openRequestedDraft = useEffectEvent(
    () => route.params?.templateKey && openDraft.run(route.params),
  );
  useEffect(() => {
    if (canEdit) {
      openRequestedDraft();
    }
  }, [canEdit]);

  return (
    <Screen title="Write a letter">
      <ReadOnlyBanner />
      <AppText color="textSecondary">
        Choose what you want to say. You can change every word before you send it.
      </AppText>
      <RowGroup>
        {Object.entries(LETTER_TEMPLATES).map(([templateKey, { icon, title, description }]) => (
          <ListRow
            key={templateKey}
            icon={icon}
            title={title}
            subtitle={description}
            hasChevron
            isDisabled={!canEdit}
            onPress={() => openDraft.run({ templateKey })}
          />
        ))}
      </RowGroup>
      {decisions.length > 0 && (
        <DecisionSheet
          decisions={decisions}
          onChoose={(documentId) => openDraft.run({ templateKey: 'reconsideration', documentId })}
          onClose={() => setDecisions([])}
        />
      )}
    </Screen>
  );
}
