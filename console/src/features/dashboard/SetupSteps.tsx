import type { ApiSchemas } from '@okolo/common/api';
import { Check } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/common/Badge';
import { LinkButton } from '../../components/common/Button';
import { Card } from '../../components/common/Layout';
import { useIsAdmin } from '../../hooks/useSession';
import styles from './SetupSteps.module.css';

const STEPS = [
  { name: 'town', flag: 'hasTown', path: '/town', isAdminOnly: true },
  { name: 'baseMap', flag: 'hasBaseMap', path: '/base-map', isAdminOnly: true },
  { name: 'import', flag: 'hasContent', path: '/osm-import', isAdminOnly: false },
  { name: 'publish', flag: 'hasVersion', path: '/publish', isAdminOnly: false },
] as const;

export function SetupSteps({ setup }: { setup: ApiSchemas['SetupSteps'] }) {
  const { t } = useTranslation('dashboard');
  const isAdmin = useIsAdmin();
  const currentStep = STEPS.find(step => !setup[step.flag]);

  return (
    <Card title={t('setup.title')}>
      <ol className={styles.steps}>
        {STEPS.map((step, index) => {
          const isDone = setup[step.flag];
          const isCurrent = step === currentStep;
          const isAllowed = isAdmin || !step.isAdminOnly;
          return (
            <li key={step.name} className={styles.step} aria-current={isCurrent && 'step'}>
              <span className={styles.number} data-done={isDone} aria-hidden>
                {isDone ? <Check size={18} /> : index + 1}
              </span>
              <div className={styles.text}>
                <h3>{t(`setup.${step.name}.title`)}</h3>
                <p className="muted">{t(`setup.${step.name}.description`)}</p>
              </div>
              {isDone && <Badge tone="primary">{t('setup.done')}</Badge>}
              {isCurrent && !isAllowed && <Badge tone="warning">{t('setup.needsAdmin')}</Badge>}
              {isCurrent && isAllowed && (
                <LinkButton to={step.path} variant="primary">
                  {t(`setup.${step.name}.action`)}
                </LinkButton>
              )}
            </li>
          );
        })}
      </ol>
    </Card>
  );
}
