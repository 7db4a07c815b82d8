import { useNavigation } from '@react-navigation/native';
import { RowGroup } from '../../../components/cards/Card.js';
import { MessageBox } from '../../../components/common/MessageBox.js';
import { SwitchRow } from '../../../components/forms/SwitchRow.js';
import { getErrorMessage } from '../../../content/errorMessages/index.js';
import { LARGE_PACK_BYTES } from '../../../domain/pack/packSize.js';
import { formatFileSize, formatList } from '../../../domain/text.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';

const MAX_LISTED_MATCH_COUNT = 8;

export function describeContactMatches(matches) {
  const lines = matches
    .slice(0, MAX_LISTED_MATCH_COUNT)
    .map(
      ({ source, reference, labels }) =>
        `${source}${reference ? ` (item ${reference})` : ''} contains your ${formatList(labels)}.`,
    );
  const otherCount = matches.length - lines.length;
  return [...lines, ...(otherCount > 0 ? [`And ${otherCount} more.`] : [])].join('\n');
}

function BlockerBox({ blocker, entries }) {
  const navigation = useNavigation();
  const letterId = entries.find(({ id }) => id === blocker.details.itemKey)?.itemRef.id;
  const openLetter = () => navigation.navigate('LetterEditor', { letterId });
  return (
    <MessageBox
      tone="error"
      message={getErrorMessage(blocker)}
      actions={letterId ? [{ label: 'Finish the letter', onPress: openLetter }] : []}
    />
  );
}

/** What needs attention before building. These stand above the index, where they cannot be missed. */
export function PackWarnings({ preview, onEditStatement }) {
  const navigation = useNavigation();
  const { blocker, entries, contactMatches, estimatedBytes, profile } = preview;
  const isInStatement = contactMatches.some(({ reference }) => !reference);
  return (
    <>
      {blocker && <BlockerBox blocker={blocker} entries={entries} />}
      {contactMatches.length > 0 && (
        <MessageBox
          tone="error"
          icon="location"
          title="Your contact details are in the text"
          message={describeContactMatches(contactMatches)}
          actions={isInStatement ? [{ label: 'Edit the statement', onPress: onEditStatement }] : []}
        />
      )}
      {!blocker && estimatedBytes > LARGE_PACK_BYTES && (
        <MessageBox
          tone="warning"
          title="This is a large pack"
          message={`Over ${formatFileSize(LARGE_PACK_BYTES)}, it may be too big to email or upload. You could split it into two packs.`}
        />
      )}
      {!profile.fullName && (
        <MessageBox
          icon="person"
          message="The cover says who prepared the pack, and your name isn't set yet."
          actions={[{ label: 'Add your name', onPress: () => navigation.navigate('Profile') }]}
        />
      )}
    </>
  );
}

function describeDisclosure(includesContactDetails, { documentCount, isTextChecked }) {
  if (includesContactDetails) {
    return 'Your address, phone and email will be on the cover and in your letters.';
  }
  return [
    'Tallykeep adds no address, phone or email.',
    !isTextChecked &&
      "They aren't saved under Your details, so check your statement and notes for them yourself.",
    documentCount > 0 &&
      'Attached documents may hold them, even under a drawn-on box or in a cropped-off part of a PDF. Check each one.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function PrivacyControls({ includesContactDetails, preview, onChange }) {
  const { canEdit } = usePlanAccess();
  return (
    <>
      <MessageBox
        tone="warning"
        icon="eye"
        title="The other parent may see this"
        message={`Tribunals copy evidence to both parents. ${describeDisclosure(includesContactDetails, preview)}`}
      />
      <RowGroup>
        <SwitchRow
          label="Include my contact details"
          value={includesContactDetails}
          isDisabled={!canEdit}
          onChange={onChange}
        />
      </RowGroup>
    </>
  );
}
