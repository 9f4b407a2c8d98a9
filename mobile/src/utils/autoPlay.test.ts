import { createFixAt } from '../../__tests__/support/walkSimulation';
import { findStopInRange } from './autoPlay';

function createStopAt(eastM: number, triggerRadiusM = 50) {
  const { lat, lon } = createFixAt([eastM, 0]);
  return { lat, lon, triggerRadiusM };
}

const FIX = createFixAt([0, 0]);

describe('findStopInRange', () => {
  it('finds no stop outside its radius', () => {
    expect(findStopInRange([createStopAt(51)], FIX)).toBeNull();
  });

  it('prefers the nearer of two stops in range', () => {
    const nearerStop = createStopAt(-20);

    expect(findStopInRange([createStopAt(40), nearerStop], FIX)).toBe(nearerStop);
  });

  it('applies the radius of each stop', () => {
    const wideStop = createStopAt(150, 200);

    expect(findStopInRange([createStopAt(30, 20), wideStop], FIX)).toBe(wideStop);
  });

  it('finds no stop for a fix that is less accurate than 50 m', () => {
    expect(findStopInRange([createStopAt(0)], createFixAt([0, 0], 51))).toBeNull();
  });
});
