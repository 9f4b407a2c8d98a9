import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useInstallation } from '../../context/ContentContext';
import { useSettings } from '../../context/SettingsContext';
import { usePermission } from '../../hooks/usePermission';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { SPACING } from '../../styles/theme';
import { Banner } from '../common/Banner';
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
      <View style={styles.actions}>
        <Button
          variant="text"
          label={t('notices.prompt.decline')}
          onPress={() => updateSettings({ notificationsOn: false })}
        />
        <Button label={t('notices.prompt.allow')} onPress={() => void requestPermission()} />
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm },
});
