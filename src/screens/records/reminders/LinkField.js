import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { RowGroup } from '../../../components/cards/Card.js';
import { ListRow } from '../../../components/cards/ListRow.js';
import { Button } from '../../../components/common/Button.js';
import { IconButton } from '../../../components/common/IconButton.js';
import { FieldFrame } from '../../../components/forms/FieldFrame.js';
import { LINKED_TYPE_ICONS } from '../../../domain/reminders/reminderLabels.js';
import { getRecordRoute } from '../../../navigation/getRecordRoute.js';
import { replaceWithRoute } from '../../../navigation/replaceWithRoute.js';
import { LinkPickerSheet } from './LinkPickerSheet.js';

function LinkedRecordRow({ link, isSaved, onRemove }) {
  const navigation = useNavigation();
  const route = getRecordRoute(link.linkedType, link.linkedId);
  // The record replaces this editor, whose values would be stale after an edit to the record.
  const openRecord = () => replaceWithRoute(navigation, route);
  return (
    <RowGroup>
      <ListRow
        icon={LINKED_TYPE_ICONS[link.linkedType]}
        title={link.title}
        subtitle={link.subtitle}
        hasChevron={isSaved}
        onPress={isSaved ? openRecord : null}
        accessory={onRemove && <IconButton icon="close" label="Remove link" onPress={onRemove} />}
      />
    </RowGroup>
  );
}

/** `value` is a link target or null. The record with `savedLinkedId` can be opened. */
export function LinkField({ value, onChange, savedLinkedId, isRemovable }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectLink(link) {
    setIsPickerOpen(false);
    onChange(link);
  }

  return (
    <FieldFrame
      label="Linked to"
      isOptional={isRemovable}
      hint={value && `Deleting this ${value.linkedType} also deletes the reminder.`}
    >
      {value ? (
        <LinkedRecordRow
          link={value}
          isSaved={value.linkedId === savedLinkedId}
          onRemove={isRemovable ? () => onChange(null) : null}
        />
      ) : (
        <Button
          label="Link a record"
          icon="link"
          variant="tinted"
          isCompact
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <LinkPickerSheet onSelect={selectLink} onClose={() => setIsPickerOpen(false)} />
      )}
    </FieldFrame>
  );
}
