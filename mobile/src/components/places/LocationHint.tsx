import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';

import { useLocationAccess } from '../../hooks/useLocationAccess';
import { Banner } from '../common/Banner';

/** Explains why a list shows no distances, and leads to the permission. */
export function LocationHint() {
  const { t } = useTranslation();
  const { permission, isUnavailable, requestAccess } = useLocationAccess();
  const title = t('places.location.title');

  if (permission === 'undetermined' || permission === 'denied') {
    return (
      <Banner
        icon={LocateFixed}
        title={title}
        message={t(`places.location.${permission}`)}
        onPress={requestAccess}
      />
    );
  }
  return (
    isUnavailable && (
      <Banner icon={LocateOff} title={title} message={t('places.location.unavailable')} />
    )
  );
}
