import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { CardList } from '../../../components/cards/CardList.js';
import { Button } from '../../../components/common/Button.js';
import { EmptyPage, EmptyState } from '../../../components/common/EmptyState.js';
import { FilterChips } from '../../../components/common/FilterChips.js';
import { FloatingButton } from '../../../components/common/FloatingButton.js';
import { QueryBoundary } from '../../../components/common/QueryBoundary.js';
import { SearchField } from '../../../components/forms/TextField.js';
import { useCase } from '../../../context/CaseContext.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { usePagedQuery, useServiceQuery } from '../../../hooks/useServiceQuery.js';
import { listDocuments } from '../../../services/documentService.js';
import { AddFilesSheet } from './AddFilesSheet.js';
import { DocumentRow } from './DocumentRow.js';

const ADD_LABEL = 'Add a document';
const EMPTY_FILTER = { kind: null, searchText: '' };
const KIND_OPTIONS = [
  { value: null, label: 'All' },
  { value: 'decision', label: 'Decisions' },
  { value: 'received', label: 'Letters received' },
  { value: 'evidence', label: 'Evidence' },
  { value: 'other', label: 'Other' },
];

function DocumentList({ caseId }) {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const query = usePagedQuery(listDocuments, [caseId, filter]);
  const header = (
    <>
      <SearchField
        label="Search documents"
        value={filter.searchText}
        onChange={(searchText) => setFilter({ ...filter, searchText })}
      />
      <FilterChips
        label="Type of document"
        options={KIND_OPTIONS}
        value={filter.kind}
        onChange={(kind) => setFilter({ ...filter, kind })}
      />
    </>
  );
  const emptyState = (
    <EmptyState
      icon="search"
      title="No documents match"
      message="The search looks at titles and notes."
    >
      <Button label="Show all documents" variant="tinted" onPress={() => setFilter(EMPTY_FILTER)} />
    </EmptyState>
  );
  return (
    <QueryBoundary query={query}>
      {(documents) => (
        <CardList
          items={documents}
          header={header}
          emptyState={emptyState}
          getHeading={({ documentDate }) => documentDate.slice(0, 4)}
          renderItem={(document) => <DocumentRow document={document} />}
          onEndReached={query.loadMore}
        />
      )}
    </QueryBoundary>
  );
}

export function DocumentsSection() {
  const navigation = useNavigation();
  const { id: caseId } = useCase();
  const { requireEditAccess } = usePlanAccess();
  const newestQuery = useServiceQuery(listDocuments, [caseId, EMPTY_FILTER, 1]);
  const [isAdding, setIsAdding] = useState(false);
  const startAdding = requireEditAccess('documents', () => setIsAdding(true));

  function renderContent([newestDocument]) {
    return newestDocument ? (
      <>
        <DocumentList caseId={caseId} />
        <FloatingButton label={ADD_LABEL} onPress={startAdding} />
      </>
    ) : (
      <EmptyPage
        icon="document-text"
        accentIcon="camera"
        title="No documents yet"
        message="Keep letters and evidence together. Add a decision letter and you'll see how long you have to challenge it."
      >
        <Button label={ADD_LABEL} icon="add" onPress={startAdding} />
      </EmptyPage>
    );
  }

  return (
    <>
      <QueryBoundary query={newestQuery}>{renderContent}</QueryBoundary>
      {isAdding && (
        <AddFilesSheet
          title={ADD_LABEL}
          onPicked={(pickedFiles) => navigation.navigate('DocumentEditor', { pickedFiles })}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
