import { useEffect, useEffectEvent } from 'react';
import { FormField } from '../../../components/forms/FormField.js';
import { FormScreen } from '../../../components/forms/FormScreen.js';
import { QueryScreen } from '../../../components/layout/QueryScreen.js';
import { useCase } from '../../../context/CaseContext.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { getDocumentInput } from '../../../domain/documents/documentSchema.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { useRecordForm } from '../../../hooks/useRecordForm.js';
import { useServiceQuery } from '../../../hooks/useServiceQuery.js';
import { useToast } from '../../../hooks/useToast.js';
import { createDocument, getDocument, updateDocument } from '../../../services/documentService.js';
import { DocumentFields } from './DocumentFields.js';
import { PagesField } from './PagesField.js';
import { useFileStaging } from './useFileStaging.js';

const EDIT_TITLE = 'Edit document';

// The date starts empty: a default of today would put a decision's deadline too late.
const EMPTY_DOCUMENT = {
  files: [],
  kind: null,
  decisionType: null,
  decisionStage: null,
  documentDate: null,
  noticeDate: null,
  customDeadlineDate: null,
  hasDeadlineReminders: true,
  title: '',
  note: '',
};

function DocumentForm({ title, defaultValues, pickedFiles = [], onSave, onSaved }) {
  const toast = useToast();
  const { canEdit } = usePlanAccess();
  const form = useRecordForm({
    defaultValues,
    onSave: saveWhenStaged,
    onSaved,
    successMessage: 'Document saved',
  });
  const staging = useFileStaging(form);
  const addInitialFiles = useEffectEvent(() => staging.addFiles(pickedFiles));

  useEffect(() => {
    addInitialFiles();
  }, []);

  function saveWhenStaged(values) {
    if (staging.progress || staging.rotatePhoto.isRunning) {
      toast.showInfo('Your pages are still being added. Save again in a moment.');
      return false;
    }
    return onSave(values);
  }

  return (
    <FormScreen title={title} form={form} isReadOnly={!canEdit}>
      <FormField form={form} name="files" component={PagesField} staging={staging} />
      <DocumentFields form={form} />
    </FormScreen>
  );
}

function SavedDocumentForm({ caseId, documentId }) {
  const context = useServiceContext();
  const query = useServiceQuery(getDocument, [caseId, documentId], { reloadOnChange: false });
  return (
    <QueryScreen title={EDIT_TITLE} query={query}>
      {(document) => (
        <DocumentForm
          title={EDIT_TITLE}
          defaultValues={getDocumentInput(document)}
          onSave={(values) => updateDocument(context, caseId, documentId, values)}
        />
      )}
    </QueryScreen>
  );
}

/** Edits the document of the `documentId` param, or makes a new one from `pickedFiles`. */
export function DocumentEditorScreen({ navigation, route }) {
  const { documentId, pickedFiles } = route.params ?? {};
  const context = useServiceContext();
  const { id: caseId } = useCase();
  if (documentId) {
    return <SavedDocumentForm caseId={caseId} documentId={documentId} />;
  }
  return (
    <DocumentForm
      title="Add a document"
      defaultValues={EMPTY_DOCUMENT}
      pickedFiles={pickedFiles}
      onSave={(values) => createDocument(context, caseId, values)}
      onSaved={(newDocumentId) => navigation.replace('Document', { documentId: newDocumentId })}
    />
  );
}
