import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/common/Button.js';
import { EmptyPage } from '../../../components/common/EmptyState.js';
import { QueryBoundary } from '../../../components/common/QueryBoundary.js';
import { useCase } from '../../../context/CaseContext.js';
import { RECEIPT_WORDS } from '../../../domain/payments/paymentLabels.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { usePagedQuery } from '../../../hooks/useServiceQuery.js';
import { getPaymentOverview } from '../../../services/paymentService.js';
import { PaymentList } from './PaymentList.js';

function NoPaymentsPage({ role, createOpener }) {
  return (
    <EmptyPage
      icon="cash"
      accentIcon="repeat"
      title="No payments yet"
      message={`Keep what was due beside what you ${RECEIPT_WORDS[role].verb}. A schedule fills in years at once, and can read your bank statement.`}
    >
      <Button label="Set up a schedule" icon="repeat" onPress={createOpener('PaymentSchedule')} />
      <Button
        label="Add a payment"
        icon="add"
        variant="secondary"
        onPress={createOpener('PaymentEditor')}
      />
      <Button
        label="Enter an opening balance"
        variant="plain"
        isCompact
        onPress={createOpener('PaymentEditor', { kind: 'openingBalance' })}
      />
    </EmptyPage>
  );
}

export function PaymentsSection() {
  const navigation = useNavigation();
  const { id: caseId, role } = useCase();
  const { requireEditAccess } = usePlanAccess();
  const [filter, setFilter] = useState('history');
  const query = usePagedQuery(getPaymentOverview, [caseId, filter], (data) => data.payments.length);

  function createOpener(routeName, params) {
    return requireEditAccess('payments', () => navigation.navigate(routeName, params));
  }

  return (
    <QueryBoundary query={query}>
      {(overview) =>
        overview.hasPayments ? (
          <PaymentList
            overview={overview}
            createOpener={createOpener}
            onFilterChange={setFilter}
            onEndReached={query.loadMore}
          />
        ) : (
          <NoPaymentsPage role={role} createOpener={createOpener} />
        )
      }
    </QueryBoundary>
  );
}
