import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldGroup } from '../../../components/form/Field';
import { DEFAULT_TRAIL_COLOUR } from '../trailType';
import styles from './TrailForm.module.css';
import type { TrailValues } from './trailValues';

const WAYMARK_COLOURS = [
  { name: 'red', value: DEFAULT_TRAIL_COLOUR },
  { name: 'blue', value: '#2563eb' },
  { name: 'green', value: '#16a34a' },
  { name: 'yellow', value: '#eab308' },
  { name: 'black', value: '#1f2937' },
] as const;

export function ColourField() {
  const { t } = useTranslation('trails');
  const { field, fieldState } = useController<TrailValues, 'colour'>({ name: 'colour' });

  return (
    <FieldGroup
      label={t('fields.colour')}
      hint={t('fields.colourHint')}
      errorCode={fieldState.error?.message}
    >
      <div className={styles.swatches}>
        {WAYMARK_COLOURS.map(({ name, value }) => (
          <input
            key={name}
            type="radio"
            name="waymarkColour"
            className={styles.swatch}
            style={{ background: value }}
            aria-label={t(`colours.${name}`)}
            title={t(`colours.${name}`)}
            checked={field.value === value}
            onChange={() => field.onChange(value)}
          />
        ))}
        <label className={styles.customColour}>
          <input type="color" {...field} />
          {t('colours.custom')}
        </label>
      </div>
    </FieldGroup>
  );
}
