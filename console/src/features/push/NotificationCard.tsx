import { resolveLocalized, type Language } from '@okolo/common/localized';
import { useTranslation } from 'react-i18next';

import logoUrl from '../../assets/logo.svg';
import type { NoticeDraft } from './notice';
import styles from './NotificationCard.module.css';

interface NotificationCardProps extends Pick<NoticeDraft, 'title' | 'body'> {
  language: Language;
}

/** The notice as a phone in `language` shows it, fallback included. */
export function NotificationCard({ title, body, language }: NotificationCardProps) {
  const { t } = useTranslation('push');
  const titleText = resolveLocalized(title, language);
  return (
    <div className={styles.card}>
      <img src={logoUrl} alt="" />
      <div className={styles.text}>
        <span className="caption">Okolo · {t('preview.now')}</span>
        {titleText ? (
          <strong>{titleText}</strong>
        ) : (
          <span className="muted">{t('preview.empty')}</span>
        )}
        <p>{resolveLocalized(body, language)}</p>
      </div>
    </div>
  );
}
