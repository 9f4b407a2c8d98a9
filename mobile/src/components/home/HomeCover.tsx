import Landmark from 'lucide-react-native/icons/landmark';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTown } from '../../context/ContentContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Landscape } from '../common/Landscape';
import { Picture } from '../common/Picture';
import { Scrim } from '../common/Scrim';

const HEIGHT_FRACTION = 0.34;
const SCRIM_HEIGHT = 130;

export function HomeCover() {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const navigation = useAppNavigation();
  const town = useTown();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  return (
    <View style={{ minHeight: height * HEIGHT_FRACTION, paddingTop: insets.top }}>
      {town?.coverPhotoUrl ? (
        <>
          <Picture url={town.coverPhotoUrl} icon={Landmark} style={StyleSheet.absoluteFill} />
          <Scrim height={SCRIM_HEIGHT} />
        </>
      ) : (
        <Landscape />
      )}
      <View style={styles.header}>
        <AppText variant="title" numberOfLines={2} style={styles.title}>
          {town ? localize(town.name) : 'Okolo'}
        </AppText>
        <IconButton
          icon={Settings}
          label={t('settings.title')}
          variant="floating"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  title: { flex: 1, paddingTop: SPACING.xs },
});
