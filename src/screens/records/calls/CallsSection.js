import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { CardList } from '../../../components/cards/CardList.js';
import { Button } from '../../../components/common/Button.js';
import { EmptyPage, EmptyState } from '../../../components/common/EmptyState.js';
import { FloatingButton } from '../../../components/common/FloatingButton.js';
import { QueryBoundary } from '../../../components/common/QueryBoundary.js';
import { SearchField } from '../../../components/forms/TextField.js';
import { useCase } from '../../../context/CaseContext.js';
import { formatMonth, toDay } from '../../../domain/dates.js';
import { useCurrentTimestamp } from '../../../hooks/useCurrentTimestamp.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { usePagedQuery } from '../../../hooks/useServiceQuery.js';
import { getCallLog } from '../../../services/callService.js';
import { CallRow } from './CallRow.js';

function NoCalls({ onAdd }) {
  return (
    <EmptyPage
      icon="call"
      accentIcon="create"
      title="No calls yet"
      message="Note who you spoke to and what they promised, while it's still fresh."
    >
      <Button label="Add a call" icon="add" onPress={onAdd} />
    </EmptyPage>
  );
}

export function CallsSection() {
  const navigation = useNavigation();
  const caseId = useCase().id;
  const now = useCurrentTimestamp();
  const { requireEditAccess } = usePlanAccess();
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery(getCallLog, [caseId, searchText], ({ calls }) => calls.length);
  const addCall = requireEditAccess('calls', () => navigation.navigate('CallEditor'));

  function renderCall(call) {
    const openCall = () => navigation.navigate('CallEditor', { callId: call.id });
    return <CallRow call={call} now={now} onPress={openCall} />;
  }

  function renderLog({ calls, hasCalls }) {
    if (!hasCalls) {
      return <NoCalls onAdd={addCall} />;
    }
    return (
      <>
        <CardList
          items={calls}
          renderItem={renderCall}
          getHeading={(call) => formatMonth(toDay(call.at))}
          header={<SearchField label="Search calls" value={searchText} onChange={setSearchText} />}
          emptyState={
            <EmptyState
              icon="search"
              title="No calls match"
              message="Try a name, a department or one word from your notes."
            >
              <Button label="Show all calls" variant="tinted" onPress={() => setSearchText('')} />
            </EmptyState>
          }
          onEndReached={query.loadMore}
        />
        <FloatingButton label="Add a call" onPress={addCall} />
      </>
    );
  }

  return <QueryBoundary query={query}>{renderLog}</QueryBoundary>;
}
