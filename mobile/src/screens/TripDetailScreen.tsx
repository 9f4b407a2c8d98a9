import { parseTownTime } from '@okolo/common/townTime';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import RouteOff from 'lucide-react-native/icons/route-off';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Trash2 from 'lucide-react-native/icons/trash';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { ContentView } from '../components/common/ContentView';
import { Icon } from '../components/common/Icon';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { FloatingBackButton } from '../components/common/ScreenHeader';
import { StateView } from '../components/common/StateView';
import { CourseDetail } from '../components/trails/CourseDetail';
import { TripMetrics } from '../components/trails/TripMetrics';
import { usePlanner } from '../context/PlannerContext';
import { useFormatters, useTimeZone } from '../hooks/useFormatters';
import { useTrailNetwork } from '../hooks/useTrailNetwork';
import { type ScreenProps, useAppNavigation } from '../navigation/routes';
import { createTripCourse, type TrailNetwork } from '../offline/trailNetwork';
import { SPACING } from '../styles/theme';
import type { PlannedTrip } from '../utils/plannerItems';
import { repairTripRoute } from '../utils/tripPlanning';

export function TripDetailScreen({ route }: ScreenProps<'TripDetail'>) {
  const { t } = useTranslation();
  const { tripId } = route.params;
  const { status, trips } = usePlanner();
  const query = useTrailNetwork();
  const trip = trips.find(({ id }) => id === tripId);

  return (
    <Screen edges={['bottom']}>
      <ContentView
        query={{ ...query, data: status === 'loading' ? undefined : query.data }}
        skeleton="cover"
      >
        {network =>
          trip ? (
            <TripDetail trip={trip} network={network} />
          ) : (
            <UnavailableTrip message={t('trips.unavailable.removed')} />
          )
        }
      </ContentView>
      <FloatingBackButton />
    </Screen>
  );
}

function TripDetail({ trip, network }: { trip: PlannedTrip; network: TrailNetwork }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { updateTrip, removeWithUndo } = usePlanner();
  const repair = useMemo(() => repairTripRoute(trip, network.segments), [network, trip]);
  const course = useMemo(
    () => repair && createTripCourse(network, repair.route, trip.name),
    [network, repair, trip.name],
  );

  function removeTrip() {
    navigation.goBack();
    void removeWithUndo(trip.id);
  }

  if (!repair || !course) {
    return <UnavailableTrip message={t('trips.unavailable.disconnected')} />;
  }
  return (
    <CourseDetail
      course={course}
      titleAccessory={
        <IconButton
          icon={Trash2}
          label={t('trips.remove')}
          color="mutedText"
          onPress={removeTrip}
        />
      }
      waypointsTitle={t('trips.junctions')}
    >
      {repair.isRerouted && (
        <Banner
          icon={Shuffle}
          tone="warning"
          title={t('trips.rerouted.title')}
          message={t('trips.rerouted.message')}
        >
          <Button
            label={t('trips.rerouted.action')}
            variant="outlined"
            onPress={() => updateTrip({ ...trip, ...repair.route })}
          />
        </Banner>
      )}
      <Card style={styles.summary}>
        <TripMetrics route={repair.route} />
        <TripDate tripId={trip.id} />
      </Card>
    </CourseDetail>
  );
}

function TripDate({ tripId }: { tripId: string }) {
  const { formatDate } = useFormatters();
  const timeZone = useTimeZone();
  const item = usePlanner().items.find(({ refId }) => refId === tripId);
  return (
    item && (
      <View style={styles.date}>
        <Icon icon={CalendarDays} size={18} />
        <AppText variant="label" style={styles.dateText}>
          {formatDate(parseTownTime(item.date, timeZone), 'PPPP')}
        </AppText>
      </View>
    )
  );
}

function UnavailableTrip({ message }: { message: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <StateView
      icon={RouteOff}
      title={t('trails.removed.title')}
      message={message}
      action={{
        label: t('trips.unavailable.action'),
        onPress: () => navigation.replace('TripPlanner'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  date: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  dateText: { flex: 1 },
});
