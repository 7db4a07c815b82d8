import { SectionTabs } from '../../navigation/SectionTabs.js';
import { CallsSection } from './calls/CallsSection.js';
import { NightsSection } from './nights/NightsSection.js';
import { PaymentsSection } from './payments/PaymentsSection.js';
import { RemindersSection } from './reminders/RemindersSection.js';

const SECTIONS = [
  {
    value: 'nights',
    label: 'Nights',
    planFeature: 'nights',
    renderContent: () => <NightsSection />,
  },
  {
    value: 'payments',
    label: 'Payments',
    planFeature: 'payments',
    renderContent: () => <PaymentsSection />,
  },
  { value: 'calls', label: 'Calls', planFeature: 'calls', renderContent: () => <CallsSection /> },
  { value: 'reminders', label: 'Reminders', renderContent: () => <RemindersSection /> },
];

export function RecordsScreen() {
  return <SectionTabs title="Records" sections={SECTIONS} />;
}
