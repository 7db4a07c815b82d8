import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/cards/Card.js';
import { ListRow } from '../../components/cards/ListRow.js';
import { SectionHeading } from '../../components/common/SectionHeading.js';
import { ScrollPage } from '../../components/layout/Screen.js';
import { TabScreen } from '../../components/layout/TabScreen.js';
import { ARTICLES, getArticle } from '../../content/guidance/index.js';
import { useCase } from '../../context/CaseContext.js';
import { SPACING } from '../../styles/tokens.js';
import { ArticleRow } from './guidance/ArticleRow.js';
import { ToolTile } from './ToolTile.js';

const SUGGESTED_ARTICLE_IDS = {
  payer: ['reconsideration', 'more-nights', 'income-drop'],
  receiver: ['reconsideration', 'missed-payment', 'income-rise'],
};

export function ToolsScreen({ navigation }) {
  const { role } = useCase();
  return (
    <TabScreen title="Tools">
      <ScrollPage>
        <ToolTile
          isFilled
          icon="calculator"
          title="Calculator"
          description="Check the weekly amount, with every step of the working."
          onPress={() => navigation.navigate('Calculator')}
        />
        <View style={styles.tiles}>
          <ToolTile
            icon="book"
            title="Guidance"
            description={`${ARTICLES.length} guides in plain English`}
            style={styles.pairedTile}
            onPress={() => navigation.navigate('Guidance')}
          />
          <ToolTile
            icon="heart"
            title="Support"
            description="Money, wellbeing and legal help"
            style={styles.pairedTile}
            onPress={() => navigation.navigate('Support')}
          />
        </View>
        <RowGroup>
          <ListRow
            icon="shield-checkmark"
            tone="highlight"
            title="Feeling unsafe?"
            subtitle="Domestic abuse helplines"
            hasChevron
            onPress={() => navigation.navigate('Support', { category: 'abuse' })}
          />
        </RowGroup>
        <SectionHeading>Good places to start</SectionHeading>
        <RowGroup>
          {SUGGESTED_ARTICLE_IDS[role].map((articleId) => (
            <ArticleRow key={articleId} article={getArticle(articleId)} />
          ))}
        </RowGroup>
      </ScrollPage>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  pairedTile: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
