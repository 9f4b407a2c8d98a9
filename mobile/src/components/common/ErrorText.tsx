import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

/** An error message next to the field or the button that caused it. */
export function ErrorText({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="caption" color="danger">
      {message}
    </AppText>
  );
}
