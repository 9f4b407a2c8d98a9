import type { ApiSchemas } from '@okolo/common/api';

export interface Session {
  token: string;
  editor: ApiSchemas['Editor'];
  /** The server refused `token`. The editor's pages stay mounted behind the sign-in form. */
  isExpired: boolean;
}

const STORAGE_KEY = 'okolo.console.session';

const listeners = new Set<() => void>();

function readStoredSession(): Session | null {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null') as Session | null;
}

let currentSession = readStoredSession();

function setSession(session: Session | null): void {
  currentSession = session;
  localStorage.setItem(STORAGE_KEY, JSON.stringify(session));
  listeners.forEach(listener => listener());
}

export function getSession(): Session | null {
  return currentSession;
}

export function subscribeToSession(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function startSession({ token, editor }: Pick<Session, 'token' | 'editor'>): void {
  setSession({ token, editor, isExpired: false });
}

export function updateSessionEditor(editor: Session['editor']): void {
  if (currentSession?.editor.id === editor.id) {
    setSession({ ...currentSession, editor });
  }
}

/** Ignores a late refusal of a `token` that a newer sign-in has replaced. */
export function expireSession(token: string): void {
  if (currentSession?.token === token) {
    setSession({ ...currentSession, isExpired: true });
  }
}

export function endSession(): void {
  setSession(null);
}

// Follows a sign-in or sign-out in another browser tab.
window.addEventListener('storage', event => {
  if (event.key === STORAGE_KEY) {
    currentSession = readStoredSession();
    listeners.forEach(listener => listener());
  }
});
