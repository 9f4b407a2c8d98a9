import { ArrowLeftRight, Eraser, Plus, Repeat2, Undo2, X } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../../../components/common/Button';
import { Field, FieldGroup } from '../../../components/form/Field';
import {
  appendReturnLeg,
  EMPTY_COURSE,
  reverseCourse,
  sliceCourse,
  type Course,
  type ResolvedCourse,
} from '../course';
import { OptionList } from '../OptionList';
import { getOppositeJunctionId, listSegmentsAt, type TrailNetwork } from '../trailNetwork';
import { useNetworkNames, useTrailFormat } from '../useTrailFormat';
import styles from './TrailForm.module.css';
import type { CourseField } from './useCourseField';

interface CourseStepsProps {
  network: TrailNetwork;
  courseField: CourseField;
  onHighlight: (segmentId: string | null) => void;
}

/** The course as a list. It offers everything that the map does, without a pointer. */
export function CourseSteps({ network, courseField, onHighlight }: CourseStepsProps) {
  const { t } = useTranslation(['trails', 'common']);
  const { formatLength } = useTrailFormat();
  const { getJunctionName, listJunctionOptions } = useNetworkNames(network);
  const { course, resolvedCourse, endNodeId, isOutdated, setCourse, addSegment } = courseField;

  if (isOutdated) {
    return (
      <Button size="small" icon={Eraser} onClick={() => setCourse(EMPTY_COURSE)}>
        {t('course.clear')}
      </Button>
    );
  }

  return (
    <>
      {resolvedCourse ? (
        <StepList network={network} course={resolvedCourse} onChange={setCourse} />
      ) : (
        <Field label={t('course.start')}>
          {controlProps => (
            <select
              {...controlProps}
              value={course.startNodeId ?? ''}
              onChange={event =>
                setCourse({ segmentIds: [], startNodeId: event.target.value || null })
              }
            >
              <option value="">{t('common:form.choose')}</option>
              {listJunctionOptions().map(({ value, label }) => (
                <option key={value} value={value}>
                  {label}
                </option>
              ))}
            </select>
          )}
        </Field>
      )}
      {endNodeId && (
        <FieldGroup label={t('course.continueFrom', { name: getJunctionName(endNodeId) })}>
          <OptionList
            label={t('course.nextSegments')}
            options={listSegmentsAt(network, endNodeId).map(segment => ({
              id: segment.id,
              icon: segment.id === course.segmentIds.at(-1) ? Undo2 : Plus,
              title: getJunctionName(getOppositeJunctionId(segment, endNodeId)),
              caption: formatLength(segment.lengthM),
            }))}
            onSelect={addSegment}
            onHighlight={onHighlight}
          />
        </FieldGroup>
      )}
    </>
  );
}

interface StepListProps {
  network: TrailNetwork;
  course: ResolvedCourse;
  onChange: (course: Course) => void;
}

function StepList({ network, course, onChange }: StepListProps) {
  const { t } = useTranslation('trails');
  const { formatLength } = useTrailFormat();
  const { getJunctionName } = useNetworkNames(network);
  const [startNodeId, ...nextNodeIds] = course.nodeIds;
  const lastIndex = nextNodeIds.length - 1;

  return (
    <>
      <ol className={styles.steps} aria-label={t('course.junctionsInOrder')}>
        <li>
          <span className={styles.stepName}>{getJunctionName(startNodeId)}</span>
          <span className="caption">{t('course.start')}</span>
          <IconButton
            icon={X}
            label={t('course.removeFirst')}
            onClick={() => onChange(sliceCourse(course, 1))}
          />
        </li>
        {nextNodeIds.map((nodeId, index) => (
          // The last row keeps its key, so its button keeps the focus through repeated removals.
          <li key={index === lastIndex ? 'last' : index}>
            <span className={styles.stepName}>{getJunctionName(nodeId)}</span>
            <span className="caption">{formatLength(course.segments[index].lengthM)}</span>
            {index === lastIndex && (
              <IconButton
                icon={X}
                label={t('course.removeLast')}
                onClick={() => onChange(sliceCourse(course, 0, lastIndex))}
              />
            )}
          </li>
        ))}
      </ol>
      <div className={styles.stepActions}>
        <Button
          variant="text"
          size="small"
          icon={ArrowLeftRight}
          onClick={() => onChange(reverseCourse(course))}
        >
          {t('course.reverse')}
        </Button>
        <Button variant="text" size="small" icon={Eraser} onClick={() => onChange(EMPTY_COURSE)}>
          {t('course.clear')}
        </Button>
        {startNodeId !== nextNodeIds[lastIndex] && (
          <Button
            variant="text"
            size="small"
            icon={Repeat2}
            onClick={() => onChange(appendReturnLeg(course))}
          >
            {t('course.addReturn')}
          </Button>
        )}
      </div>
    </>
  );
}
