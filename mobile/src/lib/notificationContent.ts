import type { ApiSchemas } from '@okolo/common/api';
import { type Language, resolveLocalized } from '@okolo/common/localized';
import { formatTownTime } from '@okolo/common/townTime';

import { createI18n } from '../i18n/createI18n';
import type { LocalNotification } from '../services/notifications';
import type { ReminderTrigger } from '../utils/reminders';

export function createNoticeNotification(
  notice: ApiSchemas['Notice'],
  language: Language,
): LocalNotification {
  const { t } = createI18n(language);
  return {
    id: `notice:${notice.id}`,
    title: resolveLocalized(notice.title, language),
    body: resolveLocalized(notice.body, language),
    channel: { id: 'notices', name: t('notices.title') },
    data: { targetType: notice.targetType, targetId: notice.targetId ?? '' },
  };
}

export function createReminderNotification(
  { id, item, startAt }: ReminderTrigger,
  language: Language,
  timeZone: string,
): LocalNotification {
  const { t } = createI18n(language);
  const start = formatTownTime(startAt, timeZone, 'EEEE, HH:mm', language);
  return {
    id,
    title: item.title,
    body: t('planner.reminder.body', { start }),
    channel: { id: 'reminders', name: t('planner.reminder.channel') },
    data: { targetType: item.kind, targetId: item.refId },
  };
}
