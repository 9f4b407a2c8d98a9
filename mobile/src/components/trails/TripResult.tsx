import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { MIN_TARGET_SIZE, SPACING } from '../../styles/theme';
import type { Course } from '../../utils/course';
import type { TripRoute } from '../../utils/tripPlanning';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Touchable } from '../common/Touchable';
import { SaveTripSheet } from './SaveTripSheet';
import { LocationDeniedNote, StartWalkButton } from './StartWalkButton';
import { TripMetrics } from './TripMetrics';

export function TripResult({ route, course }: { route: TripRoute; course: Course }) {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const [isListExpanded, setIsListExpanded] = useState(false);
  const [isSaveOpen, setIsSaveOpen] = useState(false);
  return (
    <>
      <TripMetrics route={route} />
      <Touchable
        aria-expanded={isListExpanded}
        style={styles.junctions}
        onPress={() => setIsListExpanded(!isListExpanded)}
      >
        <AppText variant="caption" color="mutedText" numberOfLines={isListExpanded ? undefined : 2}>
          {course.junctions.map(junction => localize(junction.name)).join(' – ')}
        </AppText>
      </Touchable>
      <LocationDeniedNote />
      <View style={styles.actions}>
        <Button
          label={t('trips.save')}
          icon={CalendarPlus}
          variant="outlined"
          onPress={() => setIsSaveOpen(true)}
          style={styles.action}
        />
        <StartWalkButton course={course} style={styles.action} />
      </View>
      <SaveTripSheet
        isOpen={isSaveOpen}
        route={route}
        defaultName={localize(course.name)}
        onClose={() => setIsSaveOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  junctions: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', marginVertical: -SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
