import type { ApiSchemas } from '@okolo/common/api';

import { getJson, postJson, putJson } from '../../lib/apiClient';
import { startSession, updateSessionEditor } from '../../lib/session';

type Session = ApiSchemas['Session'];

export async function signIn(credentials: { email: string; password: string }): Promise<void> {
  startSession(await postJson<Session>('/auth/sign-in', credentials));
}

export async function requestPasswordReset(email: string): Promise<void> {
  await postJson('/auth/password-reset', { email });
}

/** `token` comes from an invitation or reset link. */
export async function setPassword(token: string, password: string): Promise<void> {
  startSession(await postJson<Session>('/auth/password', { token, password }));
}

/** The server revokes the editor's tokens and returns a new one. */
export async function changePassword(currentPassword: string, password: string): Promise<void> {
  startSession(await putJson<Session>('/auth/password', { currentPassword, password }));
}

/** Updates the session's editor, whose name or role may have changed since sign-in. */
export async function refreshEditor(): Promise<ApiSchemas['Editor']> {
  const editor = await getJson<ApiSchemas['Editor']>('/auth/me');
  updateSessionEditor(editor);
  return editor;
}
