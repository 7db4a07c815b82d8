import { SectionTabs } from '../../navigation/SectionTabs.js';
import { DocumentsSection } from './documents/DocumentsSection.js';
import { LettersSection } from './letters/LettersSection.js';
import { PackSection } from './pack/PackSection.js';
import { TimelineSection } from './timeline/TimelineSection.js';

const SECTIONS = [
  {
    value: 'documents',
    label: 'Documents',
    planFeature: 'documents',
    renderContent: () => <DocumentsSection />,
  },
  {
    value: 'letters',
    label: 'Letters',
    planFeature: 'letters',
    renderContent: () => <LettersSection />,
  },
  {
    value: 'timeline',
    label: 'Timeline',
    planFeature: 'timeline',
    renderContent: () => <TimelineSection />,
  },
  { value: 'pack', label: 'Pack', planFeature: 'pack', renderContent: () => <PackSection /> },
];

export function CaseScreen() {
  return <SectionTabs title="Case" sections={SECTIONS} />;
}
