import { useNavigation } from '@react-navigation/native';
import { RowGroup } from '../../../components/cards/Card.js';
import { ListRow } from '../../../components/cards/ListRow.js';
import { Sheet } from '../../../components/overlays/Sheet.js';
import { useAppStore, useServiceContext } from '../../../context/ServiceContext.js';
import { useAction } from '../../../hooks/useAction.js';
import { useToast } from '../../../hooks/useToast.js';
import { archiveCase, reopenCase, switchCase } from '../../../services/caseService.js';

export function CaseActionsSheet({ caseRecord, isActive, onClose }) {
  const context = useServiceContext();
  const navigation = useNavigation();
  const toast = useToast();
  const { id: caseId, nickname, archived } = caseRecord;
  const hasOtherOpenCase = useAppStore(({ cases }) =>
    cases.some((other) => other.id !== caseId && !other.archived),
  );

  const changeCase = useAction(async (applyChange, successMessage) => {
    await applyChange(context, caseId);
    onClose();
    toast.showSuccess(successMessage);
  });

  function openScreen(routeName) {
    onClose();
    navigation.navigate(routeName, { caseId });
  }

  return (
    <Sheet title={nickname} onClose={onClose}>
      <RowGroup>
        {!isActive && (
          <ListRow
            icon="swap-horizontal"
            title="Switch to this case"
            subtitle={archived ? 'It stays archived, with its alerts off' : undefined}
            onPress={() => changeCase.run(switchCase, `Switched to ${nickname}`)}
          />
        )}
        <ListRow
          icon="create"
          title="Edit details"
          subtitle="Name, children and reference"
          onPress={() => openScreen('CaseEditor')}
        />
        {archived && (
          <ListRow
            icon="folder-open"
            title="Reopen"
            subtitle="Show it again, and restart its alerts"
            onPress={() => changeCase.run(reopenCase, 'Case reopened')}
          />
        )}
        {!archived && hasOtherOpenCase && (
          <ListRow
            icon="archive"
            title="Archive"
            subtitle="Hide it and stop its alerts. Records are kept."
            onPress={() => changeCase.run(archiveCase, 'Case archived')}
          />
        )}
        <ListRow
          icon="trash"
          tone="error"
          title="Delete"
          subtitle="Remove it and everything in it"
          onPress={() => openScreen('DeleteCase')}
        />
      </RowGroup>
    </Sheet>
  );
}
