import type { ApiSchemas } from '@okolo/common/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/common/Badge';
import { Facts } from '../../components/common/Facts';
import { Card } from '../../components/common/Layout';
import { useFormat } from '../../hooks/useFormat';
import { getAudioBytes, getDownloadBytes } from './downloadSize';

interface LiveVersionCardProps {
  version: ApiSchemas['ContentVersion'] | null;
  children?: ReactNode;
}

export function LiveVersionCard({ version, children }: LiveVersionCardProps) {
  const { t } = useTranslation('publishing');
  const { formatBytes, formatDateTime } = useFormat();
  if (!version) {
    return (
      <Card title={t('noVersionTitle')}>
        <p className="muted">{t('noVersion')}</p>
        {children}
      </Card>
    );
  }
  return (
    <Card
      title={t('version', { version: version.version })}
      actions={<Badge tone="primary">{t('live')}</Badge>}
    >
      <Facts
        facts={[
          { label: t('publishedAt'), value: formatDateTime(version.publishedAt) },
          { label: t('sizes.total'), value: formatBytes(getDownloadBytes(version)) },
          { label: t('sizes.text'), value: formatBytes(version.sizeBytes) },
          { label: t('sizes.map'), value: formatBytes(version.mapBytes) },
          { label: t('sizes.photos'), value: formatBytes(version.photoBytes) },
          { label: t('sizes.audio'), value: formatBytes(getAudioBytes(version)) },
        ]}
      />
      {children}
    </Card>
  );
}
