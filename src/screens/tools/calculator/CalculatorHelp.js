import { useState } from 'react';
import { RowGroup } from '../../../components/cards/Card.js';
import { ListRow } from '../../../components/cards/ListRow.js';
import { AppText } from '../../../components/common/AppText.js';
import { Button } from '../../../components/common/Button.js';
import { SectionHeading } from '../../../components/common/SectionHeading.js';
import { Sheet } from '../../../components/overlays/Sheet.js';
import { CALCULATOR_HELP } from '../../../content/calculatorHelp.js';

export function CalculatorHelp({ onOpenArticle }) {
  const [openTopic, setOpenTopic] = useState(null);

  function openGuide() {
    setOpenTopic(null);
    onOpenArticle(openTopic.articleId);
  }

  return (
    <>
      <SectionHeading>Help with the figures</SectionHeading>
      <RowGroup>
        {Object.values(CALCULATOR_HELP).map((topic) => (
          <ListRow
            key={topic.title}
            icon={topic.icon}
            title={topic.title}
            hasChevron
            onPress={() => setOpenTopic(topic)}
          />
        ))}
      </RowGroup>
      {openTopic && (
        <Sheet title={openTopic.title} onClose={() => setOpenTopic(null)}>
          {openTopic.paragraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
          <Button label="Read the guide" icon="book-outline" variant="tinted" onPress={openGuide} />
        </Sheet>
      )}
    </>
  );
}
