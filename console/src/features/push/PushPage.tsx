import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '../../components/common/Page';
import { NoticeComposer } from './NoticeComposer';
import { NoticeHistory } from './NoticeHistory';

export function PushPage() {
  const { t } = useTranslation('push');
  // As a key, this empties the composer and returns the history to its first page.
  const [sentCount, setSentCount] = useState(0);

  return (
    <Page title={t('title')} description={t('description')}>
      <NoticeComposer key={`composer-${sentCount}`} onSent={() => setSentCount(sentCount + 1)} />
      <NoticeHistory key={`history-${sentCount}`} />
    </Page>
  );
}
