import RouteOff from 'lucide-react-native/icons/route-off';
import { useTranslation } from 'react-i18next';

import { AppText } from '../components/common/AppText';
import { Card } from '../components/common/Card';
import { ContentView } from '../components/common/ContentView';
import { Screen } from '../components/common/Screen';
import { FloatingBackButton } from '../components/common/ScreenHeader';
import { StateView } from '../components/common/StateView';
import { CourseDetail } from '../components/trails/CourseDetail';
import { Metrics } from '../components/trails/Metrics';
import { DifficultyBadge } from '../components/trails/TrailCard';
import { useFormatters } from '../hooks/useFormatters';
import { useTrailNetwork } from '../hooks/useTrailNetwork';
import { openTab } from '../navigation/navigationRef';
import type { ScreenProps } from '../navigation/routes';
import { isGainKnown, type MappedTrail } from '../offline/trailNetwork';
import { formatDuration } from '../utils/format';

export function TrailDetailScreen({ route }: ScreenProps<'TrailDetail'>) {
  const { t } = useTranslation();
  const query = useTrailNetwork();
  const trail = query.data?.trails.find(({ id }) => id === route.params.trailId);

  return (
    <Screen edges={['bottom']}>
      <ContentView query={query} skeleton="cover">
        {() =>
          trail ? (
            <TrailDetail key={trail.id} trail={trail} />
          ) : (
            <StateView
              icon={RouteOff}
              title={t('trails.removed.title')}
              message={t('trails.removed.message')}
              action={{ label: t('trails.removed.action'), onPress: () => openTab('Trails') }}
            />
          )
        }
      </ContentView>
      <FloatingBackButton />
    </Screen>
  );
}

function TrailDetail({ trail }: { trail: MappedTrail }) {
  const { t } = useTranslation();
  const { localize, formatDistance } = useFormatters();
  const description = localize(trail.description);
  return (
    <CourseDetail
      course={trail}
      titleAccessory={<DifficultyBadge difficulty={trail.difficulty} />}
      waypointsTitle={t('trails.stops')}
    >
      <Card>
        <Metrics
          metrics={[
            { value: formatDistance(trail.lengthKm * 1000), label: t('trails.length') },
            { value: formatDuration(trail.durationMin), label: t('trails.duration') },
            {
              value: isGainKnown(trail) ? `${trail.elevationGainM} m` : '–',
              label: t('trails.elevationGain'),
            },
          ]}
        />
      </Card>
      {description !== '' && <AppText selectable>{description}</AppText>}
    </CourseDetail>
  );
}
