import Headphones from 'lucide-react-native/icons/headphones';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { Button } from '../common/Button';
import { SwitchRow } from '../common/ListRow';

export function AutoPlayRow() {
  const { t } = useTranslation();
  const { settings } = useSettings();
  const updateSettings = useUpdateSettings();
  const { permission, requestAccess } = useLocationAccess();
  const isGranted = permission === 'granted';

  async function changeAutoPlay(isEnabled: boolean) {
    if (!isEnabled || isGranted || (await requestAccess())) {
      updateSettings({ autoPlayAudio: isEnabled });
    }
  }

  return (
    <View>
      <SwitchRow
        icon={Headphones}
        label={t('audio.autoPlay.label')}
        description={t(isGranted ? 'audio.autoPlay.description' : 'audio.autoPlay.needsLocation')}
        value={settings.autoPlayAudio && isGranted}
        onChange={changeAutoPlay}
      />
      {permission === 'denied' && (
        <Button label={t('common.openSettings')} variant="text" onPress={requestAccess} />
      )}
    </View>
  );
}
