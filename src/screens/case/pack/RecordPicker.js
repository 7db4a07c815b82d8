import { useNavigation } from '@react-navigation/native';
import { CardList } from '../../../components/cards/CardList.js';
import { AppText } from '../../../components/common/AppText.js';
import { Button } from '../../../components/common/Button.js';
import { ButtonRow } from '../../../components/common/ButtonRow.js';
import { EmptyState } from '../../../components/common/EmptyState.js';
import { QueryBoundary } from '../../../components/common/QueryBoundary.js';
import { SelectableRow } from '../../../components/forms/SelectableRow.js';
import { useCase } from '../../../context/CaseContext.js';
import { getItemKey } from '../../../domain/pack/packItems.js';
import { formatInteger } from '../../../domain/text.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { usePagedQuery } from '../../../hooks/useServiceQuery.js';
import { listPackCandidates } from '../../../services/packSelectionService.js';
import { BuilderFooter, BuilderFrame } from './BuilderFrame.js';
import { describeEntry, getEntryIcon, ITEM_ICONS, RECORD_TYPE_LABELS } from './packLabels.js';

const PERIOD_TEXTS = {
  hint: 'Each one gets its own page. A band or an arrears total needs the whole record instead.',
  emptyMessage: 'There are none in this period. Go back to choose other dates.',
};

const PICKER_TEXTS = {
  document: {
    hint: 'Each document goes in page for page. Your own notes on it are left out.',
    emptyMessage: 'Add a decision, a letter or a photo, and it will appear here.',
    addAction: { label: 'Add a document', routeName: 'DocumentEditor' },
  },
  letter: {
    hint: 'Each letter goes in whole. One that you have not marked as sent is labelled as a draft.',
    emptyMessage: 'Letters that you write in Tallykeep will appear here.',
    addAction: { label: 'Write a letter', routeName: 'NewLetter' },
  },
  night: PERIOD_TEXTS,
  payment: PERIOD_TEXTS,
  call: PERIOD_TEXTS,
};

function NoCandidates({ type }) {
  const navigation = useNavigation();
  const { requireEditAccess } = usePlanAccess();
  const { emptyMessage, addAction } = PICKER_TEXTS[type];
  return (
    <EmptyState icon={ITEM_ICONS[type]} title="Nothing to choose yet" message={emptyMessage}>
      {addAction && (
        <Button
          label={addAction.label}
          icon="add"
          variant="tinted"
          onPress={requireEditAccess('pack', () => navigation.navigate(addAction.routeName))}
        />
      )}
    </EmptyState>
  );
}

/** Ticks single records of `type`. `onSetChosen(itemRefs, isChosen)` applies each change at once. */
export function RecordPicker({ type, period, chosenRefs, onSetChosen, onClose }) {
  const { canEdit } = usePlanAccess();
  const query = usePagedQuery(
    listPackCandidates,
    [useCase().id, type, period],
    ({ entries }) => entries.length,
  );
  const chosenKeys = new Set(chosenRefs.map(getItemKey));

  function renderEntry(entry) {
    const isChosen = chosenKeys.has(entry.id);
    return (
      <SelectableRow
        role="checkbox"
        icon={getEntryIcon(entry)}
        title={entry.title}
        subtitle={describeEntry(entry)}
        badge={entry.isIncomplete ? { label: 'Unfinished', tone: 'warning' } : null}
        isSelected={isChosen}
        isDisabled={!canEdit}
        onPress={() => onSetChosen([entry.itemRef], !isChosen)}
      />
    );
  }

  function renderHeader(allItemRefs) {
    const buttonProps = { variant: 'secondary', isCompact: true, isDisabled: !canEdit };
    return (
      <>
        <AppText variant="secondary">{PICKER_TEXTS[type].hint}</AppText>
        <ButtonRow>
          <Button
            label="Select all"
            onPress={() => onSetChosen(allItemRefs, true)}
            {...buttonProps}
          />
          <Button label="Clear" onPress={() => onSetChosen(chosenRefs, false)} {...buttonProps} />
        </ButtonRow>
      </>
    );
  }

  const summary = `${formatInteger(chosenRefs.length)} chosen`;
  return (
    <BuilderFrame
      title={RECORD_TYPE_LABELS[type]}
      isScrollable={false}
      footer={<BuilderFooter label="Done" summary={summary} onPress={onClose} />}
      onBack={onClose}
    >
      <QueryBoundary query={query}>
        {({ entries, allItemRefs }) => (
          <CardList
            items={entries}
            renderItem={renderEntry}
            header={entries.length + chosenRefs.length > 0 && renderHeader(allItemRefs)}
            emptyState={<NoCandidates type={type} />}
            onEndReached={query.loadMore}
          />
        )}
      </QueryBoundary>
    </BuilderFrame>
  );
}
