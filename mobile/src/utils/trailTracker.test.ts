import fc from 'fast-check';

import {
  createCorrelatedNoise,
  createFixAt,
  createOutAndBack,
  createUniformNoise,
  densifyPath,
  measurePathM,
  parsePath,
  samplePath,
  simulateFixes,
  toLatLon,
  type NoiseSource,
  type PlanePoint,
} from '../../__tests__/support/walkSimulation';
import { createTrailTracker, type TrailProgress, type TrailTracker } from './trailTracker';

const LINE = parsePath('0,0 1000,0');
const LOOP = parsePath('0,0 400,0 400,400 0,400 0,0');
const OUT_AND_BACK = createOutAndBack(LINE);
const SHAPES = {
  'an out-and-back': createOutAndBack(parsePath('0,0 300,40 420,300 700,350')),
  'a figure-eight': parsePath('0,0 300,300 300,0 0,300 0,0'),
  'a figure-eight that starts at its crossing': parsePath(
    '0,0 200,100 200,-100 -200,100 -200,-100 0,0',
  ),
  'a loop': LOOP,
  'a loop on an out-and-back stem': parsePath('0,0 300,0 450,150 450,-150 300,0 0,0'),
  'two laps of a loop': parsePath('0,0 200,0 100,170 0,0 200,0 100,170 0,0'),
  'a line with a dead-end spur': parsePath('0,0 300,0 300,120 300,0 600,0'),
  'switchbacks 15 m apart': parsePath('0,0 200,0 200,15 0,15 0,30 200,30 200,45 0,45'),
  'a return leg 4 m beside the outbound leg': parsePath('0,0 600,0 600,4 0,4'),
};

function createTracker(path: PlanePoint[], initialOffsetM?: number | null): TrailTracker {
  return createTrailTracker(path.map(toLatLon), initialOffsetM);
}

/** Feeds a fix every 10 m along `path` and returns the last progress. */
function walkPath(tracker: TrailTracker, path: string): TrailProgress {
  const fixes = simulateFixes(samplePath(parsePath(path), 10), createUniformNoise(1, 3));
  fixes.forEach(tracker.update);
  return tracker.getProgress();
}

function repeatFix(tracker: TrailTracker, point: PlanePoint, count: number, accuracyM = 10) {
  return Array.from({ length: count }, () => tracker.update(createFixAt(point, accuracyM)));
}

function computeMaxErrorM(path: PlanePoint[], stepM: number, noise: NoiseSource): number {
  const tracker = createTracker(path);
  const lengthM = measurePathM(path);
  const errorsM = simulateFixes(samplePath(path, stepM), noise).map((fix, index) =>
    Math.abs(tracker.update(fix).remainingM - (lengthM - index * stepM)),
  );
  return Math.max(...errorsM);
}

function expectRemainingM(progress: TrailProgress, expectedM: number): void {
  expect(Math.abs(progress.remainingM - expectedM)).toBeLessThanOrEqual(10);
}

describe.each([
  ['independent', createUniformNoise],
  ['correlated', createCorrelatedNoise],
])('with ±5 m of %s noise', (_noiseName, createNoise) => {
  const seedArbitrary = fc.nat(1_000_000);
  const stepArbitrary = fc.constantFrom(1, 1.4, 3, 5, 8, 13, 20);
  const spacingArbitrary = fc.constantFrom(2, 7, 25, 1000);

  it.each(Object.entries(SHAPES))('stays within 30 m of the truth on %s', (_name, path) => {
    const property = fc.property(
      seedArbitrary,
      stepArbitrary,
      spacingArbitrary,
      (seed, stepM, spacingM) => {
        const errorM = computeMaxErrorM(densifyPath(path, spacingM), stepM, createNoise(seed, 5));

        expect(errorM).toBeLessThanOrEqual(30);
      },
    );

    fc.assert(property, { seed: 1, numRuns: 8 });
  });

  it.each([
    ['outbound', '0,0 500,0', 1500],
    ['return', '0,0 1000,0 500,0', 500],
  ])('keeps the %s leg while the walker stands still', (_name, path, expectedM) => {
    const tracker = createTracker(OUT_AND_BACK);
    walkPath(tracker, path);
    const fixes = simulateFixes(Array(2000).fill([500, 0]), createNoise(3, 5));

    const errorsM = fixes.map(fix => Math.abs(tracker.update(fix).remainingM - expectedM));

    expect(Math.max(...errorsM)).toBeLessThanOrEqual(10);
  });
});

describe('progress', () => {
  it('leaves the full length when the first fix is nearer the end of a loop than its start', () => {
    const progress = createTracker(LOOP).update(createFixAt([-2, 15]));

    expectRemainingM(progress, 1600);
    expect(progress.isFinished).toBe(false);
  });

  it('does not finish when the walker reaches the start of a loop along its last leg', () => {
    const progress = walkPath(createTracker(LOOP), '0,80 0,0 100,0');

    expectRemainingM(progress, 1500);
  });

  it('does not finish when the walker approaches a loop past its far side', () => {
    const progress = walkPath(createTracker(LOOP), '300,500 -100,500 -100,0 0,0');

    expectRemainingM(progress, 1600);
  });

  it('measures from the first fix of a walker who joins midway', () => {
    expectRemainingM(createTracker(LOOP).update(createFixAt([400, 100])), 1100);
  });

  it('assumes the outbound leg for a walker who joins an out-and-back midway', () => {
    expectRemainingM(createTracker(OUT_AND_BACK).update(createFixAt([300, 0])), 1700);
  });

  it('takes the return leg for a walker who joins an out-and-back heading to its end', () => {
    expectRemainingM(walkPath(createTracker(OUT_AND_BACK), '600,0 560,0'), 560);
  });

  it('follows a shortcut across a loop', () => {
    expectRemainingM(walkPath(createTracker(LOOP), '0,0 200,0 200,400'), 600);
  });

  it('follows a shortcut to the next switchback', () => {
    const tracker = createTracker(parsePath('0,0 400,0 400,30 0,30'));

    expectRemainingM(walkPath(tracker, '0,0 200,0 200,30 170,30'), 170);
  });

  it('keeps its pass while the fixes drift onto a later pass 14 m beside it', () => {
    const tracker = createTracker(parsePath('0,0 400,0 400,100 -100,100 -100,14 380,14'));
    const driftingPoints = samplePath(parsePath('0,0 150,0 170,14 230,14'), 1.4);

    driftingPoints.forEach(point => tracker.update(createFixAt(point)));

    expectRemainingM(tracker.getProgress(), tracker.lengthM - 230);
  });

  it('increases the remaining distance when the walker turns back', () => {
    expectRemainingM(walkPath(createTracker(LINE), '0,0 500,0 470,0'), 530);
  });

  it('does not finish when the walker turns back to the start of a loop', () => {
    expectRemainingM(walkPath(createTracker(LOOP), '0,0 300,0 0,0'), 1600);
  });

  it('takes the return leg when the walker turns back early on an out-and-back', () => {
    expectRemainingM(walkPath(createTracker(OUT_AND_BACK), '0,0 500,0 440,0'), 440);
  });

  it('returns to the outbound leg when the walker turns back twice', () => {
    expectRemainingM(walkPath(createTracker(OUT_AND_BACK), '0,0 500,0 400,0 480,0'), 1520);
  });

  it('takes the next pass after a period without fixes', () => {
    const tracker = createTracker(OUT_AND_BACK);
    walkPath(tracker, '0,0 800,0');

    expectRemainingM(tracker.update(createFixAt([300, 0])), 300);
  });

  it('resumes on the return leg from a stored offset', () => {
    const { offsetM } = walkPath(createTracker(OUT_AND_BACK), '0,0 1000,0 600,0');

    expectRemainingM(createTracker(OUT_AND_BACK, offsetM).update(createFixAt([605, 0])), 605);
  });

  it('ignores a fix that is less accurate than 50 m', () => {
    expectRemainingM(createTracker(LINE).update(createFixAt([500, 0], 51)), 1000);
  });
});

describe('finish', () => {
  it('is reached at the end of a loop', () => {
    const progress = walkPath(createTracker(LOOP), '0,0 400,0 400,400 0,400 0,0');

    expect(progress).toMatchObject({ isFinished: true, remainingM: 0 });
  });

  it('holds when the walker continues past the end of a loop', () => {
    const progress = walkPath(createTracker(LOOP), '0,0 400,0 400,400 0,400 0,0 200,0');

    expect(progress.isFinished).toBe(true);
  });

  it('is not reached by a fix that is far beyond the end', () => {
    expect(createTracker(LINE).update(createFixAt([1200, 0])).isFinished).toBe(false);
  });
});

describe('off-trail warning', () => {
  const getWarnings = (progresses: TrailProgress[]) =>
    progresses.map(({ isOffTrail }) => isOffTrail);

  it('appears at the third fix that is 70 m away', () => {
    expect(getWarnings(repeatFix(createTracker(LINE), [500, 70], 3))).toEqual([false, false, true]);
  });

  it('does not appear 49 m away', () => {
    expect(getWarnings(repeatFix(createTracker(LINE), [500, 49], 4))).not.toContain(true);
  });

  it('does not appear for fixes with an accuracy of 100 m', () => {
    expect(getWarnings(repeatFix(createTracker(LINE), [500, 70], 3, 100))).not.toContain(true);
  });

  it('keeps its count across an inaccurate fix on the trail', () => {
    const tracker = createTracker(LINE);
    repeatFix(tracker, [500, 70], 2);
    tracker.update(createFixAt([500, 0], 100));

    expect(tracker.update(createFixAt([500, 70])).isOffTrail).toBe(true);
  });

  it('restarts its count at a fix on the trail', () => {
    const tracker = createTracker(LINE);
    repeatFix(tracker, [500, 70], 3);
    tracker.update(createFixAt([500, 0]));

    expect(getWarnings(repeatFix(tracker, [500, 70], 2))).toEqual([false, false]);
  });

  it('measures the remaining distance from the nearest projected point', () => {
    expectRemainingM(createTracker(LINE).update(createFixAt([400, 300])), 600);
  });
});
