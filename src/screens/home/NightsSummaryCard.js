import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SummaryCard } from '../../components/cards/SummaryCard.js';
import { AppText } from '../../components/common/AppText.js';
import { Touchable } from '../../components/common/Touchable.js';
import { useCase } from '../../context/CaseContext.js';
import { useToday } from '../../context/ServiceContext.js';
import {
  describeCoverage,
  formatCountRange,
  getBandLabel,
  getPayerName,
} from '../../domain/nights/nightLabels.js';
import { formatCount } from '../../domain/text.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { openSection } from '../../navigation/openSection.js';
import { getSharedCareSummary } from '../../services/nightService.js';
import { SPACING } from '../../styles/tokens.js';
import { BandMeter } from '../records/nights/BandMeter.js';
import { LoadErrorBox } from './LoadErrorBox.js';

function describeChild({ name, nightCount, band }) {
  return `${name}: ${formatCount(nightCount, 'night')}, ${getBandLabel(band).toLowerCase()}`;
}

function LoadedCard({ caption, summary, onPress }) {
  const today = useToday();
  const { children, childrenAgree, coversFullYear, firstRecordedDate } = summary;
  const shownChildren = childrenAgree ? children.slice(0, 1) : children;
  const [{ band }] = children;
  const figure = formatCountRange(children.map((child) => child.nightCount));
  const isShort = firstRecordedDate !== null && !coversFullYear;
  return (
    <Touchable accessibilityHint="Opens the nights calendar" onPress={onPress}>
      <SummaryCard
        caption={caption}
        badgeLabel={children.every((child) => child.band === band) ? getBandLabel(band) : null}
        figure={figure}
        unit={figure === '1' ? 'night' : 'nights'}
      >
        {shownChildren.map((child) => (
          <View key={child.childId} style={styles.child}>
            {!childrenAgree && (
              <AppText variant="label" color="onBrand">
                {describeChild(child)}
              </AppText>
            )}
            <BandMeter nightCount={child.nightCount} background="brand" />
          </View>
        ))}
        {isShort && (
          <AppText variant="secondary" color="onBrand">
            {describeCoverage(summary, today)}
          </AppText>
        )}
      </SummaryCard>
    </Touchable>
  );
}

export function NightsSummaryCard() {
  const navigation = useNavigation();
  const caseRecord = useCase();
  const today = useToday();
  const query = useServiceQuery(getSharedCareSummary, [caseRecord.id]);
  const caption = `Nights with ${getPayerName(caseRecord)}, last 12 months`;
  if (query.error) {
    return <LoadErrorBox title="Your nights didn't load" query={query} />;
  }
  if (query.isLoading) {
    return (
      <SummaryCard caption={caption} figure="…">
        <View style={styles.child}>
          <BandMeter nightCount={0} background="brand" />
        </View>
      </SummaryCard>
    );
  }
  return (
    <LoadedCard
      caption={caption}
      summary={query.data}
      onPress={() => openSection(navigation, 'nights', { date: today })}
    />
  );
}

const styles = StyleSheet.create({ child: { gap: 6, marginTop: SPACING.tiny } });
