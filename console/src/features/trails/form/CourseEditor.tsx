import { Waypoints } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/common/Banner';
import { LinkButton } from '../../../components/common/Button';
import { Card, Columns, Row, Stack } from '../../../components/common/Layout';
import { MessageView } from '../../../components/common/StateViews';
import { translateFieldCode } from '../../../lib/apiErrors';
import type { TrailNetwork } from '../trailNetwork';
import { useNetworkNames } from '../useTrailFormat';
import { CourseMap } from './CourseMap';
import { CourseSteps } from './CourseSteps';
import { MetricFields } from './MetricFields';
import { StopsField } from './StopsField';
import { useCourseField } from './useCourseField';

export function CourseEditor({ network }: { network: TrailNetwork }) {
  const { t } = useTranslation('trails');
  const { getJunctionName, getSegmentName } = useNetworkNames(network);
  const courseField = useCourseField(network);
  const [highlightedSegmentId, setHighlightedSegmentId] = useState<string | null>(null);
  const { rejectedSegment, endNodeId, errorCode, isOutdated, resolvedCourse } = courseField;
  const errorBanner = errorCode && <Banner tone="danger">{translateFieldCode(errorCode)}</Banner>;

  if (network.segments.length === 0) {
    return (
      <Card title={t('course.title')}>
        {errorBanner}
        <MessageView
          icon={Waypoints}
          message={t('course.noNetwork')}
          action={
            <Row>
              <LinkButton to="/trail-network">{t('course.openNetwork')}</LinkButton>
              <LinkButton to="/trails/import">{t('gpx.title')}</LinkButton>
            </Row>
          }
        />
      </Card>
    );
  }

  return (
    <Columns>
      <Card title={t('course.title')}>
        <p className="muted">{t('course.hint')}</p>
        {errorBanner}
        <CourseMap
          network={network}
          courseField={courseField}
          highlightedSegmentId={highlightedSegmentId ?? rejectedSegment?.id}
        />
        <MetricFields course={resolvedCourse && courseField.course} />
      </Card>
      <Stack>
        <Card title={t('course.segments')}>
          {isOutdated && <Banner tone="warning">{t('course.outdated')}</Banner>}
          {!isOutdated && rejectedSegment && endNodeId && (
            <Banner tone="danger">
              {t('course.gap', {
                segmentName: getSegmentName(rejectedSegment),
                junctionName: getJunctionName(endNodeId),
              })}
            </Banner>
          )}
          <CourseSteps
            network={network}
            courseField={courseField}
            onHighlight={setHighlightedSegmentId}
          />
        </Card>
        <StopsField line={resolvedCourse?.coordinates} />
      </Stack>
    </Columns>
  );
}
