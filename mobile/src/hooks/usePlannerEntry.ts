import type { ApiSchemas } from '@okolo/common/api';
import { getTownDay } from '@okolo/common/townTime';
import { useTranslation } from 'react-i18next';

import { usePlanner } from '../context/PlannerContext';
import { useLanguage } from '../context/SettingsContext';
import { useShowSnackbar } from '../context/SnackbarContext';
import { createItem, type PlannerItem, type Reminder } from '../utils/plannerItems';
import { copyEventFields } from '../utils/plannerReconciliation';
import { useFormatters, useTimeZone } from './useFormatters';

function useEntry(refId: string, createNewItem: () => PlannerItem) {
  const { t } = useTranslation();
  const planner = usePlanner();
  const showSnackbar = useShowSnackbar();
  const item = planner.items.find(candidate => candidate.refId === refId);

  async function toggleItem() {
    if (item) {
      await planner.removeWithUndo(refId);
    } else if (await planner.addItem(createNewItem())) {
      showSnackbar({ message: t('planner.added') });
    }
  }

  return { item, toggleItem };
}

/** Returns the planner item of `event`, and a function that adds it with `reminder` or removes it. */
export function useEventEntry(event: ApiSchemas['Event'], reminder: Reminder = 'none') {
  const language = useLanguage();
  const timeZone = useTimeZone();
  return useEntry(event.id, () =>
    createItem({
      kind: 'event',
      refId: event.id,
      reminder,
      ...copyEventFields(event, language, timeZone),
    }),
  );
}

/** A news item has no start, so it is filed under the day on which it is saved. */
export function useNewsEntry({ id, title }: ApiSchemas['NewsItem']) {
  const { localize } = useFormatters();
  const timeZone = useTimeZone();
  return useEntry(id, () =>
    createItem({
      kind: 'news',
      refId: id,
      title: localize(title),
      date: getTownDay(Date.now(), timeZone),
    }),
  );
}
