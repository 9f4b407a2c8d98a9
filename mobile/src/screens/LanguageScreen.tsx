import type { Language } from '@okolo/common/localized';
import { useTranslation } from 'react-i18next';

import { WelcomeLayout } from '../components/download/WelcomeLayout';
import { LanguageOptions } from '../components/settings/LanguageOptions';
import { useUpdateSettings } from '../hooks/useUpdateSettings';
import type { ScreenProps } from '../navigation/routes';

export function LanguageScreen({ navigation }: ScreenProps<'Language'>) {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();

  function selectLanguage(language: Language) {
    updateSettings({ language, isLanguageChosen: true });
    navigation.navigate('Download');
  }

  return (
    <WelcomeLayout title={t('download.languageTitle')} message={t('download.languageMessage')}>
      <LanguageOptions onSelect={selectLanguage} />
    </WelcomeLayout>
  );
}
