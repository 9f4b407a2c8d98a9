import axios, { isAxiosError } from 'axios';

import { expireSession, getSession } from './session';

export const API_URL: string = import.meta.env.VITE_API_URL ?? window.location.origin;

const REQUEST_TIMEOUT_MS = 15_000;
const BEARER_PREFIX = 'Bearer ';

export const apiClient = axios.create({ baseURL: API_URL, timeout: REQUEST_TIMEOUT_MS });

apiClient.interceptors.request.use(config => {
  const session = getSession();
  if (session) {
    config.headers.Authorization = BEARER_PREFIX + session.token;
  }
  return config;
});

apiClient.interceptors.response.use(undefined, (error: unknown) => {
  if (isAxiosError(error) && (error.status === 401 || error.status === 403)) {
    expireSession(String(error.config?.headers.Authorization).slice(BEARER_PREFIX.length));
  }
  throw error;
});

export async function getJson<Body>(path: string, params?: object): Promise<Body> {
  return (await apiClient.get<Body>(path, { params })).data;
}

/** Resolves to null when the server answers 404. */
export async function getOptionalJson<Body>(path: string): Promise<Body | null> {
  const response = await apiClient.get<Body>(path, {
    validateStatus: status => status === 200 || status === 404,
  });
  return response.status === 404 ? null : response.data;
}

export async function postJson<Body>(path: string, body?: object): Promise<Body> {
  return (await apiClient.post<Body>(path, body)).data;
}

export async function putJson<Body>(path: string, body: object): Promise<Body> {
  return (await apiClient.put<Body>(path, body)).data;
}

/** Posts `fields` as multipart form data. `onProgress` receives the sent fraction, 0 to 1. */
export async function postForm<Body>(
  path: string,
  fields: Record<string, File | string>,
  onProgress?: (fraction: number) => void,
): Promise<Body> {
  const response = await apiClient.postForm<Body>(path, fields, {
    // A 200 MB upload takes minutes on a slow connection.
    timeout: 0,
    onUploadProgress: event => onProgress?.(event.progress ?? 0),
  });
  return response.data;
}

/** Asset URLs are relative to the API unless the server is configured with a CDN. */
export function resolveAssetUrl(assetUrl: string): string {
  return apiClient.getUri({ url: assetUrl });
}
