import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/cards/Card.js';
import { ListRow } from '../../../components/cards/ListRow.js';
import { AppText } from '../../../components/common/AppText.js';
import { Button } from '../../../components/common/Button.js';
import { Sheet } from '../../../components/overlays/Sheet.js';
import { SPACING } from '../../../styles/tokens.js';

/** A row of a RowGroup that opens its help `topic` in a sheet. */
export function HelpRow({ topic, onOpenArticle }) {
  const [isOpen, setIsOpen] = useState(false);

  function openGuide() {
    setIsOpen(false);
    onOpenArticle(topic.articleId);
  }

  return (
    <>
      <ListRow icon={topic.icon} title={topic.title} hasChevron onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={topic.title} onClose={() => setIsOpen(false)}>
          {topic.sections.map(({ heading, text }) => (
            <Card key={heading} style={styles.section}>
              <AppText variant="label" color="brandText" role="heading" aria-level={2}>
                {heading}
              </AppText>
              <AppText>{text}</AppText>
            </Card>
          ))}
          <Button label="Read the guide" icon="book-outline" variant="tinted" onPress={openGuide} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.tiny } });
