import { useNavigation } from '@react-navigation/native';
import { RowGroup } from '../../../components/cards/Card.js';
import { ListRow } from '../../../components/cards/ListRow.js';
import { Sheet } from '../../../components/overlays/Sheet.js';

export function ScheduleSheet({ onClose }) {
  const navigation = useNavigation();

  function openScreen(routeName, params) {
    onClose();
    navigation.navigate(routeName, params);
  }

  return (
    <Sheet title="Schedule" onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="repeat"
          title="Add regular payments"
          subtitle="Weekly to monthly, past or future"
          hasChevron
          onPress={() => openScreen('PaymentSchedule')}
        />
        <ListRow
          icon="swap-vertical"
          title="Change the amount"
          subtitle="From a date onwards"
          hasChevron
          onPress={() => openScreen('AmountChange')}
        />
        <ListRow
          icon="flag"
          title="Opening balance"
          subtitle="Arrears from before your records"
          hasChevron
          onPress={() => openScreen('PaymentEditor', { kind: 'openingBalance' })}
        />
      </RowGroup>
    </Sheet>
  );
}
