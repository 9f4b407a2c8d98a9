import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { useInstallation } from '../../context/ContentContext';
import { useSettings } from '../../context/SettingsContext';
import { usePermission } from '../../hooks/usePermission';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { Banner, BannerActions } from '../common/Banner';
import { Button } from '../common/Button';

/** iOS shows its permission prompt only once, so the app gives the reason first, after the download. */
export function NotificationPrompt() {
  const { t } = useTranslation();
  const { settings } = useSettings();
  const updateSettings = useUpdateSettings();
  const installation = useInstallation();
  const { status, requestPermission } = usePermission('notifications');

  if (!installation || !settings.notificationsOn || status !== 'undetermined') {
    return null;
  }
  return (
    <Banner icon={BellRing} title={t('notices.prompt.title')} message={t('notices.prompt.message')}>
      <BannerActions>
        <Button
          variant="text"
          label={t('notices.prompt.decline')}
          onPress={() => updateSettings({ notificationsOn: false })}
        />
        <Button label={t('notices.prompt.allow')} onPress={() => void requestPermission()} />
      </BannerActions>
    </Banner>
  );
}
