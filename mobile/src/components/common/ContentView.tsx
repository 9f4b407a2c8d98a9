import type { UseQueryResult } from '@tanstack/react-query';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import TriangleAlert from 'lucide-react-native/icons/triangle-exclamation-point';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useInstallation } from '../../context/ContentContext';
import { useAppNavigation } from '../../navigation/routes';
import { Skeleton, type SkeletonVariant } from './Skeleton';
import { StateView } from './StateView';

interface ContentViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'isError'> & { refetch(): unknown };
  skeleton?: SkeletonVariant;
  children(data: Data): ReactNode;
}

/** Renders the data of a content query, or its not-downloaded, loading or error state. */
export function ContentView<Data>({ query, skeleton, children }: ContentViewProps<Data>) {
  const { t } = useTranslation();
  const installation = useInstallation();

  if (!installation) {
    return <NoGuideView />;
  }
  if (query.isError) {
    return (
      <StateView
        icon={TriangleAlert}
        title={t('common.loadFailed.title')}
        message={t('common.loadFailed.message')}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  return query.data === undefined ? <Skeleton variant={skeleton} /> : children(query.data);
}

export function NoGuideView() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <StateView
      icon={CloudDownload}
      title={t('common.noGuide.title')}
      message={t('common.noGuide.message')}
      action={{ label: t('common.noGuide.action'), onPress: () => navigation.navigate('Download') }}
    />
  );
}
