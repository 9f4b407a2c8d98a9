import { useFeedSync } from '../hooks/useFeedSync';
import { useNotices } from '../hooks/useNotices';
import { usePushNotices } from '../hooks/usePushNotices';
import { useReminderSync } from '../hooks/useReminderSync';

/** Keeps the feed, notices and reminders current on every screen. It renders nothing. */
export function SyncEffects() {
  const feed = useFeedSync();
  const notices = useNotices();
  useReminderSync();
  usePushNotices(() => {
    void notices.refresh();
    // The notice's target is then readable even if the phone is offline when it is tapped.
    void feed.refresh();
  });
  return null;
}
