import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../components/common/AppText';
import { ListRow } from '../components/common/ListRow';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { SettingsSection } from '../components/settings/SettingsSection';
import type { ScreenProps } from '../navigation/routes';
import { SPACING } from '../styles/theme';

const FONT_LICENCE = { licence: 'SIL Open Font License 1.1', url: 'https://openfontlicense.org' };

export function CreditsScreen({ navigation }: ScreenProps<'Credits'>) {
  const { t } = useTranslation();
  const sections = [
    {
      title: t('settings.credits.map'),
      works: [
        {
          name: t('map.attribution'),
          licence: 'Open Database License 1.0',
          url: 'https://www.openstreetmap.org/copyright',
        },
      ],
    },
    {
      title: t('settings.credits.fonts'),
      works: [
        { name: 'Comfortaa', ...FONT_LICENCE },
        { name: 'Noto Sans', ...FONT_LICENCE },
      ],
    },
    {
      title: t('settings.credits.icons'),
      works: [{ name: 'Lucide', licence: 'ISC License', url: 'https://lucide.dev/license' }],
    },
    {
      title: t('settings.credits.software'),
      works: [
        { name: 'MapLibre Native', licence: 'BSD 2-Clause License', url: 'https://maplibre.org' },
        { name: 'React Native', licence: 'MIT License', url: 'https://reactnative.dev' },
      ],
    },
  ];

  return (
    <Screen>
      <ScreenHeader title={t('settings.credits.title')} />
      <ScrollView contentContainerStyle={styles.content}>
        {sections.map(({ title, works }) => (
          <SettingsSection key={title} title={title}>
            {works.map(({ name, licence, url }) => (
              <ListRow
                key={name}
                label={name}
                description={licence}
                onPress={() => navigation.navigate('Browser', { url })}
              />
            ))}
          </SettingsSection>
        ))}
        <SettingsSection title={t('settings.credits.privacy')}>
          <AppText color="mutedText" style={styles.privacy}>
            {t('settings.credits.privacyMessage')}
          </AppText>
        </SettingsSection>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, padding: SPACING.lg, paddingTop: SPACING.xs },
  privacy: { paddingVertical: SPACING.sm },
});
