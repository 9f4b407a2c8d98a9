import type { LatLon } from '@okolo/common/trailGeometry';
import { useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../../../components/common/Badge';
import { Checkbox, SearchInput } from '../../../components/common/Filters';
import { Card } from '../../../components/common/Layout';
import { QueryView } from '../../../components/common/StateViews';
import { FieldGroup } from '../../../components/form/Field';
import { useAllItems } from '../../content/contentQueries';
import { useItemTitle } from '../../content/ItemLink';
import { placeType, type Place } from '../../places/placeType';
import { findNearestPoint, toLatLon } from '../geometry';
import { matchesSearch } from '../../../utils/textSearch';
import { useTrailFormat } from '../useTrailFormat';
import styles from './TrailForm.module.css';
import type { TrailValues } from './trailValues';

const SUGGESTION_DISTANCE_M = 150;

interface StopsFieldProps {
  /** The trail in walking order, once it has a course. */
  line: LatLon[] | undefined;
}

export function StopsField({ line }: StopsFieldProps) {
  const { t } = useTranslation('trails');
  const placesQuery = useAllItems<Place>(placeType.path);
  return (
    <Card title={t('stops.title')}>
      <QueryView query={placesQuery}>
        {places => <StopChecklist places={places} line={line} />}
      </QueryView>
    </Card>
  );
}

function StopChecklist({ places, line }: StopsFieldProps & { places: Place[] }) {
  const { t } = useTranslation('trails');
  const { formatLength } = useTrailFormat();
  const getItemTitle = useItemTitle();
  const { field, fieldState } = useController<TrailValues, 'placeIds'>({ name: 'placeIds' });
  const [search, setSearch] = useState('');

  const candidates = useMemo(
    () =>
      places
        .map(place => ({ place, ...findNearestPoint(line ?? [], toLatLon(place)) }))
        .sort((first, second) => first.fractionalIndex - second.fractionalIndex),
    [places, line],
  );
  const visibleCandidates = candidates.filter(({ place, distanceM }) =>
    search.trim()
      ? matchesSearch(Object.values(place.name).join(' '), search)
      : field.value.includes(place.id) || distanceM <= SUGGESTION_DISTANCE_M,
  );

  function toggleStop(placeId: string) {
    const idsInWalkingOrder = candidates.map(({ place }) => place.id);
    field.onChange(idsInWalkingOrder.filter(id => field.value.includes(id) !== (id === placeId)));
  }

  return (
    <>
      <SearchInput label={t('stops.search')} value={search} onChange={setSearch} />
      <FieldGroup
        label={t(search.trim() ? 'stops.found' : 'stops.nearby')}
        hint={visibleCandidates.length === 0 && t(search.trim() ? 'noMatches' : 'stops.noneNearby')}
        errorCode={fieldState.error?.message}
      >
        <ul className={styles.stops}>
          {visibleCandidates.map(({ place, distanceM }) => (
            <li key={place.id}>
              <Checkbox
                label={getItemTitle(place.name)}
                checked={field.value.includes(place.id)}
                onChange={() => toggleStop(place.id)}
              />
              {place.status === 'draft' && <StatusBadge status="draft" />}
              {line && (
                <span className="caption">
                  {t('stops.distance', { distance: formatLength(distanceM) })}
                </span>
              )}
            </li>
          ))}
        </ul>
      </FieldGroup>
    </>
  );
}
