import { LANGUAGES, type Language } from '@okolo/common/localized';
import clsx from 'clsx';
import { useTranslation } from 'react-i18next';

import type { TranslationStatus } from '../../utils/translationStatus';
import styles from './LanguageSummary.module.css';

export function LanguageSummary({
  getStatus,
}: {
  getStatus: (language: Language) => TranslationStatus;
}) {
  const { t } = useTranslation();
  return (
    <span className={styles.summary}>
      {LANGUAGES.map(language => {
        const status = getStatus(language);
        const description = `${t(`languages.${language}`)}: ${t(`translation.${status}`)}`;
        return (
          <span
            key={language}
            role="img"
            aria-label={description}
            title={description}
            className={clsx(styles.language, styles[status])}
          >
            {language}
          </span>
        );
      })}
    </span>
  );
}
