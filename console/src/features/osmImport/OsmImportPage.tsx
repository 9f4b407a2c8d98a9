import { Map as MapIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '../../components/common/Button';
import { Card } from '../../components/common/Layout';
import { Page } from '../../components/common/Page';
import { MessageView, QueryView } from '../../components/common/StateViews';
import { useIsAdmin } from '../../hooks/useSession';
import { useBaseMap } from '../../hooks/useTown';
import { useImportedRecords, useProposals } from './osmImportQueries';
import { ProposalJobCard } from './ProposalJobCard';
import { ProposalReview } from './ProposalReview';

export function OsmImportPage() {
  const { t } = useTranslation('osmImport');
  return (
    <Page title={t('title')} description={t('description')}>
      <QueryView query={useBaseMap()}>
        {baseMap => (baseMap ? <ProposalLoader /> : <MissingBaseMapCard />)}
      </QueryView>
    </Page>
  );
}

function ProposalLoader() {
  const proposalsQuery = useProposals();
  const recordsQuery = useImportedRecords();
  return (
    <QueryView query={proposalsQuery}>
      {proposals =>
        proposals ? (
          <QueryView query={recordsQuery}>
            {records => <ProposalReview proposals={proposals} records={records} />}
          </QueryView>
        ) : (
          <ProposalJobCard />
        )
      }
    </QueryView>
  );
}

function MissingBaseMapCard() {
  const { t } = useTranslation('osmImport');
  const isAdmin = useIsAdmin();
  return (
    <Card>
      <MessageView
        icon={MapIcon}
        title={t('noBaseMap.title')}
        message={t(isAdmin ? 'noBaseMap.adminMessage' : 'noBaseMap.editorMessage')}
        action={
          isAdmin && (
            <LinkButton variant="primary" to="/base-map">
              {t('noBaseMap.action')}
            </LinkButton>
          )
        }
      />
    </Card>
  );
}
