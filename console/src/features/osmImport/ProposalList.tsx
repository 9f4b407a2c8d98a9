import { Route, SearchX } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../../components/common/Badge';
import { Checkbox } from '../../components/common/Filters';
import { Pagination } from '../../components/common/Pagination';
import { MessageView } from '../../components/common/StateViews';
import { Thumbnail } from '../../components/common/Thumbnail';
import { useFormat } from '../../hooks/useFormat';
import { CategoryThumbnail } from '../places/categoryAppearance';
import { useTrailFormat } from '../trails/useTrailFormat';
import styles from './ProposalList.module.css';
import { isTrail, type Proposal } from './proposals';
import type { Selection } from './useSelection';

const PAGE_SIZE = 10;

interface ProposalListProps {
  proposals: Proposal[];
  selection: Selection;
  focusedProposal: Proposal | undefined;
  onFocus: (proposal: Proposal) => void;
}

export function ProposalList({ proposals, ...rowProps }: ProposalListProps) {
  const { t } = useTranslation('osmImport');
  const [page, setPage] = useState(1);

  if (proposals.length === 0) {
    return <MessageView icon={SearchX} message={t('list.noMatches')} />;
  }
  return (
    <>
      <ul className={styles.list} aria-label={t('list.label')}>
        {proposals.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE).map(proposal => (
          <ProposalRow key={proposal.osmId} proposal={proposal} {...rowProps} />
        ))}
      </ul>
      <Pagination
        page={page}
        pageSize={PAGE_SIZE}
        total={proposals.length}
        onPageChange={setPage}
      />
    </>
  );
}

type ProposalRowProps = Omit<ProposalListProps, 'proposals'> & { proposal: Proposal };

function ProposalRow({ proposal, selection, focusedProposal, onFocus }: ProposalRowProps) {
  const { t } = useTranslation('osmImport');
  const { localize } = useFormat();
  const { formatLength } = useTrailFormat();
  const name = localize(proposal.name);
  const record = selection.recordsByOsmId.get(proposal.osmId);
  const subtitleParts = isTrail(proposal)
    ? [formatLength(proposal.lengthKm * 1000), proposal.isPartial && t('list.partial')]
    : [t(`groups.${proposal.categoryId}`), proposal.addressText];

  return (
    <li className={styles.row}>
      <Checkbox
        label={t('list.select', { name })}
        isLabelHidden
        disabled={Boolean(record)}
        checked={Boolean(record) || selection.selectedIds.has(proposal.osmId)}
        onChange={event => selection.setSelected([proposal.osmId], event.target.checked)}
      />
      <button
        type="button"
        className={styles.summary}
        aria-current={proposal.osmId === focusedProposal?.osmId}
        onClick={() => onFocus(proposal)}
      >
        {isTrail(proposal) ? (
          <Thumbnail icon={Route} color={proposal.colour} />
        ) : (
          <CategoryThumbnail category={proposal.categoryId} />
        )}
        <span className={styles.text}>
          <strong>{name}</strong>
          <span className="caption">{subtitleParts.filter(Boolean).join(' · ')}</span>
        </span>
        {record && <StatusBadge status={record.status} />}
      </button>
    </li>
  );
}
