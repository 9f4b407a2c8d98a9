import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { Skeleton } from '../components/common/Skeleton';
import { StateView } from '../components/common/StateView';
import { PlannerList } from '../components/planner/PlannerList';
import { usePlanner } from '../context/PlannerContext';
import { useAppNavigation } from '../navigation/routes';
import { UnreadablePlannerError } from '../offline/plannerStorage';

export function PlannerScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('planner.title')} isTabRoot />
      <PlannerContent />
    </Screen>
  );
}

function PlannerContent() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { status, items } = usePlanner();

  if (status === 'loading') {
    return <Skeleton />;
  }
  if (status === 'failed') {
    return <PlannerErrorView />;
  }
  if (items.length === 0) {
    const openEvents = () => navigation.navigate('NewsAndEvents', { tab: 'events' });
    return (
      <StateView
        icon={CalendarHeart}
        title={t('planner.empty.title')}
        message={t('planner.empty.message')}
        action={{ label: t('planner.empty.action'), onPress: openEvents }}
      />
    );
  }
  return <PlannerList items={items} />;
}

function PlannerErrorView() {
  const { t } = useTranslation();
  const { error, reloadPlanner, resetPlanner } = usePlanner();
  const reason = error instanceof UnreadablePlannerError ? error.reason : 'storage';
  const actions = {
    storage: { label: t('common.retry'), onPress: reloadPlanner },
    corrupt: { label: t('planner.error.startOver'), onPress: () => void resetPlanner() },
    newerFormat: undefined,
  };
  return (
    <StateView
      icon={CalendarX}
      title={t('planner.error.title')}
      message={t(`planner.error.${reason}`)}
      action={actions[reason]}
    />
  );
}
