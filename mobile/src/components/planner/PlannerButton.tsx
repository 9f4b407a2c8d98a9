import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';

export function PlannerButton({ isSaved, onPress }: { isSaved: boolean; onPress(): void }) {
  const { t } = useTranslation();
  return isSaved ? (
    <Button variant="outlined" icon={CalendarCheck} label={t('planner.remove')} onPress={onPress} />
  ) : (
    <Button icon={CalendarPlus} label={t('planner.add')} onPress={onPress} />
  );
}
