import { createTestNetwork } from '../testNetwork';
import { findTarget } from './picking';

const RADIUS_M = 50;
const network = createTestNetwork(['AB', 'BC']);

it('snaps to a junction before a nearer point of a segment', () => {
  expect(findTarget(network, [0, 0.0103], RADIUS_M).position).toEqual([0, 0.01]);
});

it('picks the nearer of two segments', () => {
  expect(findTarget(network, [0.0001, 0.0103], RADIUS_M).segment?.id).toBe('BC');
});

it('keeps the pointer position away from the network', () => {
  expect(findTarget(network, [0.001, 0.005], RADIUS_M)).toEqual({ position: [0.001, 0.005] });
});
