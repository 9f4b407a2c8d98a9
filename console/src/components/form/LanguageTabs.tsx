import { LANGUAGE_NAMES, LANGUAGES, type Language, type Localized } from '@okolo/common/localized';
import * as Tabs from '@radix-ui/react-tabs';
import { CircleAlert, CircleCheck, CircleDashed, Contrast } from 'lucide-react';
import { createContext, use, useState, type ReactNode } from 'react';
import { get, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getTranslationStatus } from '../../utils/translationStatus';
import styles from './LanguageTabs.module.css';

const STATUS_ICONS = {
  complete: CircleCheck,
  partial: Contrast,
  missing: CircleDashed,
  invalid: CircleAlert,
};

const ActiveLanguageContext = createContext<Language>('pl');

/** The language of the enclosing `LanguageTabs`. */
export function useActiveLanguage(): Language {
  return use(ActiveLanguageContext);
}

interface LanguageTabsProps {
  /** The form's `Localized` fields, whose completeness and errors the tabs show. */
  fieldNames: readonly string[];
  children: ReactNode;
}

export function LanguageTabs({ fieldNames, children }: LanguageTabsProps) {
  const { t } = useTranslation();
  const fields = useWatch({ name: fieldNames }) as Localized[];
  const { errors, submitCount } = useFormState();
  const [activeLanguage, setActiveLanguage] = useState<Language>('pl');

  const invalidLanguages = LANGUAGES.filter(language =>
    fieldNames.some(name => get(errors, `${name}.${language}`)),
  );

  // Opens the first tab with an error, once per submission.
  const [revealedSubmitCount, setRevealedSubmitCount] = useState(0);
  if (invalidLanguages.length > 0 && revealedSubmitCount !== submitCount) {
    setRevealedSubmitCount(submitCount);
    setActiveLanguage(invalidLanguages[0]);
  }

  return (
    <Tabs.Root value={activeLanguage} onValueChange={value => setActiveLanguage(value as Language)}>
      <Tabs.List className={styles.tabList} aria-label={t('translation.tabsLabel')}>
        {LANGUAGES.map(language => {
          const status = invalidLanguages.includes(language)
            ? 'invalid'
            : getTranslationStatus(fields, language);
          const StatusIcon = STATUS_ICONS[status];
          return (
            <Tabs.Trigger key={language} value={language} className={styles.tab}>
              <span lang={language}>{LANGUAGE_NAMES[language]}</span>
              <StatusIcon size={16} className={styles[status]} />
              <span className="visually-hidden">{t(`translation.${status}`)}</span>
            </Tabs.Trigger>
          );
        })}
      </Tabs.List>
      <Tabs.Content value={activeLanguage} className={styles.panel} tabIndex={-1}>
        <ActiveLanguageContext value={activeLanguage}>{children}</ActiveLanguageContext>
      </Tabs.Content>
    </Tabs.Root>
  );
}
