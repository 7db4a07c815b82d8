import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/cards/Card.js';
import { AppText } from '../../components/common/AppText.js';
import { Badge } from '../../components/common/Badge.js';
import { Icon } from '../../components/common/Icon.js';
import { useCase } from '../../context/CaseContext.js';
import { formatPence } from '../../domain/money.js';
import { describeCredit } from '../../domain/payments/paymentLabels.js';
import { formatCount } from '../../domain/text.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { openSection } from '../../navigation/openSection.js';
import { getArrearsSummary } from '../../services/paymentService.js';
import { SPACING } from '../../styles/tokens.js';
import { LoadErrorBox } from './LoadErrorBox.js';

export function ArrearsCard() {
  const navigation = useNavigation();
  const query = useServiceQuery(getArrearsSummary, [useCase().id]);
  if (query.error) {
    return <LoadErrorBox title="Your arrears didn't load" query={query} />;
  }
  const totals = query.data;
  const figure = totals ? formatPence(totals.arrearsPence) : '…';
  const creditText = totals && describeCredit(totals);
  const badgeLabel =
    totals?.shortPaymentCount > 0
      ? `${formatCount(totals.shortPaymentCount, 'payment')} short`
      : null;
  return (
    <Card
      label={['Arrears', figure, badgeLabel, creditText].filter(Boolean).join(', ')}
      onPress={() => openSection(navigation, 'payments')}
      style={styles.card}
    >
      <View style={styles.body}>
        <View style={styles.figure}>
          <AppText variant="caption" color="textSecondary">
            Arrears
          </AppText>
          <AppText variant="screenTitle">{figure}</AppText>
        </View>
        {badgeLabel && <Badge label={badgeLabel} tone="error" />}
        {creditText && (
          <AppText variant="secondary" style={styles.credit}>
            {creditText}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" color="textSecondary" size={20} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.tiny,
  },
  figure: { flexGrow: 1 },
  credit: { width: '100%' },
});
