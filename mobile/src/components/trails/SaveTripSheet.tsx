import { getTownDay } from '@okolo/common/townTime';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { usePlanner } from '../../context/PlannerContext';
import { useTheme } from '../../context/SettingsContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { useTimeZone } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { openTab } from '../../navigation/navigationRef';
import { createStyleHook } from '../../styles/createStyleHook';
import { RADIUS, SPACING, TYPOGRAPHY } from '../../styles/theme';
import { MAX_TRIP_NAME_LENGTH, plannedTripSchema } from '../../utils/plannerItems';
import type { TripRoute } from '../../utils/tripPlanning';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ErrorText } from '../common/ErrorText';
import { Sheet } from '../common/Sheet';
import { DatePicker } from './DatePicker';

interface SaveTripSheetProps {
  isOpen: boolean;
  route: TripRoute;
  defaultName: string;
  onClose(): void;
}

/** Keeps its input while it is closed. */
export function SaveTripSheet({ isOpen, route, defaultName, onClose }: SaveTripSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const { saveTrip } = usePlanner();
  const showSnackbar = useShowSnackbar();
  const today = getTownDay(useNow(), useTimeZone());
  const [name, setName] = useState(defaultName.slice(0, MAX_TRIP_NAME_LENGTH));
  const [date, setDate] = useState(today);
  const [status, setStatus] = useState<'editing' | 'saving' | 'failed'>('editing');
  const parsedName = plannedTripSchema.shape.name.safeParse(name);

  async function submitTrip() {
    if (!parsedName.success) {
      return;
    }
    setStatus('saving');
    const isSaved = await saveTrip({ ...route, name: parsedName.data }, date);
    setStatus(isSaved ? 'editing' : 'failed');
    if (isSaved) {
      onClose();
      showSnackbar({
        message: t('trips.form.saved'),
        action: { label: t('common.tabs.Planner'), onPress: () => openTab('Planner') },
      });
    }
  }

  return (
    <Sheet isOpen={isOpen} title={t('trips.form.title')} onClose={onClose}>
      <View style={styles.field}>
        <AppText variant="label">{t('trips.form.name')}</AppText>
        <TextInput
          aria-label={t('trips.form.name')}
          value={name}
          onChangeText={setName}
          selectTextOnFocus
          returnKeyType="done"
          keyboardAppearance={colorScheme}
          style={[styles.input, !parsedName.success && styles.invalidInput]}
        />
        {!parsedName.success && (
          <ErrorText message={t('trips.form.invalidName', { maxLength: MAX_TRIP_NAME_LENGTH })} />
        )}
      </View>
      <View>
        <AppText variant="label">{t('trips.form.date')}</AppText>
        <DatePicker value={date} minimum={today} onChange={setDate} />
      </View>
      {status === 'failed' && <ErrorText message={t('common.saveFailed')} />}
      <Button
        label={t('trips.form.submit')}
        isDisabled={!parsedName.success}
        isBusy={status === 'saving'}
        onPress={submitTrip}
      />
    </Sheet>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: { gap: SPACING.xs },
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
  invalidInput: { borderColor: colors.danger },
}));
