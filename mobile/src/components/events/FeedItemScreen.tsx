import { useIsFocused } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useContentStore, useInstallation } from '../../context/ContentContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { useRecord } from '../../hooks/useContent';
import { useFeedSync } from '../../hooks/useFeedSync';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/routes';
import { readRecord } from '../../offline/queries';
import type { ContentRecord, FEED_TABLES } from '../../offline/types';
import { ContentView } from '../common/ContentView';
import { DetailPage } from '../common/DetailPage';
import { Picture } from '../common/Picture';
import { Screen } from '../common/Screen';
import { FloatingBackButton, ScreenHeader } from '../common/ScreenHeader';
import { Scrim } from '../common/Scrim';
import { Skeleton } from '../common/Skeleton';

type FeedTable = (typeof FEED_TABLES)[number];

interface FeedItemScreenProps<Table extends FeedTable> {
  table: Table;
  id: string;
  /** Returns the icon that replaces a missing photo. */
  getIcon(record: ContentRecord<Table>): LucideIcon;
  children(record: ContentRecord<Table>): ReactNode;
}

/** The frame of a news item or an event: its photo, with the children on a panel below. */
export function FeedItemScreen<Table extends FeedTable>({
  table,
  id,
  getIcon,
  children,
}: FeedItemScreenProps<Table>) {
  const { localize } = useFormatters();
  const installation = useInstallation();
  const query = useRecord(table, id);
  const { refresh } = useFeedSync();
  const record = installation && query.data;

  if (!record) {
    return (
      <Screen>
        <ScreenHeader />
        <ContentView query={query} skeleton="detail">
          {() => <MissingItemRedirect table={table} id={id} refreshFeed={refresh} />}
        </ContentView>
      </Screen>
    );
  }
  const cover = (
    <>
      <Picture
        url={record.imageUrl}
        icon={getIcon(record)}
        iconSize={64}
        style={record.imageUrl ? styles.photo : styles.placeholder}
      />
      {record.imageUrl ? <Scrim /> : null}
    </>
  );

  return (
    <Screen edges={['bottom']}>
      <DetailPage title={localize(record.title)} cover={cover}>
        {children(record)}
      </DetailPage>
      <FloatingBackButton />
    </Screen>
  );
}

interface MissingItemRedirectProps {
  table: FeedTable;
  id: string;
  refreshFeed(): Promise<unknown>;
}

/** A notice can arrive before its target, so the feed is refreshed before News replaces the screen. */
function MissingItemRedirect({ table, id, refreshFeed }: MissingItemRedirectProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { database } = useContentStore();
  const showSnackbar = useShowSnackbar();

  const redirectToNews = useEffectEvent(() => {
    navigation.replace('NewsAndEvents', { tab: 'news' });
    showSnackbar({ message: t('events.missing') });
  });

  useEffect(() => {
    let isCurrent = true;
    async function redirectIfStillMissing() {
      await refreshFeed();
      const record = await readRecord(database, table, id).catch(() => null);
      if (isCurrent && !record) {
        redirectToNews();
      }
    }
    if (isFocused) {
      void redirectIfStillMissing();
    }
    return () => {
      isCurrent = false;
    };
  }, [database, id, isFocused, refreshFeed, table]);

  return <Skeleton variant="detail" />;
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3, maxHeight: 380 },
  placeholder: { height: 220 },
});
