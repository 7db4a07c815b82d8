import { FREE_FEATURES_TEXT, PLAN_FEATURES } from '../../content/planFeatures.js';
import { RowGroup } from '../cards/Card.js';
import { ListRow } from '../cards/ListRow.js';
import { MessageBox } from '../common/MessageBox.js';
import { SectionHeading } from '../common/SectionHeading.js';

export function PlanFeatureList() {
  return (
    <>
      <SectionHeading>Every plan includes</SectionHeading>
      <RowGroup>
        {Object.values(PLAN_FEATURES).map(({ icon, title, summary }) => (
          <ListRow key={title} icon={icon} title={title} subtitle={summary} />
        ))}
      </RowGroup>
      <MessageBox tone="success" icon="gift" title="Always free" message={FREE_FEATURES_TEXT} />
    </>
  );
}
