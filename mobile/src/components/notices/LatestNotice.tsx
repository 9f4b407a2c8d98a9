import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useFormatAge } from '../../hooks/useFormatAge';
import { useFormatters } from '../../hooks/useFormatters';
import { useNotices } from '../../hooks/useNotices';
import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../common/Banner';

/** A banner with the latest notice that leads to all of them. Without notices it renders nothing. */
export function LatestNotice({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { localize } = useFormatters();
  const formatAge = useFormatAge();
  const notice = useNotices().data?.[0];
  if (!notice) {
    return null;
  }
  return (
    <View style={style}>
      <Banner
        icon={Megaphone}
        title={localize(notice.title)}
        message={t('notices.bannerCaption', { age: formatAge(notice.sentAt) })}
        onPress={() => navigation.navigate('Notices')}
      />
    </View>
  );
}
