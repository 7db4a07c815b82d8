import { Text, View } from 'react-native';
import Markdown from 'react-native-markdown-display';
import { AppText } from '../../../components/common/AppText.js';
import { MessageBox } from '../../../components/common/MessageBox.js';
import { SectionHeading } from '../../../components/common/SectionHeading.js';
import { createThemedStyles } from '../../../context/ThemeContext.js';
import { FONTS, RADII, SPACING } from '../../../styles/tokens.js';

/** `number` is null in a bulleted list. */
function ListItem({ number, children }) {
  const styles = useStyles();
  return (
    <View role="listitem" style={styles.listItem}>
      <View style={[styles.marker, number && styles.numberedMarker]}>
        {number ? (
          <AppText variant="badge" color="brandText">
            {number}
          </AppText>
        ) : (
          <View style={styles.bullet} />
        )}
      </View>
      <View style={styles.listItemContent}>{children}</View>
    </View>
  );
}

function createRules(styles) {
  const renderList = (node, children) => (
    <View key={node.key} role="list" style={styles.blocks}>
      {children}
    </View>
  );
  return {
    body: (node, children) => (
      <View key={node.key} style={styles.blocks}>
        {children}
      </View>
    ),
    heading2: (node, children) => (
      <SectionHeading key={node.key} style={styles.heading}>
        {children}
      </SectionHeading>
    ),
    // In the articles, a block quote is a time limit or a safety warning.
    blockquote: (node, children) => (
      <MessageBox key={node.key} tone="warning" icon="alert-circle">
        {children}
      </MessageBox>
    ),
    paragraph: (node, children) => <View key={node.key}>{children}</View>,
    bullet_list: renderList,
    ordered_list: renderList,
    list_item: (node, children, [list]) => (
      <ListItem key={node.key} number={list.type === 'ordered_list' ? node.index + 1 : null}>
        {children}
      </ListItem>
    ),
    textgroup: (node, children, [parent]) =>
      parent.type === 'heading2' ? children : <AppText key={node.key}>{children}</AppText>,
    text: (node) => node.content,
    strong: (node, children) => (
      <Text key={node.key} style={styles.strong}>
        {children}
      </Text>
    ),
    link: (node, children, parents, defaultStyles, onLinkPress) => (
      <Text
        key={node.key}
        role="link"
        style={styles.link}
        onPress={() => onLinkPress(node.attributes.href)}
      >
        {children}
      </Text>
    ),
  };
}

export function ArticleBody({ markdown, onLinkPress }) {
  const styles = useStyles();
  return (
    <Markdown rules={createRules(styles)} onLinkPress={onLinkPress}>
      {markdown}
    </Markdown>
  );
}

const useStyles = createThemedStyles((colors) => ({
  blocks: { gap: SPACING.gap },
  heading: { marginTop: SPACING.gap },
  strong: { fontFamily: FONTS.extraBold },
  link: { fontFamily: FONTS.semiBold, color: colors.brandText, textDecorationLine: 'underline' },
  listItem: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.small + 2 },
  listItemContent: { flex: 1 },
  marker: { minWidth: 26, minHeight: 26, alignItems: 'center', justifyContent: 'center' },
  numberedMarker: { borderRadius: RADII.pill, backgroundColor: colors.brandTint },
  bullet: { width: 7, height: 7, borderRadius: RADII.pill, backgroundColor: colors.brandText },
}));
