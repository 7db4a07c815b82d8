import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card } from '../../../components/cards/Card.js';
import { AppText } from '../../../components/common/AppText.js';
import { DeleteButton } from '../../../components/common/DeleteButton.js';
import { IconButton } from '../../../components/common/IconButton.js';
import { SectionHeading } from '../../../components/common/SectionHeading.js';
import { QueryScreen } from '../../../components/layout/QueryScreen.js';
import { Screen } from '../../../components/layout/Screen.js';
import { ReadOnlyBanner } from '../../../components/plan/ReadOnlyBanner.js';
import { useCase } from '../../../context/CaseContext.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { formatDay } from '../../../domain/dates.js';
import {
  DECISION_TYPE_LABELS,
  describeFiles,
  DOCUMENT_KIND_LABELS,
} from '../../../domain/documents/documentLabels.js';
import { useDeletion } from '../../../hooks/useDeletion.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { useServiceQuery } from '../../../hooks/useServiceQuery.js';
import { deleteDocument, getDocument } from '../../../services/documentService.js';
import { DeadlineSummary } from './DeadlineSummary.js';
import { DocumentPages } from './DocumentPages.js';
import { StageCard } from './StageCard.js';

function DeleteDocumentButton({ document }) {
  const context = useServiceContext();
  const navigation = useNavigation();
  const deletion = useDeletion({
    title: 'Delete this document?',
    message: `Its ${describeFiles(document.files)} and any reminders for it will be deleted from Tallykeep. Packs you've already made keep their copy. This can't be undone.`,
    successMessage: 'Document deleted',
    async onDelete() {
      // Leaving first keeps this screen from reloading a record that no longer exists.
      navigation.goBack();
      await deleteDocument(context, document.caseId, document.id);
    },
  });
  return <DeleteButton label="Delete document" onPress={deletion.run} />;
}

function DocumentDetails({ document }) {
  const { id: documentId, files } = document;
  const navigation = useNavigation();
  const { canEdit, requireEditAccess } = usePlanAccess();
  const kindLabel = DOCUMENT_KIND_LABELS[document.kind];
  const details = [
    DECISION_TYPE_LABELS[document.decisionType],
    formatDay(document.documentDate),
    describeFiles(files),
  ];
  const editDocument = requireEditAccess('documents', () =>
    navigation.navigate('DocumentEditor', { documentId }),
  );
  return (
    <Screen
      title={kindLabel}
      headerAction={<IconButton icon="pencil" label="Edit document" onPress={editDocument} />}
    >
      <ReadOnlyBanner />
      <View>
        <SectionHeading>{document.title}</SectionHeading>
        <AppText variant="secondary">{details.filter(Boolean).join(' · ')}</AppText>
      </View>
      {document.deadlineDate && <DeadlineSummary decision={document} />}
      {document.decisionStage && <StageCard decision={document} />}
      <DocumentPages files={files} />
      {document.note && (
        <Card>
          <AppText variant="label">Note</AppText>
          <AppText selectable>{document.note}</AppText>
        </Card>
      )}
      {canEdit && <DeleteDocumentButton document={document} />}
    </Screen>
  );
}

export function DocumentScreen({ route }) {
  const { id: caseId } = useCase();
  const query = useServiceQuery(getDocument, [caseId, route.params.documentId]);
  return (
    <QueryScreen title="Document" query={query}>
      {(document) => <DocumentDetails document={document} />}
    </QueryScreen>
  );
}
