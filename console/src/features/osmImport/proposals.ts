import type { ApiSchemas } from '@okolo/common/api';
import type { LatLon } from '@okolo/common/trailGeometry';

import { matchesSearch } from '../../utils/textSearch';
import { toLatLon } from '../trails/geometry';

export type PlaceProposal = ApiSchemas['OsmPlaceProposal'];
export type TrailProposal = ApiSchemas['OsmTrailProposal'];
export type Proposal = PlaceProposal | TrailProposal;
export type ImportedRecord = ApiSchemas['OsmImportedRecord'];

/** Trails form one group, and places one per category. */
export type ProposalGroup = 'trail' | PlaceProposal['categoryId'];

export interface ProposalFilter {
  group: ProposalGroup | 'all';
  searchText: string;
}

export const PROPOSAL_GROUPS: ProposalGroup[] = [
  'trail',
  'monument',
  'culture',
  'nature',
  'food',
  'accommodation',
  'other',
];

export function isTrail(proposal: Proposal): proposal is TrailProposal {
  return 'geometry' in proposal;
}

export function getGroup(proposal: Proposal): ProposalGroup {
  return isTrail(proposal) ? 'trail' : proposal.categoryId;
}

export function getProposalPositions(proposal: Proposal): LatLon[] {
  return isTrail(proposal) ? proposal.geometry : [toLatLon(proposal)];
}

/** Keeps the proposals of `group` whose names or address contain every word of `searchText`. */
export function filterProposals(proposals: Proposal[], filter: ProposalFilter): Proposal[] {
  return proposals.filter(proposal => {
    const address = isTrail(proposal) ? '' : proposal.addressText;
    const text = [...Object.values(proposal.name), address].join(' ');
    const isInGroup = filter.group === 'all' || getGroup(proposal) === filter.group;
    return isInGroup && matchesSearch(text, filter.searchText);
  });
}
