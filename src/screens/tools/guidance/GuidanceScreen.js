import { useState } from 'react';
import { CardList } from '../../../components/cards/CardList.js';
import { Button } from '../../../components/common/Button.js';
import { EmptyState } from '../../../components/common/EmptyState.js';
import { FilterChips } from '../../../components/common/FilterChips.js';
import { SegmentedControl } from '../../../components/common/SegmentedControl.js';
import { SearchField } from '../../../components/forms/TextField.js';
import { Screen } from '../../../components/layout/Screen.js';
import { TOPIC_NAMES } from '../../../content/guidance/index.js';
import { listArticles } from '../../../domain/tools/guidanceSearch.js';
import { formatCount } from '../../../domain/text.js';
import { ArticleRow } from './ArticleRow.js';

const ROLE_OPTIONS = [
  { value: 'all', label: 'Everyone' },
  { value: 'payer', label: 'I pay' },
  { value: 'receiver', label: 'I receive' },
];

const TOPIC_OPTIONS = [
  { value: 'all', label: 'All topics' },
  ...TOPIC_NAMES.map((topic) => ({ value: topic, label: topic })),
];

export function GuidanceScreen({ navigation }) {
  const [query, setQuery] = useState('');
  const [role, setRole] = useState('all');
  const [topic, setTopic] = useState('all');
  const articles = listArticles({ query, role, topic });
  const isSearching = query.trim() !== '';

  function clearFilters() {
    setQuery('');
    setRole('all');
    setTopic('all');
  }

  return (
    <Screen title="Guidance" isScrollable={false}>
      <CardList
        items={articles}
        getHeading={(article) =>
          isSearching ? `${formatCount(articles.length, 'guide')} found` : article.topic
        }
        renderItem={(article) => <ArticleRow article={article} />}
        header={
          <>
            <SearchField label="Search guides" value={query} onChange={setQuery} />
            <SegmentedControl
              label="Guides for"
              options={ROLE_OPTIONS}
              value={role}
              onChange={setRole}
            />
            {!isSearching && (
              <FilterChips
                label="Topic"
                options={TOPIC_OPTIONS}
                value={topic}
                onChange={setTopic}
              />
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon="search"
            title="No guides match"
            message="Try a different word, such as arrears, nights or appeal."
          >
            <Button label="Show all guides" variant="tinted" onPress={clearFilters} />
            <Button
              label="Find someone to ask"
              variant="plain"
              onPress={() => navigation.navigate('Support')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
