import type { ApiSchemas } from '@okolo/common/api';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/theme';
import { CardList } from '../common/CardList';
import { StateView } from '../common/StateView';
import { LatestNotice } from '../notices/LatestNotice';
import { NewsCard } from './NewsCard';

interface NewsListProps {
  news: ApiSchemas['NewsItem'][];
  onRefresh(): Promise<unknown>;
}

export function NewsList({ news, onRefresh }: NewsListProps) {
  const { t } = useTranslation();
  const sortedNews = useMemo(
    () =>
      [...news].sort(
        (first, second) => Date.parse(second.publishedAt) - Date.parse(first.publishedAt),
      ),
    [news],
  );

  return (
    <View style={styles.container}>
      <CardList
        data={sortedNews}
        keyExtractor={newsItem => newsItem.id}
        renderItem={({ item, index }) => (
          <NewsCard newsItem={item} isFeatured={index === 0 && item.imageUrl !== null} />
        )}
        // A notice without an available target opens this list, so the list links to its text.
        ListHeaderComponent={<LatestNotice style={styles.notice} />}
        ListEmptyComponent={
          <StateView
            icon={Newspaper}
            title={t('events.noNews.title')}
            message={t('events.noNews.message')}
            action={{ label: t('events.refresh'), onPress: () => void onRefresh() }}
          />
        }
        onRefresh={onRefresh}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingTop: SPACING.sm },
  notice: { marginBottom: SPACING.md },
});
