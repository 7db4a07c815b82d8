import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList } from '../../../components/cards/CardList.js';
import { ListRow } from '../../../components/cards/ListRow.js';
import { Button } from '../../../components/common/Button.js';
import { ButtonRow } from '../../../components/common/ButtonRow.js';
import { FloatingButton } from '../../../components/common/FloatingButton.js';
import { MessageBox } from '../../../components/common/MessageBox.js';
import { SegmentedControl } from '../../../components/common/SegmentedControl.js';
import { SelectableRow } from '../../../components/forms/SelectableRow.js';
import { useCase } from '../../../context/CaseContext.js';
import { formatPence } from '../../../domain/money.js';
import {
  describeReceipts,
  getPaymentBadge,
  getPaymentTitle,
} from '../../../domain/payments/paymentLabels.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { useToast } from '../../../hooks/useToast.js';
import { SPACING } from '../../../styles/tokens.js';
import { ArrearsSummary } from './ArrearsSummary.js';
import { PaymentNotices } from './PaymentNotices.js';
import { ScheduleSheet } from './ScheduleSheet.js';
import { SelectionBar } from './SelectionBar.js';

const FILTER_OPTIONS = [
  { value: 'history', label: 'History' },
  { value: 'short', label: 'Short' },
  { value: 'upcoming', label: 'Upcoming' },
];

const EMPTY_FILTER_MESSAGES = {
  short: 'No payment is short.',
  upcoming: 'Nothing is due after today. Use Schedule to add the payments to come.',
};

function getRowProps(payment, role) {
  return {
    title: getPaymentTitle(payment),
    subtitle: describeReceipts(payment, role),
    value: formatPence(payment.amountDuePence),
    badge: getPaymentBadge(payment, role),
  };
}

function PaymentTools({ createOpener }) {
  const { requireEditAccess } = usePlanAccess();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ButtonRow>
        <Button
          label="Schedule"
          icon="repeat"
          variant="secondary"
          isCompact
          onPress={requireEditAccess('payments', () => setIsSheetOpen(true))}
        />
        <Button
          label="Bank statement"
          icon="download-outline"
          variant="secondary"
          isCompact
          onPress={createOpener('BankImport')}
        />
      </ButtonRow>
      {isSheetOpen && <ScheduleSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export function PaymentList({ overview, createOpener, onFilterChange, onEndReached }) {
  const navigation = useNavigation();
  const { role } = useCase();
  const { canEdit } = usePlanAccess();
  const toast = useToast();
  // Null while rows open the editor instead of being ticked.
  const [selectedIds, setSelectedIds] = useState(null);
  const isSelecting = canEdit && selectedIds !== null;
  const { payments, filter } = overview;

  function startSelection(paymentIds) {
    // A toast would cover the selection bar.
    toast.dismissToast();
    setSelectedIds(paymentIds);
  }

  function togglePayment(paymentId) {
    setSelectedIds((ids) =>
      ids.includes(paymentId) ? ids.filter((id) => id !== paymentId) : [...ids, paymentId],
    );
  }

  function renderPayment(payment) {
    return isSelecting ? (
      <SelectableRow
        {...getRowProps(payment, role)}
        role="checkbox"
        isSelected={selectedIds.includes(payment.id)}
        onPress={() => togglePayment(payment.id)}
      />
    ) : (
      <ListRow
        {...getRowProps(payment, role)}
        onPress={() => navigation.navigate('PaymentEditor', { paymentId: payment.id })}
        onLongPress={canEdit ? () => startSelection([payment.id]) : undefined}
      />
    );
  }

  const header = (
    <>
      <ArrearsSummary totals={overview.totals} chart={overview.chart} role={role} />
      <PaymentTools createOpener={createOpener} />
      {canEdit && <PaymentNotices overview={overview} />}
      <View style={styles.filterRow}>
        <View style={styles.filter}>
          <SegmentedControl
            label="Payments to show"
            options={FILTER_OPTIONS}
            value={filter}
            onChange={onFilterChange}
          />
        </View>
        {canEdit && (
          <Button
            label={isSelecting ? 'Cancel' : 'Select'}
            variant="plain"
            isCompact
            onPress={() => (isSelecting ? setSelectedIds(null) : startSelection([]))}
          />
        )}
      </View>
    </>
  );

  return (
    <>
      <CardList
        items={payments}
        renderItem={renderPayment}
        header={header}
        emptyState={<MessageBox message={EMPTY_FILTER_MESSAGES[filter]} />}
        onEndReached={onEndReached}
      />
      {isSelecting ? (
        <SelectionBar
          payments={payments.filter(({ id }) => selectedIds.includes(id))}
          onSelectAll={() => setSelectedIds(payments.map(({ id }) => id))}
          onClose={() => setSelectedIds(null)}
        />
      ) : (
        <FloatingButton label="Add a payment" onPress={createOpener('PaymentEditor')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filterRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: SPACING.tiny,
  },
  filter: { flexGrow: 1, maxWidth: '100%' },
});
