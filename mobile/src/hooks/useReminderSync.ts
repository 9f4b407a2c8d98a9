import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlanner } from '../context/PlannerContext';
import { useServices } from '../context/ServicesContext';
import { useLanguage } from '../context/SettingsContext';
import { useShowSnackbar } from '../context/SnackbarContext';
import { syncReminders } from '../lib/reminderSync';
import { useTimeZone } from './useFormatters';
import { usePermission } from './usePermission';

/** Keeps the pending reminders equal to the planner's. An unreadable planner cancels none. */
export function useReminderSync(): void {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const { items, status } = usePlanner();
  const { status: permission } = usePermission('notifications');
  const language = useLanguage();
  const timeZone = useTimeZone();
  const showSnackbar = useShowSnackbar();

  useEffect(() => {
    if (status === 'ready' && permission !== undefined) {
      syncReminders(notifications, permission === 'granted' ? items : [], language, timeZone).catch(
        () => showSnackbar({ message: t('planner.reminder.failed') }),
      );
    }
  }, [items, language, notifications, permission, showSnackbar, status, t, timeZone]);
}
