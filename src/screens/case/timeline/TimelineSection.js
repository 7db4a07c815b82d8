import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList } from '../../../components/cards/CardList.js';
import { Button } from '../../../components/common/Button.js';
import { EmptyState } from '../../../components/common/EmptyState.js';
import { FilterChips } from '../../../components/common/FilterChips.js';
import { QueryBoundary } from '../../../components/common/QueryBoundary.js';
import { useCase } from '../../../context/CaseContext.js';
import { formatMonth } from '../../../domain/dates.js';
import { TIMELINE_TYPES } from '../../../domain/timeline/timeline.js';
import { usePagedQuery } from '../../../hooks/useServiceQuery.js';
import { openSection } from '../../../navigation/openSection.js';
import { listTimelineEntries } from '../../../services/timelineService.js';
import { SPACING } from '../../../styles/tokens.js';
import { TimelineRow } from './TimelineRow.js';

// `section` is where such records are added; `all` and `bands` start from the nights.
const FILTERS = [
  { value: 'all', label: 'All', types: TIMELINE_TYPES, section: 'nights' },
  { value: 'nights', label: 'Nights', types: ['nights', 'bandChange'], section: 'nights' },
  { value: 'payments', label: 'Payments', types: ['payment'], section: 'payments' },
  { value: 'calls', label: 'Calls', types: ['call'], section: 'calls' },
  { value: 'documents', label: 'Documents', types: ['document'], section: 'documents' },
  { value: 'letters', label: 'Letters', types: ['letter'], section: 'letters' },
  { value: 'bands', label: 'Band changes', types: ['bandChange'], section: 'nights' },
];

function EmptyTimeline({ filter }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="time"
      accentIcon="trending-up"
      title={filter.value === 'all' ? 'Nothing here yet' : `No ${filter.label.toLowerCase()} yet`}
      message="Your nights, payments, calls, documents and letters line up here in date order, with a marker wherever the band changes."
    >
      <Button
        label={`Go to ${filter.section}`}
        onPress={() => openSection(navigation, filter.section)}
      />
    </EmptyState>
  );
}

function TimelineList({ filter }) {
  const query = usePagedQuery(listTimelineEntries, [useCase().id, { types: filter.types }]);
  return (
    <QueryBoundary query={query}>
      {(entries) => (
        <CardList
          items={entries}
          renderItem={(entry) => <TimelineRow entry={entry} />}
          getHeading={(entry) => formatMonth(entry.date)}
          isStandalone={(entry) => entry.type === 'bandChange'}
          emptyState={<EmptyTimeline filter={filter} />}
          onEndReached={query.loadMore}
        />
      )}
    </QueryBoundary>
  );
}

export function TimelineSection() {
  const [filterValue, setFilterValue] = useState('all');
  const filter = FILTERS.find(({ value }) => value === filterValue);
  return (
    <>
      <View style={styles.filters}>
        <FilterChips label="Show" options={FILTERS} value={filterValue} onChange={setFilterValue} />
      </View>
      <TimelineList key={filterValue} filter={filter} />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.gap },
});
