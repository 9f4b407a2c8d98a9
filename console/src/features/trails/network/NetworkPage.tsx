import { Upload } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '../../../components/common/Button';
import { Page } from '../../../components/common/Page';
import { QueryView } from '../../../components/common/StateViews';
import { useTrailNetwork } from '../useTrailNetwork';
import { NetworkEditor } from './NetworkEditor';

export function NetworkPage() {
  const { t } = useTranslation('trails');
  const networkQuery = useTrailNetwork();
  return (
    <Page
      title={t('network.title')}
      description={t('network.description')}
      actions={
        <LinkButton to="/trails/import" icon={Upload}>
          {t('gpx.title')}
        </LinkButton>
      }
    >
      <QueryView query={networkQuery}>{network => <NetworkEditor network={network} />}</QueryView>
    </Page>
  );
}
