import { planTrip, repairTripRoute } from './tripPlanning';

function createSegment(id: string, fromNodeId: string, toNodeId: string, lengthM: number) {
  return { id, fromNodeId, toNodeId, lengthM, geometry: [], elevationsM: null };
}

const AB = createSegment('ab', 'A', 'B', 1200);
const BC = createSegment('bc', 'B', 'C', 800);
const SAVED_ROUTE = {
  nodeIds: ['A', 'B', 'C'],
  segmentIds: ['ab', 'bc'],
  totalKm: 2,
  totalMin: 30,
};

describe('planTrip', () => {
  it('sums the segment lengths', () => {
    expect(planTrip([AB, BC], 'A', 'C')).toEqual(SAVED_ROUTE);
  });

  it.each([
    [1, 5],
    [1000, 15],
    [1001, 20],
    [7000, 105],
  ])('takes %i m at 4 km/h as %i minutes', (lengthM, expectedMin) => {
    expect(planTrip([{ ...AB, lengthM }], 'A', 'B')?.totalMin).toBe(expectedMin);
  });
});

describe('repairTripRoute', () => {
  it('keeps an existing course although a shorter one was added', () => {
    const repair = repairTripRoute(SAVED_ROUTE, [AB, BC, createSegment('ac', 'A', 'C', 100)]);

    expect(repair).toEqual({ route: SAVED_ROUTE, isRerouted: false });
  });

  it('updates the totals after a segment was reshaped', () => {
    const repair = repairTripRoute(SAVED_ROUTE, [AB, { ...BC, lengthM: 1800 }]);

    expect(repair?.route).toMatchObject({ totalKm: 3, totalMin: 45 });
  });

  it('reroutes between the end junctions after a segment was removed', () => {
    const repair = repairTripRoute(SAVED_ROUTE, [AB, createSegment('ac', 'A', 'C', 2500)]);

    expect(repair).toMatchObject({ route: { segmentIds: ['ac'] }, isRerouted: true });
  });

  it('reroutes after a split that kept the segment id', () => {
    const segments = [AB, createSegment('bc', 'B', 'X', 300), createSegment('xc', 'X', 'C', 500)];

    expect(repairTripRoute(SAVED_ROUTE, segments)?.route.nodeIds).toEqual(['A', 'B', 'X', 'C']);
  });

  it('returns null once the end junctions are not connected', () => {
    expect(repairTripRoute(SAVED_ROUTE, [AB])).toBeNull();
  });
});
