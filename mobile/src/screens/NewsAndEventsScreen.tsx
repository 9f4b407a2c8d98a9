import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContentView } from '../components/common/ContentView';
import { RefreshWarning } from '../components/common/RefreshWarning';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { EventList } from '../components/events/EventList';
import { NewsList } from '../components/events/NewsList';
import { useInstallation } from '../context/ContentContext';
import { useRecords } from '../hooks/useContent';
import { useFeedSync } from '../hooks/useFeedSync';
import type { ScreenProps } from '../navigation/routes';
import { SPACING } from '../styles/theme';

const TABS = ['news', 'events'] as const;

export function NewsAndEventsScreen({ navigation, route }: ScreenProps<'NewsAndEvents'>) {
  const { t } = useTranslation();
  const tab = route.params?.tab ?? 'news';
  const installation = useInstallation();
  const newsQuery = useRecords('news');
  const eventsQuery = useRecords('events');
  const { isRefreshFailed, refresh } = useFeedSync();

  return (
    <Screen>
      <ScreenHeader title={t('events.title')} />
      <View style={styles.tabs}>
        <SegmentedControl
          options={TABS.map(value => ({ value, label: t(`events.tabs.${value}`) }))}
          value={tab}
          onChange={value => navigation.setParams({ tab: value })}
        />
      </View>
      {installation && (
        <RefreshWarning isRefreshFailed={isRefreshFailed} onRetry={() => void refresh()} />
      )}
      {tab === 'news' ? (
        <ContentView query={newsQuery}>
          {news => <NewsList news={news} onRefresh={refresh} />}
        </ContentView>
      ) : (
        <ContentView query={eventsQuery}>
          {events => <EventList events={events} onRefresh={refresh} />}
        </ContentView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
