import type { Services } from '../services';
import type { LocationFix } from '../services/location';
import { type Course, reverseCourse } from '../utils/course';
import {
  createTrailTracker,
  TRAILHEAD_LENGTH_M,
  type TrailProgress,
  type TrailTracker,
} from '../utils/trailTracker';
import { createObservableState } from './observableState';
import { deleteWalk, loadWalk, saveWalk, saveWalkOffset, type StoredWalk } from './walkStorage';

/** Progress is stored in steps of this length instead of at every fix. */
const SAVE_STEP_M = 20;

export interface Walk {
  course: Course;
  lengthM: number;
  progress: TrailProgress;
}

/** What a fix caused that the user should be told about. */
export type WalkEvent = 'leftTrail' | 'reversed' | 'finished';

export type WalkStore = ReturnType<typeof createWalkStore>;

/** Holds the walk in progress outside React, and mirrors it in storage until it ends. */
export function createWalkStore({
  storage,
  crashReports,
}: Pick<Services, 'storage' | 'crashReports'>) {
  const {
    getState: getWalk,
    setState: setWalk,
    subscribe,
  } = createObservableState<Walk | null>(null);
  let tracker: TrailTracker | null = null;
  let savedOffsetM: number | null = null;

  /** A walk continues in memory when storage fails. */
  function reportError(error: Error): null {
    crashReports.recordError(error);
    return null;
  }

  function trackWalk({ course, offsetM }: StoredWalk) {
    tracker = createTrailTracker(course.coordinates, offsetM);
    savedOffsetM = offsetM;
    setWalk({ course, lengthM: tracker.lengthM, progress: tracker.getProgress() });
  }

  function startWalk(course: Course, offsetM: number | null = null) {
    trackWalk({ course, offsetM });
    saveWalk(storage, { course, offsetM }).catch(reportError);
  }

  function reverseWalk() {
    const walk = getWalk();
    if (!walk) {
      return;
    }
    const { course, lengthM, progress } = walk;
    const offsetM = progress.offsetM ?? 0;
    // Mirroring an offset at the trailhead would finish a loop before it has begun.
    const reversedOffsetM = offsetM < TRAILHEAD_LENGTH_M ? null : lengthM - offsetM;
    startWalk(reverseCourse(course), reversedOffsetM);
  }

  function saveProgress({ isFinished, offsetM }: TrailProgress) {
    if (isFinished) {
      deleteWalk(storage).catch(reportError);
    } else if (offsetM !== null && Math.abs(offsetM - (savedOffsetM ?? -Infinity)) >= SAVE_STEP_M) {
      savedOffsetM = offsetM;
      saveWalkOffset(storage, offsetM).catch(reportError);
    }
  }

  function applyFix(fix: LocationFix): WalkEvent | null {
    const walk = getWalk();
    if (!walk || !tracker || walk.progress.isFinished) {
      return null;
    }
    const previous = walk.progress;
    const progress = tracker.update(fix);
    // Someone who joins a course at its finish is about to walk it the other way.
    if (progress.isFinished && previous.offsetM === null) {
      startWalk(reverseCourse(walk.course), 0);
      return 'reversed';
    }
    setWalk({ ...walk, progress });
    saveProgress(progress);
    if (progress.isFinished) {
      return 'finished';
    }
    return progress.isOffTrail && !previous.isOffTrail ? 'leftTrail' : null;
  }

  return {
    getWalk,
    subscribe,

    /** Resumes the stored walk, and resolves to whether there was one. */
    async restoreWalk(): Promise<boolean> {
      const storedWalk = await loadWalk(storage).catch(reportError);
      if (!storedWalk || getWalk()) {
        return false;
      }
      trackWalk(storedWalk);
      return true;
    },

    startWalk,
    reverseWalk,
    applyFix,

    endWalk() {
      tracker = null;
      setWalk(null);
      deleteWalk(storage).catch(reportError);
    },
  };
}
