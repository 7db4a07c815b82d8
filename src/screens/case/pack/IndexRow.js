import { ListRow } from '../../../components/cards/ListRow.js';
import { RowGroup } from '../../../components/cards/Card.js';
import { AppText } from '../../../components/common/AppText.js';
import { IconButton } from '../../../components/common/IconButton.js';
import { Sheet } from '../../../components/overlays/Sheet.js';
import { describeEntry, getEntryIcon } from './packLabels.js';

/** With `isReordering`, arrows call `onMove(toIndex)`. Otherwise the row calls `onPress`. */
export function IndexRow({ entry, index, entryCount, isReordering, onMove, onPress }) {
  const { reference, title } = entry;
  if (isReordering) {
    const arrows = (
      <>
        <IconButton
          icon="arrow-up"
          label={`Move ${reference}, ${title}, up`}
          isDisabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={`Move ${reference}, ${title}, down`}
          isDisabled={index === entryCount - 1}
          onPress={() => onMove(index + 1)}
        />
      </>
    );
    return (
      <ListRow
        title={title}
        subtitle={entry.itemRef.id ? `Item ${reference} · ${entry.dateText}` : `Item ${reference}`}
        accessory={arrows}
      />
    );
  }
  const subtitle = describeEntry(entry);
  return (
    <ListRow
      icon={getEntryIcon(entry)}
      title={title}
      subtitle={subtitle}
      label={`${title}, ${subtitle}, ${reference}`}
      trailing={
        <AppText variant="small" color="textSecondary">
          {reference}
        </AppText>
      }
      onPress={onPress}
    />
  );
}

export function IndexEntrySheet({ entry, entryCount, onMove, onRemove, onClose }) {
  const closeAfter = (action) => () => {
    action();
    onClose();
  };
  return (
    <Sheet title={entry.title} onClose={onClose}>
      <RowGroup>
        <ListRow icon="arrow-up" title="Move to the start" onPress={closeAfter(() => onMove(0))} />
        <ListRow
          icon="arrow-down"
          title="Move to the end"
          onPress={closeAfter(() => onMove(entryCount - 1))}
        />
        <ListRow
          icon="remove-circle"
          tone="error"
          title="Leave out of this pack"
          onPress={closeAfter(onRemove)}
        />
      </RowGroup>
    </Sheet>
  );
}
