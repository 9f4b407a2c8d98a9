import { LatestNotice } from './LatestNotice';
import { NotificationPrompt } from './NotificationPrompt';

/** Home's notices: the latest one, and the offer to receive the next as notifications. */
export function NoticeBanner() {
  return (
    <>
      <LatestNotice />
      <NotificationPrompt />
    </>
  );
}
