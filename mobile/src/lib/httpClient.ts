import axios, { type AxiosInstance, type CreateAxiosDefaults } from 'axios';

export const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpClient(apiUrl: string, overrides?: CreateAxiosDefaults): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // A captive portal answers 200 with HTML, which must reject instead of resolving as a string.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
    ...overrides,
  });
}

/** Resolves a URL from an API response against the API address. An absolute URL is unchanged. */
export function resolveApiUrl(httpClient: AxiosInstance, url: string): string {
  return httpClient.getUri({ url });
}
