import type { ApiSchemas } from '@okolo/common/api';
import { useTranslation } from 'react-i18next';

import { FieldGroup } from '../../../components/form/Field';
import { useTrailFormat } from '../useTrailFormat';
import styles from './GpxImport.module.css';

type Track = ApiSchemas['GpxTrackSummary'];

interface TrackChoiceProps {
  tracks: Track[];
  value: number;
  onChange: (trackIndex: number) => void;
}

export function TrackChoice({ tracks, value, onChange }: TrackChoiceProps) {
  const { t } = useTranslation('trails');
  const { formatLength } = useTrailFormat();

  function describeTrack({ kind, lengthM, errorCode }: Track): string {
    const problem = errorCode === 'gpx_outside_town' ? 'outsideTown' : 'tooLong';
    const parts = [t(`gpx.kinds.${kind}`), formatLength(lengthM), errorCode && t(`gpx.${problem}`)];
    return parts.filter(Boolean).join(' · ');
  }

  return (
    <FieldGroup label={t('gpx.chooseTrack')}>
      <div className={styles.tracks}>
        {tracks.map((track, index) => (
          <label key={index} className={styles.track}>
            <input
              type="radio"
              name="track"
              checked={index === value}
              disabled={track.errorCode !== null}
              onChange={() => onChange(index)}
            />
            <span>{track.name || t('gpx.unnamedTrack', { number: index + 1 })}</span>{' '}
            <span className="caption">{describeTrack(track)}</span>
          </label>
        ))}
      </div>
    </FieldGroup>
  );
}
