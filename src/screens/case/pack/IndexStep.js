import { useState } from 'react';
import { CardList } from '../../../components/cards/CardList.js';
import { Button } from '../../../components/common/Button.js';
import { QueryScreen } from '../../../components/layout/QueryScreen.js';
import { useCase } from '../../../context/CaseContext.js';
import { getItemKey, moveItem, removeItems } from '../../../domain/pack/packItems.js';
import { formatCount, formatFileSize } from '../../../domain/text.js';
import { useAction } from '../../../hooks/useAction.js';
import { useConfirm } from '../../../hooks/useConfirm.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { useServiceQuery } from '../../../hooks/useServiceQuery.js';
import { getPackPreview } from '../../../services/packSelectionService.js';
import { BuilderFooter, BuilderFrame, BuilderHeading } from './BuilderFrame.js';
import { IndexEntrySheet, IndexRow } from './IndexRow.js';
import { describeContactMatches, PackWarnings, PrivacyControls } from './PackChecks.js';

// Under a longer index, the privacy reminder would be off the screen.
const MAX_ENTRIES_ABOVE_PRIVACY = 4;

function createDisclosureQuestion(contactMatches) {
  return {
    title: 'Include your contact details?',
    message: `${describeContactMatches(contactMatches)}\n\nThe other parent may be sent a copy.`,
    confirmLabel: 'Make it anyway',
    cancelLabel: 'Go back',
    isDestructive: true,
  };
}

/** The preview lags behind the draft, and must not bring back an item that was just left out. */
function listChosenEntries(entries, itemRefs) {
  const chosenKeys = new Set(itemRefs?.map(getItemKey));
  return itemRefs ? entries.filter(({ id }) => chosenKeys.has(id)) : entries;
}

function IndexPreview({ draft, preview, saveError, onChange, onBuild }) {
  const confirm = useConfirm();
  const { canEdit } = usePlanAccess();
  const [isReordering, setIsReordering] = useState(false);
  const [openEntry, setOpenEntry] = useState(null);
  const { contactMatches, estimatedBytes } = preview;
  const entries = listChosenEntries(preview.entries, draft.itemRefs);
  const itemRefs = entries.map(({ itemRef }) => itemRef);
  const findIndex = (entry) => entries.findIndex(({ id }) => id === entry.id);
  const moveEntry = (entry, toIndex) =>
    onChange({ itemRefs: moveItem(itemRefs, findIndex(entry), toIndex) });

  const makePdf = useAction(async () => {
    const needsConsent = contactMatches.length > 0 && !draft.includesContactDetails;
    if (!needsConsent || (await confirm(createDisclosureQuestion(contactMatches)))) {
      onBuild(itemRefs);
    }
  });

  const isPrivacyFirst = entries.length > MAX_ENTRIES_ABOVE_PRIVACY;
  const privacyControls = !isReordering && (
    <PrivacyControls
      includesContactDetails={draft.includesContactDetails}
      preview={preview}
      onChange={(includesContactDetails) => onChange({ includesContactDetails })}
    />
  );
  const header = (
    <>
      <BuilderHeading stepNumber={3} title="Check the index" />
      <PackWarnings preview={preview} onEditStatement={() => onChange({ stepNumber: 1 })} />
      {isPrivacyFirst && privacyControls}
    </>
  );
  const reorderButton = canEdit && entries.length > 1 && (
    <Button
      label={isReordering ? 'Done' : 'Reorder'}
      variant="tinted"
      isCompact
      onPress={() => setIsReordering(!isReordering)}
    />
  );
  const footer = (
    <BuilderFooter
      label="Make the PDF"
      summary={`${formatCount(entries.length, 'item')} · about ${formatFileSize(estimatedBytes)}`}
      error={saveError}
      isDisabled={Boolean(preview.blocker)}
      onPress={makePdf.run}
    />
  );
  return (
    <BuilderFrame
      isScrollable={false}
      headerAction={reorderButton}
      footer={footer}
      onBack={() => onChange({ stepNumber: 2 })}
    >
      <CardList
        items={entries}
        header={header}
        footer={!isPrivacyFirst && privacyControls}
        renderItem={(entry) => (
          <IndexRow
            entry={entry}
            index={findIndex(entry)}
            entryCount={entries.length}
            isReordering={isReordering && canEdit}
            onMove={(toIndex) => moveEntry(entry, toIndex)}
            onPress={canEdit ? () => setOpenEntry(entry) : null}
          />
        )}
      />
      {openEntry && (
        <IndexEntrySheet
          entry={openEntry}
          entryCount={entries.length}
          onMove={(toIndex) => moveEntry(openEntry, toIndex)}
          onRemove={() => onChange({ itemRefs: removeItems(itemRefs, [openEntry.itemRef]) })}
          onClose={() => setOpenEntry(null)}
        />
      )}
    </BuilderFrame>
  );
}

export function IndexStep(props) {
  const query = useServiceQuery(getPackPreview, [useCase().id, props.draft], {
    keepPreviousData: true,
  });
  return (
    <QueryScreen title="Dispute pack" query={query}>
      {(preview) => <IndexPreview {...props} preview={preview} />}
    </QueryScreen>
  );
}
