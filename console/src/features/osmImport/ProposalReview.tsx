import type { ApiSchemas } from '@okolo/common/api';
import { SearchX } from 'lucide-react';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Stack } from '../../components/common/Layout';
import { MessageView } from '../../components/common/StateViews';
import { MapView } from '../../components/map/MapView';
import { useFormat } from '../../hooks/useFormat';
import { ImportBar } from './ImportBar';
import { ImportedDraftsBanner } from './ImportedDraftsBanner';
import { ProposalDetails } from './ProposalDetails';
import { ProposalFilters } from './ProposalFilters';
import { ProposalLayers } from './ProposalLayers';
import { ProposalList } from './ProposalList';
import styles from './ProposalReview.module.css';
import {
  filterProposals,
  type ImportedRecord,
  type Proposal,
  type ProposalFilter,
} from './proposals';
import { SkippedElementsCard } from './SkippedElementsCard';
import { useSelection } from './useSelection';

interface ProposalReviewProps {
  proposals: ApiSchemas['OsmProposals'];
  records: ImportedRecord[];
}

export function ProposalReview({ proposals, records }: ProposalReviewProps) {
  const { t } = useTranslation('osmImport');
  const { localize } = useFormat();
  const selection = useSelection(records);
  const [filter, setFilter] = useState<ProposalFilter>({ group: 'all', searchText: '' });
  const [focusedProposal, setFocusedProposal] = useState<Proposal>();

  const allProposals = useMemo(
    () =>
      [...proposals.places, ...proposals.trails].sort((first, second) =>
        localize(first.name).localeCompare(localize(second.name)),
      ),
    [proposals, localize],
  );
  const matches = useMemo(() => filterProposals(allProposals, filter), [allProposals, filter]);

  if (allProposals.length === 0) {
    return (
      <>
        <Card>
          <MessageView icon={SearchX} title={t('empty.title')} message={t('empty.message')} />
        </Card>
        <SkippedElementsCard elements={proposals.skipped} />
      </>
    );
  }
  return (
    <>
      <ImportedDraftsBanner records={records} />
      <ProposalFilters proposals={allProposals} filter={filter} onChange={setFilter} />
      <div className={styles.columns}>
        <Card>
          <ImportBar matches={matches} selection={selection} />
          <ProposalList
            // A new filter starts at the first page.
            key={`${filter.group} ${filter.searchText}`}
            proposals={matches}
            selection={selection}
            focusedProposal={focusedProposal}
            onFocus={setFocusedProposal}
          />
        </Card>
        <Stack className={styles.mapColumn}>
          <MapView label={t('map.label')} height="min(48vh, 520px)">
            <ProposalLayers
              proposals={matches}
              selection={selection}
              focusedProposal={focusedProposal}
              onFocus={setFocusedProposal}
            />
          </MapView>
          {focusedProposal ? (
            <ProposalDetails proposal={focusedProposal} selection={selection} />
          ) : (
            <p className="caption">{t('map.hint')}</p>
          )}
        </Stack>
      </div>
      <SkippedElementsCard elements={proposals.skipped} />
    </>
  );
}
