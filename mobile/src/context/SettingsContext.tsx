import type { Language } from '@okolo/common/localized';
import {
  createContext,
  type PropsWithChildren,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { useRequiredContext } from '../hooks/useRequiredContext';
import { createI18n } from '../i18n/createI18n';
import { loadSettings, saveSettings, type Settings } from '../lib/settings';
import { type Theme, THEMES } from '../styles/theme';
import { useServices } from './ServicesContext';

interface SettingsValue {
  settings: Settings;
  /** Applies `changes` at once. The promise rejects if they could not be stored. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

const SettingsContext = createContext<SettingsValue | null>(null);
const ThemeContext = createContext<Theme>(THEMES.light);

/** Provides the settings, and the theme and translations that they select. */
export function SettingsProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [settings, setSettings] = useState<Settings | null>(null);
  // A caller may hold `updateSettings` across a permission prompt, so it merges into the latest value.
  const latestSettingsRef = useRef<Settings | null>(null);

  useEffect(() => {
    void loadSettings(services).then(setSettings);
  }, [services]);

  const language = settings?.language;
  const i18n = useMemo(() => language && createI18n(language), [language]);

  const value = useMemo(
    () =>
      settings && {
        settings,
        updateSettings(changes: Partial<Settings>) {
          const nextSettings = { ...settings, ...latestSettingsRef.current, ...changes };
          latestSettingsRef.current = nextSettings;
          setSettings(nextSettings);
          return saveSettings(services.storage, nextSettings);
        },
      },
    [services, settings],
  );

  if (!value || !i18n) {
    return null;
  }
  const { theme } = value.settings;
  return (
    <SettingsContext value={value}>
      <ThemeContext value={THEMES[theme === 'system' ? systemScheme : theme]}>
        <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
      </ThemeContext>
    </SettingsContext>
  );
}

export function useSettings(): SettingsValue {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}

export function useLanguage(): Language {
  return useSettings().settings.language;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
