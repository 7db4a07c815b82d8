import { useNavigation } from '@react-navigation/native';
import { useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../content/errorMessages/index.js';
import { PLAN_FEATURES, WHOLE_PLAN } from '../../content/planFeatures.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { useStoreActions } from '../../hooks/useStoreActions.js';
import { listProducts } from '../../services/planService.js';
import { SPACING } from '../../styles/tokens.js';
import { Card } from '../cards/Card.js';
import { SummaryCard } from '../cards/SummaryCard.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { Icon } from '../common/Icon.js';
import { MessageBox } from '../common/MessageBox.js';
import { LoadingState } from '../common/QueryBoundary.js';
import { ScrollPage } from '../layout/Screen.js';
import { PlanFeatureList } from './PlanFeatureList.js';
import { ProductOffer } from './ProductOffer.js';

function FeatureCard({ title, benefits }) {
  return (
    <SummaryCard caption="With a Tallykeep plan" figure={title}>
      {benefits.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="checkmark-circle" color="onBrand" size={20} />
          <AppText variant="caption" color="onBrand" style={styles.benefitText}>
            {benefit}
          </AppText>
        </View>
      ))}
    </SummaryCard>
  );
}

function StoreOffer({ storeActions, onRetry }) {
  const query = useServiceQuery(listProducts, [], { reloadOnChange: false });
  if (query.data) {
    return <ProductOffer products={query.data} storeActions={storeActions} />;
  }
  return (
    <>
      {query.error ? (
        <>
          <MessageBox
            tone="error"
            title="The prices didn't load"
            message={getErrorMessage(query.error)}
          />
          <Button label="Try again" icon="refresh" onPress={onRetry} />
        </>
      ) : (
        <Card style={styles.loadingCard}>
          <LoadingState label="Loading prices" />
          <AppText variant="secondary" align="center">
            Getting prices from the store…
          </AppText>
        </Card>
      )}
      {storeActions.notice && <MessageBox {...storeActions.notice} />}
    </>
  );
}

export function Paywall({ planFeature }) {
  const navigation = useNavigation();
  const storeActions = useStoreActions();
  // A new key remounts the offer, so a retry shows the spinner instead of the old error.
  const [attemptCount, retry] = useReducer((count) => count + 1, 0);
  const linkProps = { variant: 'plain', isCompact: true, style: styles.link };
  return (
    <ScrollPage>
      <FeatureCard {...(PLAN_FEATURES[planFeature] ?? WHOLE_PLAN)} />
      <StoreOffer key={attemptCount} storeActions={storeActions} onRetry={retry} />
      <View style={styles.links}>
        <Button
          {...linkProps}
          label="Restore purchases"
          isBusy={storeActions.isRestoring}
          onPress={storeActions.restore}
        />
        <Button
          {...linkProps}
          label="Terms"
          accessibilityLabel="Terms of use"
          onPress={() => navigation.navigate('Terms')}
        />
        <Button
          {...linkProps}
          label="Privacy"
          accessibilityLabel="Privacy policy"
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
      <PlanFeatureList />
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  benefitText: { flex: 1 },
  loadingCard: { minHeight: 150, gap: 0 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginVertical: -SPACING.small,
  },
  link: { maxWidth: '100%', paddingHorizontal: SPACING.small },
});
