import { useNavigation } from '@react-navigation/native';
import { CardList } from '../../../components/cards/CardList.js';
import { Card } from '../../../components/cards/Card.js';
import { ListRow } from '../../../components/cards/ListRow.js';
import { Button } from '../../../components/common/Button.js';
import { ButtonRow } from '../../../components/common/ButtonRow.js';
import { EmptyPage } from '../../../components/common/EmptyState.js';
import { QueryBoundary } from '../../../components/common/QueryBoundary.js';
import { PACK_PURPOSES } from '../../../content/packPurposes.js';
import { useCase } from '../../../context/CaseContext.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { formatTimestamp } from '../../../domain/dates.js';
import { useAction } from '../../../hooks/useAction.js';
import { useConfirm } from '../../../hooks/useConfirm.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { usePagedQuery } from '../../../hooks/useServiceQuery.js';
import { discardPackDraft } from '../../../services/packDraftService.js';
import { getPackOverview } from '../../../services/packService.js';
import { STEP_COUNT } from './BuilderFrame.js';
import { describePackFile } from './packLabels.js';

const DISCARD_DRAFT_QUESTION = {
  title: 'Discard this unfinished pack?',
  message: 'Its statement and choices will be deleted. Your records stay as they are.',
  confirmLabel: 'Discard',
  isDestructive: true,
};

function DraftCard({ draft, onContinue }) {
  const context = useServiceContext();
  const caseId = useCase().id;
  const confirm = useConfirm();
  const { requireEditAccess } = usePlanAccess();
  const discard = useAction(async () => {
    if (await confirm(DISCARD_DRAFT_QUESTION)) {
      await discardPackDraft(context, caseId);
    }
  });
  return (
    <Card>
      <ListRow
        icon="create"
        tone="highlight"
        title={PACK_PURPOSES[draft.purpose]?.label ?? 'New pack'}
        subtitle={`Unfinished · Step ${draft.stepNumber} of ${STEP_COUNT}`}
      />
      <ButtonRow>
        <Button
          label="Discard"
          variant="secondary"
          isCompact
          onPress={requireEditAccess('pack', discard.run)}
        />
        <Button label="Continue" isCompact onPress={onContinue} />
      </ButtonRow>
    </Card>
  );
}

export function PackSection() {
  const navigation = useNavigation();
  const { requireEditAccess } = usePlanAccess();
  const query = usePagedQuery(getPackOverview, [useCase().id], ({ packs }) => packs.length);
  const openBuilder = () => navigation.navigate('PackBuilder');
  const startButton = (
    <Button label="Start a pack" icon="add" onPress={requireEditAccess('pack', openBuilder)} />
  );

  function renderPack(pack) {
    const { icon, packName } = PACK_PURPOSES[pack.purpose];
    return (
      <ListRow
        icon={icon}
        title={packName}
        subtitle={`${formatTimestamp(pack.createdAt)}\n${describePackFile(pack)}`}
        hasChevron
        onPress={() => navigation.navigate('PackViewer', { packId: pack.id })}
      />
    );
  }

  return (
    <QueryBoundary query={query}>
      {({ draft, packs }) =>
        !draft && packs.length === 0 ? (
          <EmptyPage
            icon="albums"
            accentIcon="ribbon"
            title="Your evidence in one PDF"
            message="A cover, your statement, an index and the records you choose, with the figures worked out and every page numbered."
          >
            {startButton}
          </EmptyPage>
        ) : (
          <CardList
            items={packs}
            renderItem={renderPack}
            getHeading={() => 'Past packs'}
            header={draft ? <DraftCard draft={draft} onContinue={openBuilder} /> : startButton}
            onEndReached={query.loadMore}
          />
        )
      }
    </QueryBoundary>
  );
}
