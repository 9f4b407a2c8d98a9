import type { ContentPackage, ContentVersion } from '../../src/offline/types';
import { getAssetBytes } from './assets';
import { createPackage, createVersion } from './packages';

export const API_URL = 'https://api.test';

type RouteHandler = (request: Request) => Response | Promise<Response>;

export type FakeServer = ReturnType<typeof createFakeServer>;

export function createErrorResponse(status: number, code: string): Response {
  return Response.json({ code, message: code, fields: {}, details: {} }, { status });
}

/** An in-memory API that serves `GET /content/latest` and the assets. Tests add further routes. */
export function createFakeServer() {
  const handlers = new Map<string, RouteHandler>();
  const requests: string[] = [];
  let latestVersion: ContentVersion | null = null;

  function respondByDefault(path: string): Response {
    if (path.startsWith('/assets/')) {
      return new Response(new Uint8Array(getAssetBytes(path)));
    }
    if (path === '/content/latest') {
      return latestVersion
        ? Response.json(latestVersion)
        : createErrorResponse(404, 'nothing_published');
    }
    return createErrorResponse(404, 'not_found');
  }

  const serverFetch: typeof fetch = async (input, init) => {
    const request = new Request(input, init);
    const path = new URL(request.url).pathname;
    const route = `${request.method} ${path}`;
    requests.push(route);
    return handlers.get(route)?.(request) ?? respondByDefault(path);
  };

  return {
    fetch: serverFetch,
    /** Every request so far, such as `GET /content/latest`. */
    requests,
    /** Adds or replaces a route, such as `GET /weather`. */
    setRoute: (route: string, handler: RouteHandler) => void handlers.set(route, handler),
    removeRoute: (route: string) => void handlers.delete(route),
    /** Publishes `content` as the next version. */
    publishVersion(content: Partial<ContentPackage> = {}): ContentVersion {
      const version = (latestVersion?.version ?? 0) + 1;
      latestVersion = createVersion(createPackage({ version, ...content }));
      return latestVersion;
    },
  };
}
