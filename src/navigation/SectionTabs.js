import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../components/common/SegmentedControl.js';
import { TabScreen } from '../components/layout/TabScreen.js';
import { ReadOnlyBanner } from '../components/plan/ReadOnlyBanner.js';
import { SPACING } from '../styles/tokens.js';
import { PlanGate } from './PlanGate.js';

/** A tab of `{ value, label, renderContent, planFeature }` sections, chosen by the `section` param. */
export function SectionTabs({ title, sections }) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const section = sections.find(({ value }) => value === params?.section) ?? sections[0];
  return (
    <TabScreen title={title}>
      <View style={styles.controls}>
        <SegmentedControl
          label={`${title} sections`}
          options={sections}
          value={section.value}
          onChange={(value) => navigation.setParams({ section: value })}
        />
        {section.planFeature && <ReadOnlyBanner />}
      </View>
      <View key={section.value} style={styles.content}>
        <PlanGate planFeature={section.planFeature}>{section.renderContent()}</PlanGate>
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.gap, paddingHorizontal: SPACING.page, paddingBottom: SPACING.gap },
  content: { flex: 1 },
});
