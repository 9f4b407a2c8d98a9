import type { TrailProgress } from './trailTracker';
import { roundUpDurationMin } from './tripPlanning';

/** Returns the figures of a walk. The time is the remaining share of the course's `durationMin`. */
export function summarizeWalk(progress: TrailProgress, lengthM: number, durationMin: number) {
  // On the way to the trail, its nearest point is not where the walk will begin.
  const remainingM = progress.offsetM === null ? lengthM : progress.remainingM;
  const remainingMin = roundUpDurationMin((durationMin * remainingM) / lengthM);
  return {
    walkedM: lengthM - remainingM,
    remainingM,
    remainingMin: Math.min(remainingMin, durationMin),
  };
}
