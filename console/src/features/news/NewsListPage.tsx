import { isFuture } from 'date-fns/isFuture';
import { useTranslation } from 'react-i18next';

import { Thumbnail } from '../../components/common/Thumbnail';
import { useFormat } from '../../hooks/useFormat';
import { ContentListPage } from '../content/ContentListPage';
import { newsType, type NewsItem } from './newsType';

export function NewsListPage() {
  const { t } = useTranslation('news');
  const { formatDateTime } = useFormat();

  function getSubtitle({ publishedAt }: NewsItem): string {
    const time = formatDateTime(publishedAt);
    return isFuture(publishedAt) ? t('scheduled', { time }) : time;
  }

  return (
    <ContentListPage
      type={newsType}
      getSubtitle={getSubtitle}
      renderThumbnail={item => <Thumbnail imageUrl={item.thumbnailUrl} icon={newsType.icon} />}
    />
  );
}
