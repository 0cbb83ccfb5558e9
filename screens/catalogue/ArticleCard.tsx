import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { RemoteImage } from '../../components/RemoteImage';
import { useFormatters } from '../../hooks/useFormatters';
import type { ArticleSummary } from '../../services/api/generated';
import { layout } from '../../styles/layout';
import { radii, spacing } from '../../theme';

export function ArticleCard({
  article,
}: {
  article: ArticleSummary;
}): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  return (
    <Card
      onPress={() => navigation.navigate('Article', { articleId: article.id })}
      style={[layout.row, styles.card]}
      testID="article-card"
    >
      <RemoteImage path={article.coverUrl} style={styles.cover} />
      <View style={layout.fill}>
        <AppText variant="subheading" numberOfLines={3}>
          {article.title}
        </AppText>
        <AppText variant="caption" color="muted">
          {formatDate(article.publishedAt)}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = makeStyles({
  card: { padding: spacing.md },
  cover: { width: 80, height: 64, borderRadius: radii.control },
});
