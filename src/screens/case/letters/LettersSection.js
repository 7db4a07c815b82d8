import { useNavigation } from '@react-navigation/native';
import { CardList } from '../../../components/cards/CardList.js';
import { ListRow } from '../../../components/cards/ListRow.js';
import { Button } from '../../../components/common/Button.js';
import { EmptyPage } from '../../../components/common/EmptyState.js';
import { FloatingButton } from '../../../components/common/FloatingButton.js';
import { QueryBoundary } from '../../../components/common/QueryBoundary.js';
import { LETTER_TEMPLATES } from '../../../content/letters/index.js';
import { useCase } from '../../../context/CaseContext.js';
import { formatDay } from '../../../domain/dates.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { usePagedQuery } from '../../../hooks/useServiceQuery.js';
import { listLetters } from '../../../services/letterService.js';

function LetterRow({ letter }) {
  const navigation = useNavigation();
  const { icon, title } = LETTER_TEMPLATES[letter.templateKey];
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={
        letter.status === 'draft'
          ? `Last changed ${formatDay(letter.letterDate)}`
          : `Sent ${formatDay(letter.sentDate)}`
      }
      hasChevron
      onPress={() => navigation.navigate('LetterEditor', { letterId: letter.id })}
    />
  );
}

export function LettersSection() {
  const navigation = useNavigation();
  const { requireEditAccess } = usePlanAccess();
  const query = usePagedQuery(listLetters, [useCase().id]);
  const openTemplates = requireEditAccess('letters', () => navigation.navigate('NewLetter'));
  return (
    <QueryBoundary query={query}>
      {(letters) =>
        letters.length === 0 ? (
          <EmptyPage
            icon="mail"
            accentIcon="create"
            title="No letters yet"
            message="Answer a few questions and get a clear letter to the service, with your own figures in it."
          >
            <Button label="Write a letter" icon="add" onPress={openTemplates} />
          </EmptyPage>
        ) : (
          <>
            <CardList
              items={letters}
              getHeading={(letter) => (letter.status === 'draft' ? 'Drafts' : 'Sent')}
              renderItem={(letter) => <LetterRow letter={letter} />}
              onEndReached={query.loadMore}
            />
            <FloatingButton label="Write a letter" onPress={openTemplates} />
          </>
        )
      }
    </QueryBoundary>
  );
}
