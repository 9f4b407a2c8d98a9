import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { usePermission } from '../../hooks/usePermission';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { ListRow, SwitchRow } from '../common/ListRow';

/** The opt-out of the town's notices. A second row appears while the system would not show them. */
export function NotificationsRow() {
  const { t } = useTranslation();
  const { device } = useServices();
  const { notificationsOn } = useSettings().settings;
  const updateSettings = useUpdateSettings();
  const { status, requestPermission } = usePermission('notifications');

  function changeSetting(isOn: boolean) {
    updateSettings({ notificationsOn: isOn });
    if (isOn && status === 'undetermined') {
      void requestPermission();
    }
  }

  return (
    <>
      <SwitchRow
        icon={Bell}
        label={t('notices.settings.title')}
        description={t('notices.settings.description')}
        value={notificationsOn}
        onChange={changeSetting}
      />
      {notificationsOn && status === 'undetermined' && (
        <ListRow
          icon={BellOff}
          label={t('notices.settings.allow')}
          description={t('notices.prompt.message')}
          onPress={() => void requestPermission()}
        />
      )}
      {notificationsOn && status === 'denied' && (
        <ListRow
          icon={BellOff}
          label={t('common.openSettings')}
          description={t('notices.settings.denied')}
          onPress={() => void device.openSystemSettings()}
        />
      )}
    </>
  );
}
