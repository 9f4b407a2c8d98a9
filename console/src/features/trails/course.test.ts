import {
  appendReturnLeg,
  appendSegment,
  resolveCourse,
  reverseCourse,
  sliceCourse,
} from './course';
import { createTestNetwork } from './testNetwork';

const network = createTestNetwork(['AB', 'CB', 'CD']);
const courseFromAToC = resolveCourse({ segmentIds: ['AB', 'CB'], startNodeId: 'A' }, network)!;

it('turns the first segment around when the second continues from its start', () => {
  const course = appendSegment({ segmentIds: ['CD'], startNodeId: 'C' }, 'CB', network);

  expect(course).toEqual({ segmentIds: ['CD', 'CB'], startNodeId: 'D' });
});

it('walks the first segment away from the chosen start', () => {
  const course = appendSegment({ segmentIds: [], startNodeId: 'B' }, 'AB', network);

  expect(course?.startNodeId).toBe('B');
});

it('rejects a segment that leaves a gap', () => {
  expect(appendSegment({ segmentIds: ['AB'], startNodeId: 'A' }, 'CD', network)).toBeNull();
});

it('does not resolve a course with a deleted segment', () => {
  expect(resolveCourse({ segmentIds: ['AB', 'BE'], startNodeId: 'A' }, network)).toBeNull();
});

it('moves the start when the first segment is removed', () => {
  expect(sliceCourse(courseFromAToC, 1)).toEqual({ segmentIds: ['CB'], startNodeId: 'B' });
});

it('starts a reversed course at its former end', () => {
  expect(reverseCourse(courseFromAToC)).toEqual({ segmentIds: ['CB', 'AB'], startNodeId: 'C' });
});

it('returns over the same segments', () => {
  expect(appendReturnLeg(courseFromAToC).segmentIds).toEqual(['AB', 'CB', 'CB', 'AB']);
});
