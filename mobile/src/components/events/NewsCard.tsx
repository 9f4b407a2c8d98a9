import type { ApiSchemas } from '@okolo/common/api';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/routes';
import { RADIUS, SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Picture } from '../common/Picture';

interface NewsCardProps {
  newsItem: ApiSchemas['NewsItem'];
  /** Shows the photo at full width. */
  isFeatured: boolean;
}

export function NewsCard({ newsItem, isFeatured }: NewsCardProps) {
  const navigation = useAppNavigation();
  const { localize, formatDate } = useFormatters();
  const lead = localize(newsItem.lead);

  return (
    <Card
      onPress={() => navigation.navigate('NewsDetail', { newsId: newsItem.id })}
      style={isFeatured ? styles.featuredCard : styles.card}
    >
      <Picture
        url={isFeatured ? newsItem.imageUrl : newsItem.thumbnailUrl}
        icon={Newspaper}
        style={isFeatured ? styles.featuredPicture : styles.thumbnail}
      />
      <View style={isFeatured ? styles.featuredText : styles.text}>
        <AppText variant="small" color="primary">
          {formatDate(newsItem.publishedAt, 'PPP')}
        </AppText>
        <AppText variant={isFeatured ? 'subheading' : 'bodyStrong'} numberOfLines={3}>
          {localize(newsItem.title)}
        </AppText>
        {lead ? (
          <AppText variant="caption" color="mutedText" numberOfLines={2}>
            {lead}
          </AppText>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  featuredCard: { padding: 0, overflow: 'hidden' },
  featuredPicture: { width: '100%', aspectRatio: 2 },
  featuredText: { gap: SPACING.xs, padding: SPACING.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  thumbnail: { width: 76, height: 76, borderRadius: RADIUS.picture },
  text: { flex: 1, gap: 2 },
});
