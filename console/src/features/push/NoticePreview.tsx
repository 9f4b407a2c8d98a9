import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useActiveLanguage } from '../../components/form/LanguageTabs';
import type { NoticeDraft } from './notice';
import styles from './NoticePreview.module.css';
import { NotificationCard } from './NotificationCard';

export function NoticePreview() {
  const { t } = useTranslation(['push', 'common']);
  const language = useActiveLanguage();
  const { control } = useFormContext<NoticeDraft>();
  const [title, body] = useWatch({ control, name: ['title', 'body'] });

  return (
    <figure className={styles.preview}>
      <figcaption className="caption">
        {t('preview.caption', { language: t(`common:languages.${language}`) })}
      </figcaption>
      <div className={styles.phone}>
        <span className={styles.clock} aria-hidden>
          9:41
        </span>
        <NotificationCard title={title} body={body} language={language} />
      </div>
    </figure>
  );
}
