import { useState } from 'react';
import { CardList } from '../../../components/cards/CardList.js';
import { AppText } from '../../../components/common/AppText.js';
import { Button } from '../../../components/common/Button.js';
import { EmptyState } from '../../../components/common/EmptyState.js';
import { FilterChips } from '../../../components/common/FilterChips.js';
import { MessageBox } from '../../../components/common/MessageBox.js';
import { Screen } from '../../../components/layout/Screen.js';
import {
  EMERGENCY_NUMBER,
  NATIONS,
  SUPPORT_CATEGORIES,
} from '../../../content/supportDirectory.js';
import { createLink } from '../../../domain/tools/links.js';
import { listSupportEntries } from '../../../domain/tools/supportEntries.js';
import { useExternalLink } from '../useExternalLink.js';
import { SupportEntry } from './SupportEntry.js';

const CATEGORY_OPTIONS = [
  { value: 'all', label: 'All' },
  ...Object.entries(SUPPORT_CATEGORIES).map(([value, { label }]) => ({ value, label })),
];

const NATION_OPTIONS = [
  { value: 'all', label: 'Anywhere' },
  ...NATIONS.map((nation) => ({ value: nation, label: nation })),
];

export function SupportScreen({ route }) {
  const [category, setCategory] = useState(route.params?.category ?? 'all');
  const [nation, setNation] = useState('all');
  const { openLink, fallbackSheet } = useExternalLink();

  const header = (
    <>
      <MessageBox
        tone="highlight"
        icon="alert-circle"
        title="In danger now?"
        message={`Call ${EMERGENCY_NUMBER}. If you can't speak and are on a mobile, press 55 when prompted.`}
        actions={[
          {
            label: `Call ${EMERGENCY_NUMBER}`,
            onPress: () => openLink(createLink('call', EMERGENCY_NUMBER)),
          },
        ]}
      />
      <FilterChips
        label="Kind of help"
        options={CATEGORY_OPTIONS}
        value={category}
        onChange={setCategory}
      />
      <FilterChips
        label="Where you live"
        options={NATION_OPTIONS}
        value={nation}
        onChange={setNation}
      />
    </>
  );

  return (
    <Screen title="Support" isScrollable={false}>
      <CardList
        items={listSupportEntries({ category, nation })}
        getHeading={(entry) => SUPPORT_CATEGORIES[entry.category].label}
        renderItem={(entry) => <SupportEntry entry={entry} onOpenLink={openLink} />}
        header={header}
        emptyState={
          <EmptyState
            icon="mail-open"
            title={`Nothing listed for ${nation}`}
            message="Use the phone number or address on your latest letter."
          >
            <Button
              label="Show all kinds of help"
              variant="tinted"
              onPress={() => setCategory('all')}
            />
          </EmptyState>
        }
        footer={
          <AppText variant="secondary">
            {
              "Tallykeep isn't linked to these organisations. Check their websites for opening hours. Calls, texts and websites can show in your phone's history."
            }
          </AppText>
        }
      />
      {fallbackSheet}
    </Screen>
  );
}
