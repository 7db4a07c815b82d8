import { Card } from '../../../components/cards/Card.js';
import { AppText } from '../../../components/common/AppText.js';
import { MessageBox } from '../../../components/common/MessageBox.js';
import { Screen } from '../../../components/layout/Screen.js';
import { PRIVACY_POLICY, TERMS_OF_USE } from '../../../content/legal.js';

function LegalPage({ title, icon, summary, sections }) {
  return (
    <Screen title={title}>
      <MessageBox icon={icon} title="In short" message={summary} />
      {sections.map(({ heading, paragraphs }) => (
        <Card key={heading}>
          <AppText variant="section" role="heading" aria-level={2}>
            {heading}
          </AppText>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} selectable>
              {paragraph}
            </AppText>
          ))}
        </Card>
      ))}
    </Screen>
  );
}

export function TermsScreen() {
  return <LegalPage {...TERMS_OF_USE} />;
}

export function PrivacyScreen() {
  return <LegalPage {...PRIVACY_POLICY} />;
}
