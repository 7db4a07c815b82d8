import { ScrollPage } from '../../components/layout/Screen.js';
import { TabScreen } from '../../components/layout/TabScreen.js';
import { ReadOnlyBanner } from '../../components/plan/ReadOnlyBanner.js';
import { ArrearsCard } from './ArrearsCard.js';
import { BackupPrompt } from './BackupPrompt.js';
import { ComingUp } from './ComingUp.js';
import { NightsSummaryCard } from './NightsSummaryCard.js';
import { NoRecordsCard } from './NoRecordsCard.js';
import { PlannedNightsPrompt } from './PlannedNightsPrompt.js';
import { QuickActions } from './QuickActions.js';

export function HomeScreen() {
  return (
    <TabScreen title="Home">
      <ScrollPage>
        <ReadOnlyBanner />
        <NightsSummaryCard />
        <QuickActions />
        <PlannedNightsPrompt />
        <ArrearsCard />
        <NoRecordsCard />
        <ComingUp />
        <BackupPrompt />
      </ScrollPage>
    </TabScreen>
  );
}
