import { buildTrailGeometry, type TrailGeometry } from '@okolo/common/trailGeometry';

import type { Segment, TrailNetwork } from './trailNetwork';

export interface Course {
  segmentIds: string[];
  startNodeId: string | null;
}

export interface ResolvedCourse extends TrailGeometry {
  segments: Segment[];
}

export const EMPTY_COURSE: Course = { segmentIds: [], startNodeId: null };

/** Returns null if the course is empty, has a gap, or names a segment that no longer exists. */
export function resolveCourse(course: Course, network: TrailNetwork): ResolvedCourse | null {
  const segments = course.segmentIds.flatMap(id => network.segmentsById.get(id) ?? []);
  if (segments.length < course.segmentIds.length) {
    return null;
  }
  // The second segment may show that the first was meant to be walked the other way.
  const geometry = buildTrailGeometry(segments, course.startNodeId) ?? buildTrailGeometry(segments);
  return geometry && { ...geometry, segments };
}

/** Returns null if the segment does not continue the course. */
export function appendSegment(
  course: Course,
  segmentId: string,
  network: TrailNetwork,
): Course | null {
  const segmentIds = [...course.segmentIds, segmentId];
  const resolvedCourse = resolveCourse({ ...course, segmentIds }, network);
  return resolvedCourse && { segmentIds, startNodeId: resolvedCourse.nodeIds[0] };
}

/** Keeps the steps from `startIndex` up to, but not including, `endIndex`. */
export function sliceCourse(course: ResolvedCourse, startIndex: number, endIndex?: number): Course {
  const segmentIds = course.segments.slice(startIndex, endIndex).map(segment => segment.id);
  return { segmentIds, startNodeId: course.nodeIds[startIndex] };
}

export function reverseCourse(course: ResolvedCourse): Course {
  const segmentIds = course.segments.map(segment => segment.id).reverse();
  return { segmentIds, startNodeId: course.nodeIds[segmentIds.length] };
}

export function appendReturnLeg(course: ResolvedCourse): Course {
  const { segmentIds, startNodeId } = sliceCourse(course, 0);
  return { segmentIds: [...segmentIds, ...reverseCourse(course).segmentIds], startNodeId };
}
