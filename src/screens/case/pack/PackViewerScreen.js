import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { RowGroup } from '../../../components/cards/Card.js';
import { ListRow } from '../../../components/cards/ListRow.js';
import { AppText } from '../../../components/common/AppText.js';
import { IconButton } from '../../../components/common/IconButton.js';
import { QueryScreen } from '../../../components/layout/QueryScreen.js';
import { Screen } from '../../../components/layout/Screen.js';
import { Sheet } from '../../../components/overlays/Sheet.js';
import { PACK_PURPOSES } from '../../../content/packPurposes.js';
import { useCase } from '../../../context/CaseContext.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { useAction } from '../../../hooks/useAction.js';
import { useConfirm } from '../../../hooks/useConfirm.js';
import { useDeletion } from '../../../hooks/useDeletion.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { useServiceQuery } from '../../../hooks/useServiceQuery.js';
import { openSection } from '../../../navigation/openSection.js';
import { getPackDraft } from '../../../services/packDraftService.js';
import { copyPackToDraft, deletePack, getPack } from '../../../services/packService.js';
import { describePackFile } from './packLabels.js';
import { SharePackButton } from './SharePackButton.js';

const REPLACE_DRAFT_QUESTION = {
  title: 'Replace your unfinished pack?',
  message: 'You have another pack under way. Its statement and choices will be deleted.',
  confirmLabel: 'Replace it',
  isDestructive: true,
};

function PackActionsSheet({ pack, onClose }) {
  const context = useServiceContext();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { requireEditAccess } = usePlanAccess();

  const copy = useAction(async () => {
    if (!(await getPackDraft(context, pack.caseId)) || (await confirm(REPLACE_DRAFT_QUESTION))) {
      await copyPackToDraft(context, pack.caseId, pack.id);
      // The builder that made this pack may still be open underneath, holding its old state.
      openSection(navigation, 'pack');
      navigation.navigate('PackBuilder');
    }
  });
  const deletion = useDeletion({
    title: 'Delete this pack?',
    message:
      "The PDF and its statement will be deleted from this phone. Your records and documents stay. This can't be undone.",
    successMessage: 'Pack deleted',
    async onDelete() {
      await deletePack(context, pack.caseId, pack.id);
      openSection(navigation, 'pack');
    },
  });

  return (
    <Sheet title="This pack" onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="copy"
          title="Make a new version"
          subtitle="Starts from this statement and these items"
          onPress={requireEditAccess('pack', copy.run)}
        />
        <ListRow
          icon="trash"
          tone="error"
          title="Delete pack"
          onPress={requireEditAccess('pack', deletion.run)}
        />
      </RowGroup>
    </Sheet>
  );
}

function PackViewer({ pack }) {
  const { PdfViewer } = useServiceContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = PACK_PURPOSES[pack.purpose].packName;
  const privacyText = pack.includesContactDetails ? ' · Has your contact details' : '';
  const footer = (
    <>
      <AppText variant="small" color="textSecondary" align="center">
        {`${describePackFile(pack)}${privacyText}`}
      </AppText>
      <SharePackButton packId={pack.id} />
    </>
  );
  return (
    <Screen
      title={title}
      isScrollable={false}
      footer={footer}
      headerAction={
        <IconButton icon="ellipsis-horizontal" label="More" onPress={() => setIsSheetOpen(true)} />
      }
    >
      <PdfViewer key={pack.filePath} path={pack.filePath} label={title} />
      {isSheetOpen && <PackActionsSheet pack={pack} onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}

export function PackViewerScreen({ route }) {
  const query = useServiceQuery(getPack, [useCase().id, route.params.packId], {
    reloadOnChange: false,
  });
  return (
    <QueryScreen title="Dispute pack" query={query}>
      {(pack) => <PackViewer pack={pack} />}
    </QueryScreen>
  );
}
