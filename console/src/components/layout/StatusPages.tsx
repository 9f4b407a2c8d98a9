import { Compass, Lock, TriangleAlert, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet } from 'react-router';

import { useIsAdmin } from '../../hooks/useSession';
import { Button, LinkButton } from '../common/Button';
import { Card } from '../common/Layout';
import { Page } from '../common/Page';
import { MessageView } from '../common/StateViews';

interface StatusPageProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: ReactNode;
}

function StatusPage({ icon, title, message, action }: StatusPageProps) {
  const { t } = useTranslation();
  return (
    <Page title={title}>
      <Card>
        <MessageView
          icon={icon}
          message={message}
          action={action ?? <LinkButton to="/">{t('states.backToDashboard')}</LinkButton>}
        />
      </Card>
    </Page>
  );
}

export function NotFoundPage() {
  const { t } = useTranslation();
  return (
    <StatusPage
      icon={Compass}
      title={t('states.notFoundTitle')}
      message={t('states.notFoundMessage')}
    />
  );
}

/** Shown when a page throws, or when its code fails to download. */
export function CrashPage() {
  const { t } = useTranslation();
  return (
    <StatusPage
      icon={TriangleAlert}
      title={t('states.crashTitle')}
      message={t('states.crashMessage')}
      action={<Button onClick={() => window.location.reload()}>{t('states.reload')}</Button>}
    />
  );
}

/** A layout route that renders its child routes for administrators only. */
export function AdminOutlet() {
  const { t } = useTranslation();
  if (useIsAdmin()) {
    return <Outlet />;
  }
  return (
    <StatusPage icon={Lock} title={t('states.deniedTitle')} message={t('states.deniedMessage')} />
  );
}
