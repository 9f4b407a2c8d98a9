import Globe from 'lucide-react-native/icons/globe';
import Map from 'lucide-react-native/icons/map';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { openTab } from '../../navigation/navigationRef';
import { useAppNavigation } from '../../navigation/routes';
import type { Place } from '../../offline/types';
import { SPACING } from '../../styles/theme';
import { createPhoneUrl } from '../../utils/phoneNumber';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';

export function PlaceActions({ place: { id, phone, website } }: { place: Place }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const navigation = useAppNavigation();
  const showSnackbar = useShowSnackbar();

  function callNumber(phoneNumber: string) {
    device
      .openUrl(createPhoneUrl(phoneNumber))
      .catch(() => showSnackbar({ message: t('places.callFailed', { phone: phoneNumber }) }));
  }

  return (
    <View style={styles.actions}>
      <Button
        label={t('places.showOnMap')}
        icon={Map}
        onPress={() => openTab('Map', { placeId: id })}
        style={styles.mapButton}
      />
      {phone ? (
        <IconButton
          icon={Phone}
          label={t('places.call', { phone })}
          variant="outlined"
          size={48}
          onPress={() => callNumber(phone)}
        />
      ) : null}
      {website ? (
        <IconButton
          icon={Globe}
          label={t('places.website')}
          variant="outlined"
          size={48}
          onPress={() => navigation.navigate('Browser', { url: website })}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  mapButton: { flex: 1, paddingHorizontal: SPACING.md },
});
