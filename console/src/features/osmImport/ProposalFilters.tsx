import { useTranslation } from 'react-i18next';

import { ChipGroup, SearchInput } from '../../components/common/Filters';
import { Row } from '../../components/common/Layout';
import { getGroup, PROPOSAL_GROUPS, type Proposal, type ProposalFilter } from './proposals';

interface ProposalFiltersProps {
  proposals: Proposal[];
  filter: ProposalFilter;
  onChange: (filter: ProposalFilter) => void;
}

export function ProposalFilters({ proposals, filter, onChange }: ProposalFiltersProps) {
  const { t } = useTranslation('osmImport');
  const options = (['all', ...PROPOSAL_GROUPS] as const).flatMap(group => {
    const count = proposals.filter(item => group === 'all' || getGroup(item) === group).length;
    return count > 0 ? { value: group, label: `${t(`groups.${group}`)} · ${count}` } : [];
  });
  return (
    <Row>
      <ChipGroup
        label={t('filters.group')}
        options={options}
        value={filter.group}
        onChange={group => onChange({ ...filter, group })}
      />
      <SearchInput
        label={t('filters.search')}
        value={filter.searchText}
        onChange={searchText => onChange({ ...filter, searchText })}
      />
    </Row>
  );
}
