import { useMemo, useState } from 'react';
import { useController } from 'react-hook-form';

import { appendSegment, resolveCourse, type Course } from '../course';
import type { Segment, TrailNetwork } from '../trailNetwork';
import type { TrailValues } from './trailValues';

export type CourseField = ReturnType<typeof useCourseField>;

/** Edits the form's `segmentIds` and `startNodeId` together. */
export function useCourseField(network: TrailNetwork) {
  const segmentIdsController = useController<TrailValues, 'segmentIds'>({ name: 'segmentIds' });
  const startController = useController<TrailValues, 'startNodeId'>({ name: 'startNodeId' });
  const [rejectedSegment, setRejectedSegment] = useState<Segment | null>(null);

  const segmentIds = segmentIdsController.field.value;
  const startNodeId = startController.field.value;
  const course = useMemo(() => ({ segmentIds, startNodeId }), [segmentIds, startNodeId]);
  const resolvedCourse = useMemo(() => resolveCourse(course, network), [course, network]);

  function setCourse(nextCourse: Course): void {
    setRejectedSegment(null);
    segmentIdsController.field.onChange(nextCourse.segmentIds);
    startController.field.onChange(nextCourse.startNodeId);
  }

  function addSegment(segmentId: string): void {
    const nextCourse = appendSegment(course, segmentId, network);
    if (nextCourse) {
      setCourse(nextCourse);
    } else {
      setRejectedSegment(network.segmentsById.get(segmentId) ?? null);
    }
  }

  return {
    course,
    resolvedCourse,
    endNodeId: resolvedCourse?.nodeIds.at(-1) ?? startNodeId,
    /** True when the network has changed under the course since the form was opened. */
    isOutdated: segmentIds.length > 0 && !resolvedCourse,
    /** The last segment picked, if it does not continue the course. */
    rejectedSegment,
    errorCode: segmentIdsController.fieldState.error?.message,
    setCourse,
    addSegment,
  };
}
