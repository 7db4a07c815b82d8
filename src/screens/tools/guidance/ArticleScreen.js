import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../../components/cards/Card.js';
import { ListRow } from '../../../components/cards/ListRow.js';
import { AppText } from '../../../components/common/AppText.js';
import { Badge } from '../../../components/common/Badge.js';
import { Button } from '../../../components/common/Button.js';
import { Icon } from '../../../components/common/Icon.js';
import { SectionHeading } from '../../../components/common/SectionHeading.js';
import { Screen } from '../../../components/layout/Screen.js';
import { getArticle } from '../../../content/guidance/index.js';
import { getLetterTitle } from '../../../content/letters/index.js';
import { parseArticleId, parseLink } from '../../../domain/tools/links.js';
import { getSupportEntry } from '../../../domain/tools/supportEntries.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { SPACING } from '../../../styles/tokens.js';
import { SupportEntry } from '../support/SupportEntry.js';
import { useExternalLink } from '../useExternalLink.js';
import { ArticleBody } from './ArticleBody.js';

const AUDIENCE_LABELS = {
  both: 'For both parents',
  payer: 'For paying parents',
  receiver: 'For receiving parents',
};

const DISCLAIMER =
  'This is general information, not legal advice. It describes England, Wales and Scotland unless it says otherwise. Rules can change, and a date on your own letter always comes first.';

function ArticleHeader({ article }) {
  return (
    <View style={styles.header}>
      <AppText variant="tabTitle" role="heading">
        {article.title}
      </AppText>
      <View style={styles.badges}>
        <Badge label={article.topic} />
        <Badge label={AUDIENCE_LABELS[article.audience]} tone="neutral" />
      </View>
    </View>
  );
}

function NextSteps({ article, navigation }) {
  const { canEdit, requireEditAccess } = usePlanAccess();
  if (article.relatedTemplates.length === 0 && !article.linksToCalculator) {
    return null;
  }
  return (
    <>
      <SectionHeading style={styles.heading}>Do it in Tallykeep</SectionHeading>
      <RowGroup>
        {article.relatedTemplates.map((templateKey) => (
          <ListRow
            key={templateKey}
            icon="create"
            title="Start a letter"
            subtitle={getLetterTitle(templateKey)}
            badge={canEdit ? null : { label: 'Needs a plan' }}
            hasChevron
            onPress={requireEditAccess('letters', () =>
              navigation.navigate('NewLetter', { templateKey }),
            )}
          />
        ))}
        {article.linksToCalculator && (
          <ListRow
            icon="calculator"
            title="Check the amount"
            subtitle="Open the calculator"
            hasChevron
            onPress={() => navigation.navigate('Calculator')}
          />
        )}
      </RowGroup>
    </>
  );
}

export function ArticleScreen({ navigation, route }) {
  const article = getArticle(route.params.articleId);
  const { openLink, fallbackSheet } = useExternalLink();

  function openUrl(url) {
    const articleId = parseArticleId(url);
    if (articleId) {
      navigation.push('Article', { articleId });
    } else {
      openLink(parseLink(url));
    }
  }

  return (
    <Screen title="Guide">
      <ArticleHeader article={article} />
      <ArticleBody markdown={article.body} onLinkPress={openUrl} />
      <NextSteps article={article} navigation={navigation} />
      <SectionHeading style={styles.heading}>Where to get help</SectionHeading>
      <RowGroup>
        {article.supportEntryIds.map((entryId) => (
          <SupportEntry key={entryId} entry={getSupportEntry(entryId)} onOpenLink={openLink} />
        ))}
      </RowGroup>
      <Button
        label="See all support"
        variant="plain"
        isCompact
        onPress={() => navigation.navigate('Support')}
      />
      <SectionHeading>Official source</SectionHeading>
      <RowGroup>
        <ListRow
          role="link"
          title={article.source.label}
          trailing={<Icon name="open-outline" size={20} />}
          onPress={() => openUrl(article.source.url)}
        />
      </RowGroup>
      <AppText variant="secondary">{DISCLAIMER}</AppText>
      {fallbackSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap, marginBottom: SPACING.tiny },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  heading: { marginTop: SPACING.gap },
});
