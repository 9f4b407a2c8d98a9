import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Flag from 'lucide-react-native/icons/flag';
import Signpost from 'lucide-react-native/icons/signpost';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWalkStore } from '../../context/WalkContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useWaypoints } from '../../hooks/useWaypoints';
import type { Walk } from '../../lib/walkStore';
import { createStyleHook } from '../../styles/createStyleHook';
import { RADIUS, SPACING } from '../../styles/theme';
import type { Course } from '../../utils/course';
import { formatDuration } from '../../utils/format';
import { summarizeWalk } from '../../utils/walkSummary';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ProgressBar } from '../common/ProgressBar';
import { useAnnouncement } from '../common/useAnnouncement';
import { CATEGORY_ICONS } from '../places/categoryStyle';
import { Metrics } from './Metrics';

/** A waypoint this close counts as reached. */
const WAYPOINT_RANGE_M = 15;

export function WalkProgressPanel({ walk }: { walk: Walk }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { localize, formatDistance } = useFormatters();
  const { reverseWalk, endWalk } = useWalkStore();
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const { course, lengthM, progress } = walk;
  const { walkedM, remainingM, remainingMin } = summarizeWalk(
    progress,
    lengthM,
    course.durationMin,
  );

  return (
    <>
      <AppText variant="heading" numberOfLines={2}>
        {localize(course.name)}
      </AppText>
      <Metrics
        metrics={[
          { value: formatDistance(remainingM), label: t('walk.remainingDistance') },
          { value: formatDuration(remainingMin), label: t('walk.remainingTime') },
          { value: formatDistance(walkedM), label: t('walk.walkedDistance') },
        ]}
      />
      <ProgressBar fraction={walkedM / lengthM} label={t('walk.progress')} />
      <NextWaypoint course={course} walkedM={walkedM} remainingM={remainingM} />
      <View style={styles.row}>
        <Button
          label={t('walk.end.action')}
          variant="outlined"
          onPress={() => setIsConfirmingEnd(true)}
          style={styles.fill}
        />
        <IconButton
          icon={ArrowLeftRight}
          label={t('walk.reverse')}
          variant="outlined"
          size={48}
          onPress={reverseWalk}
        />
      </View>
      <ConfirmationSheet
        isOpen={isConfirmingEnd}
        title={t('walk.end.title')}
        message={t('walk.end.message')}
        confirmLabel={t('walk.end.confirm')}
        isDestructive
        onConfirm={endWalk}
        onClose={() => setIsConfirmingEnd(false)}
      />
    </>
  );
}

interface NextWaypointProps {
  course: Course;
  walkedM: number;
  remainingM: number;
}

function NextWaypoint({ course, walkedM, remainingM }: NextWaypointProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { localize, formatDistance } = useFormatters();
  const next = useWaypoints(course).find(({ offsetM }) => offsetM > walkedM + WAYPOINT_RANGE_M);
  const waypointIcon = next?.place ? CATEGORY_ICONS[next.place.categoryId] : Signpost;
  return (
    <View accessible style={styles.row}>
      <Icon icon={next ? waypointIcon : Flag} />
      <AppText variant="label" style={styles.fill}>
        {t('walk.next', { name: next ? localize(next.name) : t('walk.finish') })}
      </AppText>
      <AppText variant="caption" color="mutedText">
        {formatDistance(next ? next.offsetM - walkedM : remainingM)}
      </AppText>
    </View>
  );
}

export function WalkFinishPanel({ walk }: { walk: Walk }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { localize, formatDistance } = useFormatters();
  const { endWalk } = useWalkStore();
  useAnnouncement(t('walk.event.finished'));
  return (
    <>
      <View style={styles.finish}>
        <View style={styles.finishIcon}>
          <Icon icon={Flag} size={32} />
        </View>
        <AppText variant="heading" style={styles.centered}>
          {t('walk.event.finished')}
        </AppText>
        <AppText color="mutedText" style={styles.centered}>
          {localize(walk.course.name)} · {formatDistance(walk.lengthM)}
        </AppText>
      </View>
      <Button label={t('walk.done')} onPress={endWalk} />
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
  finish: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
  finishIcon: {
    marginBottom: SPACING.sm,
    padding: 20,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tint,
  },
  centered: { textAlign: 'center' },
}));
