import { type Language, LANGUAGE_NAMES } from '@okolo/common/localized';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AutoPlayRow } from '../components/audio/AutoPlayRow';
import { AppText } from '../components/common/AppText';
import { ListRow } from '../components/common/ListRow';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { Sheet } from '../components/common/Sheet';
import { NotificationsRow } from '../components/notices/NotificationsRow';
import { LanguageOptions } from '../components/settings/LanguageOptions';
import { OfflineDataSection } from '../components/settings/OfflineDataSection';
import { SettingsSection } from '../components/settings/SettingsSection';
import { useServices } from '../context/ServicesContext';
import { useSettings } from '../context/SettingsContext';
import { useUpdateSettings } from '../hooks/useUpdateSettings';
import { THEME_PREFERENCES } from '../lib/settings';
import type { ScreenProps } from '../navigation/routes';
import { SPACING } from '../styles/theme';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { settings } = useSettings();
  const updateSettings = useUpdateSettings();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  function selectLanguage(language: Language) {
    setIsChoosingLanguage(false);
    updateSettings({ language });
  }

  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScrollView contentContainerStyle={styles.content}>
        <SettingsSection>
          <ListRow
            icon={Languages}
            label={t('settings.language')}
            value={LANGUAGE_NAMES[settings.language]}
            onPress={() => setIsChoosingLanguage(true)}
          />
          <NotificationsRow />
          <AutoPlayRow />
        </SettingsSection>
        <View style={styles.appearance}>
          <AppText variant="subheading">{t('settings.appearance')}</AppText>
          <SegmentedControl
            options={THEME_PREFERENCES.map(value => ({
              value,
              label: t(`settings.theme.${value}`),
            }))}
            value={settings.theme}
            onChange={theme => updateSettings({ theme })}
          />
        </View>
        <OfflineDataSection />
        <SettingsSection title={t('settings.about')}>
          <ListRow icon={Info} label={t('settings.appVersion')} value={device.getAppVersion()} />
          <ListRow
            icon={ScrollText}
            label={t('settings.credits.title')}
            onPress={() => navigation.navigate('Credits')}
          />
        </SettingsSection>
      </ScrollView>
      <Sheet
        isOpen={isChoosingLanguage}
        title={t('settings.language')}
        onClose={() => setIsChoosingLanguage(false)}
      >
        <LanguageOptions onSelect={selectLanguage} />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, padding: SPACING.lg, paddingTop: SPACING.xs },
  appearance: { gap: SPACING.sm },
});
