import { useState } from 'react';
import { CardList } from '../../../components/cards/CardList.js';
import { Button } from '../../../components/common/Button.js';
import { EmptyState } from '../../../components/common/EmptyState.js';
import { SegmentedControl } from '../../../components/common/SegmentedControl.js';
import { SearchField } from '../../../components/forms/TextField.js';
import { Screen } from '../../../components/layout/Screen.js';
import { listArticles } from '../../../domain/guidanceSearch.js';
import { formatCount } from '../../../domain/text.js';
import { ArticleRow } from './ArticleRow.js';

const ROLE_OPTIONS = [
  { value: 'all', label: 'Everyone' },
  { value: 'payer', label: 'I pay' },
  { value: 'receiver', label: 'I receive' },
];

export function GuidanceScreen({ navigation }) {
  const [query, setQuery] = useState('');
  const [role, setRole] = useState('all');
  const articles = listArticles({ query, role });
  const isSearching = query.trim() !== '';

  function clearFilters() {
    setQuery('');
    setRole('all');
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
            <SearchField label="Search the guides" value={query} onChange={setQuery} />
            <SegmentedControl
              label="Guides for"
              options={ROLE_OPTIONS}
              value={role}
              onChange={setRole}
            />
          </>
        }
        emptyState={
          <EmptyState
            icon="search"
            title="No guides found"
            message="Try a different word, such as arrears, nights or appeal."
          >
            <Button label="Show all guides" onPress={clearFilters} />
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
