import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/cards/ListRow.js';
import { AppText } from '../../../components/common/AppText.js';
import { Button } from '../../../components/common/Button.js';
import { ButtonRow } from '../../../components/common/ButtonRow.js';
import { SUPPORT_CATEGORIES } from '../../../content/supportDirectory.js';
import { listContactLinks } from '../../../domain/tools/links.js';
import { describeNations } from '../../../domain/tools/supportEntries.js';
import { SPACING } from '../../../styles/tokens.js';

const LINK_BUTTONS = {
  call: { icon: 'call', variant: 'tinted', getLabel: (number) => `Call ${number}` },
  text: { icon: 'chatbubble', variant: 'tinted', getLabel: (number) => `Text ${number}` },
  website: { icon: 'globe-outline', variant: 'secondary', getLabel: () => 'Website' },
};

/** A row of a RowGroup or CardList. */
export function SupportEntry({ entry, onOpenLink }) {
  const { icon, tone } = SUPPORT_CATEGORIES[entry.category];
  return (
    <View style={styles.entry}>
      <ListRow
        icon={icon}
        tone={tone}
        title={entry.name}
        subtitle={describeNations(entry.nations)}
      />
      <AppText style={styles.description}>{entry.description}</AppText>
      <ButtonRow>
        {listContactLinks(entry).map((link) => {
          const { getLabel, ...buttonProps } = LINK_BUTTONS[link.type];
          const label = getLabel(link.displayText);
          return (
            <Button
              key={link.type}
              label={label}
              accessibilityLabel={`${label}, ${entry.name}`}
              isCompact
              onPress={() => onOpenLink(link)}
              {...buttonProps}
            />
          );
        })}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { paddingTop: SPACING.tiny, paddingBottom: SPACING.card },
  description: { marginBottom: SPACING.gap, fontSize: 15, lineHeight: 21 },
});
