import { defineTranslations } from '../../i18n/defineTranslations';

export const editorTranslations = defineTranslations({
  en: {
    title: 'Editors',
    description: 'The people who can sign in to this console.',
    name: 'Name',
    role: 'Role',
    roleHint: 'Administrators also manage the town, the base map and editors.',
    roles: { editor: 'Editor', admin: 'Administrator' },
    status: 'Status',
    statuses: { active: 'Active', invited: 'Invited', deactivated: 'Deactivated' },
    invite: 'Invite an editor',
    sendInvitation: 'Send invitation',
    invitationSent: 'Invitation sent to {{email}}',
    actions: {
      header: 'Actions',
      edit: 'Edit {{name}}',
      deactivate: 'Deactivate {{name}}',
      reactivate: 'Reactivate {{name}}',
      resend: 'Resend the invitation to {{name}}',
    },
    deactivate: 'Deactivate',
    deactivateTitle: 'Deactivate {{name}}?',
    deactivateMessage:
      'They will be signed out at once. Their content stays, and you can reactivate them later.',
    errorCodes: {
      last_admin: 'This is the only administrator. Give someone else the role first.',
      no_open_invitation: 'This invitation is no longer open.',
    },
    fieldCodes: { taken: 'An editor with this address already exists.' },
  },
  pl: {
    title: 'Redaktorzy',
    description: 'Osoby, które mogą logować się do tego panelu.',
    name: 'Imię i nazwisko',
    role: 'Rola',
    roleHint: 'Administratorzy zarządzają też miastem, mapą bazową i redaktorami.',
    roles: { editor: 'Redaktor', admin: 'Administrator' },
    status: 'Status',
    statuses: { active: 'Aktywne', invited: 'Zaproszono', deactivated: 'Wyłączone' },
    invite: 'Zaproś redaktora',
    sendInvitation: 'Wyślij zaproszenie',
    invitationSent: 'Wysłano zaproszenie na adres {{email}}',
    actions: {
      header: 'Działania',
      edit: 'Edytuj konto: {{name}}',
      deactivate: 'Wyłącz konto: {{name}}',
      reactivate: 'Włącz konto: {{name}}',
      resend: 'Wyślij zaproszenie ponownie: {{name}}',
    },
    deactivate: 'Wyłącz konto',
    deactivateTitle: 'Wyłączyć konto: {{name}}?',
    deactivateMessage:
      'Ta osoba zostanie od razu wylogowana. Jej treści pozostaną, a konto można później włączyć.',
    errorCodes: {
      last_admin: 'To jedyny administrator. Najpierw nadaj tę rolę komuś innemu.',
      no_open_invitation: 'To zaproszenie nie jest już aktualne.',
    },
    fieldCodes: { taken: 'Redaktor z tym adresem już istnieje.' },
  },
});
