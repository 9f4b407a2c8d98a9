import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Eraser from 'lucide-react-native/icons/eraser';
import RouteOff from 'lucide-react-native/icons/route-off';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Banner } from '../components/common/Banner';
import { ContentView } from '../components/common/ContentView';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { StateView } from '../components/common/StateView';
import { EndpointField } from '../components/trails/EndpointField';
import { MapPanel } from '../components/trails/MapPanel';
import { NetworkMap } from '../components/trails/NetworkMap';
import { TripResult } from '../components/trails/TripResult';
import { useFormatters } from '../hooks/useFormatters';
import { useTrailNetwork } from '../hooks/useTrailNetwork';
import { openTab } from '../navigation/navigationRef';
import { createTripCourse, type TrailNetwork } from '../offline/trailNetwork';
import { SPACING } from '../styles/theme';
import { planTrip } from '../utils/tripPlanning';

export function TripPlannerScreen() {
  const { t } = useTranslation();
  const query = useTrailNetwork();
  return (
    <Screen>
      <ScreenHeader title={t('trips.title')} />
      <ContentView query={query} skeleton="detail">
        {network =>
          network.segments.length > 0 ? (
            <TripPlanner network={network} />
          ) : (
            <StateView
              icon={Waypoints}
              title={t('trails.empty.title')}
              message={t('trails.empty.message')}
              action={{ label: t('trails.empty.action'), onPress: () => openTab('Map') }}
            />
          )
        }
      </ContentView>
    </Screen>
  );
}

function TripPlanner({ network }: { network: TrailNetwork }) {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const { nodes } = network;
  const [fromId, setFromId] = useState<string | null>(null);
  const [toId, setToId] = useState<string | null>(null);
  const [panelHeight, setPanelHeight] = useState(0);
  const from = nodes.find(({ id }) => id === fromId) ?? null;
  const to = nodes.find(({ id }) => id === toId) ?? null;

  const trip = useMemo(() => {
    if (!from || !to) {
      return null;
    }
    const route = planTrip(network.segments, from.id, to.id);
    const course =
      route && createTripCourse(network, route, `${localize(from.name)} – ${localize(to.name)}`);
    return route && course && { route, course };
  }, [from, localize, network, to]);

  function setEndpoints(nextFromId: string | null, nextToId: string | null) {
    setFromId(nextFromId);
    setToId(nextToId);
  }

  function renderResult() {
    if (trip) {
      return <TripResult key={trip.course.id} {...trip} />;
    }
    if (from && to) {
      return (
        <Banner
          icon={RouteOff}
          tone="danger"
          title={t(from === to ? 'trips.sameJunction' : 'trips.notConnected')}
        />
      );
    }
    return (
      <AppText variant="caption" color="mutedText">
        {t(from ? 'trips.hint.to' : 'trips.hint.from')}
      </AppText>
    );
  }

  return (
    <View style={styles.container}>
      <NetworkMap
        network={network}
        from={from}
        to={to}
        course={trip?.course ?? null}
        bottomInset={panelHeight}
        onSelectNode={from ? setToId : setFromId}
      />
      {(from || to) && (
        <IconButton
          icon={Eraser}
          label={t('trips.clear')}
          variant="floating"
          onPress={() => setEndpoints(null, null)}
          style={styles.clearButton}
        />
      )}
      <MapPanel onLayout={event => setPanelHeight(event.nativeEvent.layout.height)}>
        <View style={styles.endpoints}>
          <View style={styles.fields}>
            <EndpointField
              endpoint="from"
              nodes={nodes}
              node={from}
              isActive={!from}
              onChange={setFromId}
            />
            <EndpointField
              endpoint="to"
              nodes={nodes}
              node={to}
              isActive={from !== null && !to}
              onChange={setToId}
            />
          </View>
          <IconButton
            icon={ArrowUpDown}
            label={t('trips.swap')}
            variant="outlined"
            isDisabled={!from && !to}
            onPress={() => setEndpoints(toId, fromId)}
          />
        </View>
        {renderResult()}
      </MapPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  clearButton: { position: 'absolute', top: SPACING.md, right: SPACING.md },
  endpoints: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fields: { flex: 1, gap: SPACING.sm },
});
