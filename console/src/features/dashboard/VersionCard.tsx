import type { ApiSchemas } from '@okolo/common/api';
import { Package } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/common/Banner';
import { LinkButton } from '../../components/common/Button';
import { LiveVersionCard } from '../publishing/LiveVersionCard';

export function VersionCard({ dashboard }: { dashboard: ApiSchemas['Dashboard'] }) {
  const { t } = useTranslation('dashboard');
  const changeCount = dashboard.unpublishedChangeCount;
  return (
    <LiveVersionCard version={dashboard.latestVersion}>
      {changeCount > 0 ? (
        <>
          <Banner tone="warning">{t('unpublishedChanges', { count: changeCount })}</Banner>
          <LinkButton to="/publish" variant="primary" icon={Package}>
            {t('reviewAndPublish')}
          </LinkButton>
        </>
      ) : (
        dashboard.latestVersion && <Banner tone="success">{t('upToDate')}</Banner>
      )}
    </LiveVersionCard>
  );
}
