import { useQuery } from '@tanstack/react-query';
import { UserPlus } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Layout';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/StateViews';
import { Table, type Column } from '../../components/common/Table';
import { getJson } from '../../lib/apiClient';
import { EditorActions } from './EditorActions';
import { InviteDialog } from './EditorDialogs';
import type { Editor } from './editorsApi';

function EditorStatusBadge({ editor }: { editor: Editor }) {
  const { t } = useTranslation('editors');
  if (!editor.isActive) {
    return <Badge>{t('statuses.deactivated')}</Badge>;
  }
  return editor.hasPassword ? (
    <Badge tone="primary">{t('statuses.active')}</Badge>
  ) : (
    <Badge tone="warning">{t('statuses.invited')}</Badge>
  );
}

export function EditorsPage() {
  const { t } = useTranslation('editors');
  const [isInviting, setIsInviting] = useState(false);
  const editorsQuery = useQuery({
    queryKey: ['editors'],
    queryFn: () => getJson<Editor[]>('/editors'),
  });

  const columns: Column<Editor>[] = [
    {
      key: 'name',
      header: t('name'),
      renderCell: editor => (
        <>
          <strong>{editor.displayName}</strong>
          <p className="caption">{editor.email}</p>
        </>
      ),
    },
    { key: 'role', header: t('role'), renderCell: editor => t(`roles.${editor.role}`) },
    {
      key: 'status',
      header: t('status'),
      renderCell: editor => <EditorStatusBadge editor={editor} />,
    },
    {
      key: 'actions',
      width: 'fit',
      header: <span className="visually-hidden">{t('actions.header')}</span>,
      renderCell: editor => <EditorActions editor={editor} />,
    },
  ];

  return (
    <Page
      title={t('title')}
      description={t('description')}
      actions={
        <Button variant="primary" icon={UserPlus} onClick={() => setIsInviting(true)}>
          {t('invite')}
        </Button>
      }
    >
      <Card>
        <QueryView query={editorsQuery}>
          {editors => (
            <Table
              label={t('title')}
              columns={columns}
              items={editors}
              getItemKey={editor => editor.id}
            />
          )}
        </QueryView>
      </Card>
      {isInviting && <InviteDialog onClose={() => setIsInviting(false)} />}
    </Page>
  );
}
