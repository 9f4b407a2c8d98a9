import { getDistanceM } from '@okolo/common/geo';
import type { LatLon } from '@okolo/common/trailGeometry';

import type { LocationFix } from '../services/location';
import { isFixAccurate } from './gpsAccuracy';
import { createPolyline, findNearestProjection, type Projection } from './polyline';
import { advanceHypotheses, type Hypothesis } from './trailMatching';

const OFF_TRAIL_DISTANCE_M = 50;
const OFF_TRAIL_FIX_COUNT = 3;
/** Wide enough that GPS error does not hide the arrival. */
const FINISH_DISTANCE_M = 15;
/** A pass that is this much farther from a fix than the nearest pass is not a candidate. */
const PASS_MARGIN_M = 35;
/** A trail whose ends are this close is a loop, and this much of each end is its trailhead. */
export const TRAILHEAD_LENGTH_M = 100;

export interface TrailProgress {
  remainingM: number;
  isOffTrail: boolean;
  /** Stays true once it is reached. */
  isFinished: boolean;
  /** How far along the trail the last on-trail fix was; null before the first one. */
  offsetM: number | null;
  /** The point of the trail that is nearest to the last accurate fix. */
  nearestPoint: Projection | null;
}

export interface TrailTracker {
  lengthM: number;
  getProgress(): TrailProgress;
  update(fix: LocationFix): TrailProgress;
}

function getMedian(values: number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)];
}

/** Returns 0 unless `geometry` is a loop. */
function computeTrailheadLengthM(geometry: LatLon[], lengthM: number): number {
  const [startLat, startLon] = geometry[0];
  const [endLat, endLon] = geometry[geometry.length - 1];
  const gapM = getDistanceM({ lat: startLat, lon: startLon }, { lat: endLat, lon: endLon });
  const trailheadLengthM = Math.min(TRAILHEAD_LENGTH_M, lengthM / 4);
  return gapM <= trailheadLengthM ? trailheadLengthM : 0;
}

/** `initialOffsetM` resumes a walk from the `offsetM` of an earlier tracker. */
export function createTrailTracker(
  geometry: LatLon[],
  initialOffsetM: number | null = null,
): TrailTracker {
  const { lengthM, projectPoint } = createPolyline(geometry);
  const trailheadLengthM = computeTrailheadLengthM(geometry, lengthM);

  let hypotheses: Hypothesis[] =
    initialOffsetM === null ? [] : [{ offsetM: initialOffsetM, cost: 0 }];
  let previousFix: LocationFix | null = null;
  let recentStepsM: number[] = [];
  let offTrailFixCount = 0;
  let progress: TrailProgress = {
    remainingM: Math.max(0, lengthM - (initialOffsetM ?? 0)),
    isOffTrail: false,
    isFinished: false,
    offsetM: initialOffsetM,
    nearestPoint: null,
  };

  /** A walker who has not left a loop's trailhead is at its start, however near its end is. */
  function excludeLoopEnd(projections: Projection[]): Projection[] {
    if ((progress.offsetM ?? 0) >= trailheadLengthM) {
      return projections;
    }
    const candidates = projections.filter(({ offsetM }) => offsetM < lengthM - trailheadLengthM);
    return candidates.length > 0 ? candidates : [{ ...projections[0], offsetM: 0 }];
  }

  function matchFix(fix: LocationFix, projections: Projection[], isOnTrail: boolean): number {
    const stepM = previousFix ? getDistanceM(previousFix, fix) : 0;
    const stepsM = [...recentStepsM.slice(-2), stepM];
    const nextHypotheses = advanceHypotheses(hypotheses, {
      projections: excludeLoopEnd(projections),
      // Around a turning point, two fixes lie closer together than the distance walked.
      expectedStepM: Math.max(stepM, getMedian(stepsM)),
      accuracyM: fix.accuracyM,
    });
    // A detour must not decide on which pass the walker rejoins the trail.
    if (isOnTrail) {
      hypotheses = nextHypotheses;
      previousFix = fix;
      recentStepsM = stepsM;
    }
    return nextHypotheses[0].offsetM;
  }

  function update(fix: LocationFix): TrailProgress {
    if (progress.isFinished || !isFixAccurate(fix)) {
      return progress;
    }
    const projections = projectPoint(fix, PASS_MARGIN_M);
    const nearestPoint = findNearestProjection(projections);
    const isOnTrail = nearestPoint.distanceM <= OFF_TRAIL_DISTANCE_M;
    const offsetM = matchFix(fix, projections, isOnTrail);
    const isFinished = isOnTrail && lengthM - offsetM <= FINISH_DISTANCE_M;
    offTrailFixCount = isOnTrail ? 0 : offTrailFixCount + 1;

    progress = {
      remainingM: isFinished ? 0 : lengthM - offsetM,
      isOffTrail: offTrailFixCount >= OFF_TRAIL_FIX_COUNT,
      isFinished,
      offsetM: isOnTrail ? offsetM : progress.offsetM,
      nearestPoint,
    };
    return progress;
  }

  return { lengthM, getProgress: () => progress, update };
}
