import { useTranslation } from 'react-i18next';

import { isValidTownTimeInput } from '../../utils/townTimeInput';
import { TextField, type TextFieldProps } from './TextField';

interface TownTimeFieldProps extends Pick<TextFieldProps, 'name' | 'label' | 'hint' | 'rules'> {
  timeZone: string;
}

/** A required date and time, held as the text of `toTownTimeInput`. */
export function TownTimeField({ timeZone, hint, rules, ...fieldProps }: TownTimeFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      {...fieldProps}
      type="datetime-local"
      max="2199-12-31T23:59"
      hint={
        <>
          {t('form.townTime', { timeZone })} {hint}
        </>
      }
      rules={{
        ...rules,
        required: 'date_time_required',
        validate: (text: string) => isValidTownTimeInput(text, timeZone) || 'nonexistent_time',
      }}
    />
  );
}
