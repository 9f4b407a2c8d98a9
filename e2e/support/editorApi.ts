import type { ApiSchemas } from '@okolo/common/api';
import logins from '@okolo/dev/test-logins.json';
import { expect } from '@playwright/test';

import type { Stack } from './stack';

export type Role = keyof typeof logins;

/** Arranges and inspects data over the API, signed in with one of the test logins. */
export class EditorApi {
  private constructor(
    private readonly apiUrl: string,
    private readonly token: string,
  ) {}

  static async signIn(stack: Stack, role: Role = 'admin'): Promise<EditorApi> {
    const { email, password } = logins[role];
    const session = await new EditorApi(stack.apiUrl, '').send<ApiSchemas['Session']>(
      'POST',
      '/auth/sign-in',
      { email, password },
    );
    return new EditorApi(stack.apiUrl, session.token);
  }

  /** Throws unless the response is 2xx. */
  async send<Body>(method: string, path: string, body?: object): Promise<Body> {
    const response = await fetch(this.apiUrl + path, {
      method,
      headers: { Authorization: `Bearer ${this.token}`, 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    }
    return JSON.parse(text || 'null') as Body;
  }

  get<Body>(path: string): Promise<Body> {
    return this.send<Body>('GET', path);
  }

  /** Returns the last edited item at `collectionPath` whose title matches `search`. */
  async findItem<Item>(collectionPath: string, search = ''): Promise<Item> {
    const { items } = await this.get<{ items: Item[] }>(
      `${collectionPath}?${new URLSearchParams({ search })}`,
    );
    expect(items, `items at ${collectionPath} that match "${search}"`).not.toHaveLength(0);
    return items[0];
  }

  /** Publishes a package and waits for its job. */
  async publishPackage(): Promise<ApiSchemas['ContentVersion']> {
    const { id } = await this.send<ApiSchemas['Job']>('POST', '/publish');
    await expect
      .poll(async () => (await this.get<ApiSchemas['Job']>(`/jobs/${id}`)).status, {
        timeout: 60_000,
      })
      .toBe('succeeded');
    return this.get('/content/latest');
  }
}
