import { useNavigation } from '@react-navigation/native';
import { RowGroup } from '../../components/cards/Card.js';
import { ListRow } from '../../components/cards/ListRow.js';
import { SectionHeading } from '../../components/common/SectionHeading.js';
import { useCase } from '../../context/CaseContext.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { openSection } from '../../navigation/openSection.js';
import { hasRecords } from '../../services/homeService.js';

const FIRST_STEPS = [
  {
    section: 'documents',
    icon: 'hourglass',
    title: 'Had a decision letter?',
    subtitle: 'Add it to see your deadline.',
  },
  {
    section: 'nights',
    icon: 'moon',
    title: 'Fill in past nights',
    subtitle: 'A usual pattern adds a year at once.',
  },
  {
    section: 'payments',
    icon: 'cash',
    title: 'Fill in past payments',
    subtitle: 'Use a schedule or a bank statement.',
  },
];

export function NoRecordsCard() {
  const navigation = useNavigation();
  const { data: caseHasRecords = true } = useServiceQuery(hasRecords, [useCase().id]);
  if (caseHasRecords) {
    return null;
  }
  return (
    <>
      <SectionHeading>No records yet</SectionHeading>
      <RowGroup>
        {FIRST_STEPS.map(({ section, ...rowProps }) => (
          <ListRow
            key={section}
            {...rowProps}
            hasChevron
            onPress={() => openSection(navigation, section)}
          />
        ))}
      </RowGroup>
    </>
  );
}
