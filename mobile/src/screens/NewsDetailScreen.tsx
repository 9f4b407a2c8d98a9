import type { ApiSchemas } from '@okolo/common/api';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Badge } from '../components/common/Badge';
import { FeedItemScreen } from '../components/events/FeedItemScreen';
import { PlannerButton } from '../components/planner/PlannerButton';
import { useFormatters } from '../hooks/useFormatters';
import { useNewsEntry } from '../hooks/usePlannerEntry';
import type { ScreenProps } from '../navigation/routes';
import { SPACING } from '../styles/theme';

export function NewsDetailScreen({ route }: ScreenProps<'NewsDetail'>) {
  return (
    <FeedItemScreen table="news" id={route.params.newsId} getIcon={() => Newspaper}>
      {newsItem => <NewsArticle newsItem={newsItem} />}
    </FeedItemScreen>
  );
}

function NewsArticle({ newsItem }: { newsItem: ApiSchemas['NewsItem'] }) {
  const { localize, formatDate } = useFormatters();
  const { item, toggleItem } = useNewsEntry(newsItem);
  const lead = localize(newsItem.lead);
  const body = localize(newsItem.body);

  return (
    <>
      <View style={styles.heading}>
        <Badge label={formatDate(newsItem.publishedAt, 'PPP')} />
        <AppText variant="title">{localize(newsItem.title)}</AppText>
      </View>
      {lead ? (
        <AppText variant="bodyStrong" selectable>
          {lead}
        </AppText>
      ) : null}
      {body ? <AppText selectable>{body}</AppText> : null}
      <PlannerButton isSaved={item !== undefined} onPress={() => void toggleItem()} />
    </>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.sm } });
