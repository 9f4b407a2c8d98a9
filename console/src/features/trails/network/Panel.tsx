import { X } from 'lucide-react';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/common/Button';
import { Card } from '../../../components/common/Layout';
import styles from './NetworkEditor.module.css';

interface PanelProps {
  title: string;
  onClose?: () => void;
  children: ReactNode;
}

/** A card beside the map. It takes the focus if the previous panel unmounted with it. */
export function Panel({ title, onClose, children }: PanelProps) {
  const { t } = useTranslation();
  const headingRef = useRef<HTMLHeadingElement>(null);

  useEffect(() => {
    if (document.activeElement === document.body) {
      headingRef.current?.focus({ preventScroll: true });
    }
  }, []);

  return (
    <Card className={styles.panel}>
      <div className={styles.panelHeader}>
        <h2 ref={headingRef} tabIndex={-1}>
          {title}
        </h2>
        {onClose && <IconButton icon={X} label={t('actions.close')} onClick={onClose} />}
      </div>
      {children}
    </Card>
  );
}
