import { Thumbnail } from '../../components/common/Thumbnail';
import { useFormat } from '../../hooks/useFormat';
import { ContentListPage } from '../content/ContentListPage';
import { eventType, type TownEvent } from './eventType';

export function EventListPage() {
  const { formatDateTimeRange } = useFormat();

  function getSubtitle({ startAt, endAt, venueText }: TownEvent): string {
    return [formatDateTimeRange(startAt, endAt), venueText].filter(Boolean).join(' · ');
  }

  return (
    <ContentListPage
      type={eventType}
      getSubtitle={getSubtitle}
      renderThumbnail={event => <Thumbnail imageUrl={event.thumbnailUrl} icon={eventType.icon} />}
    />
  );
}
