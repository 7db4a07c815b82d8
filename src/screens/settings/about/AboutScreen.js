import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../../components/cards/Card.js';
import { ListRow } from '../../../components/cards/ListRow.js';
import { AppText } from '../../../components/common/AppText.js';
import { BrandMark } from '../../../components/common/BrandMark.js';
import { SectionHeading } from '../../../components/common/SectionHeading.js';
import { Screen } from '../../../components/layout/Screen.js';
import { PRIVACY_POLICY, TERMS_OF_USE } from '../../../content/legal.js';
import { NOTICE_POINTS } from '../../../content/notice.js';
import { RATE_TABLE_DATE_TEXT } from '../../../content/rateText.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { SPACING } from '../../../styles/tokens.js';
import { LinkRow } from '../LinkRow.js';

export function AboutScreen() {
  const { appInfo } = useServiceContext();
  return (
    <Screen title="About">
      <View style={styles.identity}>
        <BrandMark size={72} />
        <AppText variant="tabTitle">Tallykeep</AppText>
        <AppText variant="secondary">{`Version ${appInfo.version}`}</AppText>
      </View>
      <RowGroup>
        <ListRow icon="stats-chart" title="Maintenance rates" subtitle={RATE_TABLE_DATE_TEXT} />
        <LinkRow icon={TERMS_OF_USE.icon} title={TERMS_OF_USE.title} routeName="Terms" />
        <LinkRow icon={PRIVACY_POLICY.icon} title={PRIVACY_POLICY.title} routeName="Privacy" />
      </RowGroup>
      <SectionHeading>Please remember</SectionHeading>
      <RowGroup>
        {NOTICE_POINTS.map((point) => (
          <ListRow key={point.icon} {...point} />
        ))}
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.tiny, paddingBottom: SPACING.small },
});
