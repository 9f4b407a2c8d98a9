import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/routes';
import { isGainKnown, type MappedTrail } from '../../offline/trailNetwork';
import { SPACING } from '../../styles/theme';
import { formatDuration } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { TrailOutline } from './TrailOutline';

export function DifficultyBadge({ difficulty }: Pick<MappedTrail, 'difficulty'>) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`trails.difficulty.${difficulty}`)}
      tone={difficulty === 'hard' ? 'warning' : 'info'}
    />
  );
}

export function TrailCard({ trail }: { trail: MappedTrail }) {
  const { t } = useTranslation();
  const { localize, formatDistance } = useFormatters();
  const navigation = useAppNavigation();
  const metrics = [formatDistance(trail.lengthKm * 1000), formatDuration(trail.durationMin)];
  const formatSummary = (gainPrefix: string) =>
    [
      ...metrics,
      ...(isGainKnown(trail) ? [`${gainPrefix}\u00A0${trail.elevationGainM}\u00A0m`] : []),
    ].join(' · ');

  return (
    <Card
      onPress={() => navigation.navigate('TrailDetail', { trailId: trail.id })}
      style={styles.card}
    >
      <TrailOutline course={trail} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{localize(trail.name)}</AppText>
        <AppText
          variant="caption"
          color="mutedText"
          aria-label={formatSummary(t('trails.elevationGain'))}
        >
          {formatSummary('↑')}
        </AppText>
        <DifficultyBadge difficulty={trail.difficulty} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: SPACING.xs },
});
