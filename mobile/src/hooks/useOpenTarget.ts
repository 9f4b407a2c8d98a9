import { useTranslation } from 'react-i18next';

import { useContentStore } from '../context/ContentContext';
import { useShowSnackbar } from '../context/SnackbarContext';
import type { SharedParams } from '../navigation/routes';
import { readRecord } from '../offline/queries';

type OpenRoute = <Name extends keyof SharedParams>(name: Name, params: SharedParams[Name]) => void;

/**
 * Returns a function that opens the target of a notice or a reminder with `openRoute`, or News if
 * there is none. The screen of a news item or an event refreshes the feed and redirects by itself.
 */
export function useOpenTarget(openRoute: OpenRoute) {
  const { t } = useTranslation();
  const { database } = useContentStore();
  const showSnackbar = useShowSnackbar();

  async function openPlace(placeId: string) {
    if (await readRecord(database, 'places', placeId).catch(() => null)) {
      openRoute('PlaceDetail', { placeId });
    } else {
      openRoute('NewsAndEvents', { tab: 'news' });
      showSnackbar({ message: t('events.missing') });
    }
  }

  return function openTarget(targetType: string, targetId: string): void {
    switch (targetType) {
      case 'news':
        return openRoute('NewsDetail', { newsId: targetId });
      case 'event':
        return openRoute('EventDetail', { eventId: targetId });
      case 'trip':
        return openRoute('TripDetail', { tripId: targetId });
      case 'place':
        return void openPlace(targetId);
      default:
        return openRoute('NewsAndEvents', { tab: 'news' });
    }
  };
}
