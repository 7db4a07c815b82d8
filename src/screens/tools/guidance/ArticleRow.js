import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../../components/cards/ListRow.js';

export function ArticleRow({ article }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={article.icon}
      title={article.title}
      subtitle={article.summary}
      hasChevron
      onPress={() => navigation.navigate('Article', { articleId: article.id })}
    />
  );
}
