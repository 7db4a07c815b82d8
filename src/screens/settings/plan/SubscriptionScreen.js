import { SummaryCard } from '../../../components/cards/SummaryCard.js';
import { AppText } from '../../../components/common/AppText.js';
import { Button } from '../../../components/common/Button.js';
import { MessageBox } from '../../../components/common/MessageBox.js';
import { Screen } from '../../../components/layout/Screen.js';
import { PlanFeatureList } from '../../../components/plan/PlanFeatureList.js';
import { useServiceContext, useSetting } from '../../../context/ServiceContext.js';
import { describePlanStatus } from '../../../domain/plan/planLabels.js';
import { findProductPeriod, PERIOD_LABELS } from '../../../domain/plan/planProducts.js';
import { useAction } from '../../../hooks/useAction.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { useStoreActions } from '../../../hooks/useStoreActions.js';
import { openSubscriptionManagement } from '../../../services/planService.js';

const PAYWALL_BUTTON_LABELS = { expired: 'Renew', unconfirmed: 'Check now' };

export function SubscriptionScreen({ navigation }) {
  const context = useServiceContext();
  const entitlement = useSetting('entitlement');
  const { access, canEdit } = usePlanAccess();
  const storeActions = useStoreActions();
  const manageSubscription = useAction(() => openSubscriptionManagement(context));
  const { label, detail } = describePlanStatus(entitlement, access);
  const periodLabel = PERIOD_LABELS[findProductPeriod(entitlement.productId)];
  return (
    <Screen title="Subscription">
      <SummaryCard caption="Tallykeep plan" figure={label} badgeLabel={canEdit && periodLabel}>
        <AppText variant="rowTitle" color="onBrand">
          {detail}
        </AppText>
      </SummaryCard>
      {!canEdit && (
        <Button
          label={PAYWALL_BUTTON_LABELS[access] ?? 'See plans'}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      {access !== 'locked' && (
        <Button
          label="Manage or cancel"
          icon="open-outline"
          variant="secondary"
          onPress={manageSubscription.run}
        />
      )}
      {storeActions.notice && <MessageBox {...storeActions.notice} />}
      <Button
        label="Restore purchases"
        icon="refresh"
        variant="secondary"
        isBusy={storeActions.isRestoring}
        onPress={storeActions.restore}
      />
      <AppText variant="secondary" align="center">
        {`Plans are paid for and cancelled in your ${context.billing.storeName} account. Deleting the app doesn't cancel one.`}
      </AppText>
      <PlanFeatureList />
    </Screen>
  );
}
