import type { ApiSchemas } from '@okolo/common/api';
import type { Bounds } from '@okolo/common/geo';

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

export function getProposalBounds(proposal: Proposal): Bounds {
  const positions = isTrail(proposal) ? proposal.geometry : [[proposal.lat, proposal.lon]];
  const lats = positions.map(position => position[0]!);
  const lons = positions.map(position => position[1]!);
  return {
    west: Math.min(...lons),
    south: Math.min(...lats),
    east: Math.max(...lons),
    north: Math.max(...lats),
  };
}

function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{Diacritic}/gu, '')
    .replaceAll('ł', 'l')
    .replaceAll('ß', 'ss');
}

/** Keeps the proposals of `group` whose names or address contain every word of `searchText`. */
export function filterProposals(proposals: Proposal[], filter: ProposalFilter): Proposal[] {
  const words = foldText(filter.searchText).split(/\s+/);
  return proposals.filter(proposal => {
    const address = isTrail(proposal) ? '' : proposal.addressText;
    const text = foldText([...Object.values(proposal.name), address].join(' '));
    const isInGroup = filter.group === 'all' || getGroup(proposal) === filter.group;
    return isInGroup && words.every(word => text.includes(word));
  });
}
