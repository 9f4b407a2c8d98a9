import CloudOff from 'lucide-react-native/icons/cloud-off';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';

import { CardList } from '../components/common/CardList';
import { RefreshWarning } from '../components/common/RefreshWarning';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { Skeleton } from '../components/common/Skeleton';
import { StateView } from '../components/common/StateView';
import { NoticeCard } from '../components/notices/NoticeCard';
import { useNotices } from '../hooks/useNotices';

export function NoticesScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('notices.title')} />
      <NoticesContent />
    </Screen>
  );
}

function NoticesContent() {
  const { t } = useTranslation();
  const { data: notices, isLoading, isRefreshFailed, refresh } = useNotices();
  const refreshNotices = () => void refresh();

  if (isLoading) {
    return <Skeleton />;
  }
  if (!notices) {
    return (
      <StateView
        icon={CloudOff}
        title={t('notices.error.title')}
        message={t('notices.error.message')}
        action={{ label: t('common.retry'), onPress: refreshNotices }}
      />
    );
  }
  if (notices.length === 0) {
    return (
      <StateView
        icon={Megaphone}
        title={t('notices.empty.title')}
        message={t('notices.empty.message')}
        action={{ label: t('events.refresh'), onPress: refreshNotices }}
      />
    );
  }
  return (
    <>
      <RefreshWarning isRefreshFailed={isRefreshFailed} onRetry={refreshNotices} />
      <CardList
        data={notices}
        keyExtractor={notice => notice.id}
        renderItem={({ item }) => <NoticeCard notice={item} />}
        onRefresh={refresh}
      />
    </>
  );
}
