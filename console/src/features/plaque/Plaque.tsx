import type { ApiSchemas } from '@okolo/common/api';
import { LANGUAGES, resolveLocalized, type Localized } from '@okolo/common/localized';
import clsx from 'clsx';
import { useTranslation } from 'react-i18next';

import { Logo } from '../../components/layout/Logo';
import styles from './Plaque.module.css';

const LONG_NAME_LENGTH = 40;

// Visitors read the plaque, so it has all four languages whatever the console's language is.
const INSTRUCTIONS: Localized = {
  pl: 'Zeskanuj i poznaj to miejsce',
  de: 'Scannen und mehr erfahren',
  en: 'Scan to discover this place',
  cs: 'Naskenujte a poznejte toto místo',
};

export interface PlaqueProps {
  place: ApiSchemas['Place'];
  plaque: ApiSchemas['Plaque'];
  town: ApiSchemas['TownSettings'];
}

export function Plaque({ place, plaque, town }: PlaqueProps) {
  const { t } = useTranslation('plaque');
  const [mainName, ...translatedNames] = new Set(
    LANGUAGES.map(language => resolveLocalized(place.name, language)),
  );

  return (
    <div className={styles.container}>
      <article className={styles.plaque}>
        <header className={clsx(mainName.length > LONG_NAME_LENGTH && styles.longName)}>
          <p className={styles.townName}>{resolveLocalized(town.name, 'pl')}</p>
          <h2>{mainName}</h2>
          <p>{translatedNames.join(' · ')}</p>
        </header>
        <img className={styles.qrCode} src={plaque.qrCodeUrl} alt={t('qrCode')} />
        <ul>
          {LANGUAGES.map(language => (
            <li key={language} lang={language}>
              <span>{language}</span>
              {INSTRUCTIONS[language]}
            </li>
          ))}
        </ul>
        <footer>
          <Logo />
          {new URL(plaque.pageUrl).host}
        </footer>
      </article>
    </div>
  );
}
