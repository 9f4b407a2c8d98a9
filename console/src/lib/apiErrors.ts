import type { ApiSchemas } from '@okolo/common/api';
import { isAxiosError } from 'axios';
import i18next from 'i18next';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { NAMESPACES, type Namespace } from '../i18n/namespaces';

type ApiError = ApiSchemas['ApiError'];

const BYTES_PER_MEBIBYTE = 1024 * 1024;

// The API fields that a form edits under another name.
const FORM_FIELD_NAMES: Partial<Record<string, string>> = {
  lat: 'coordinates',
  lon: 'coordinates',
  bounds: 'northEast',
  'bounds.south': 'southWest',
  'bounds.north': 'northEast',
};

// Each feature translates its own codes, so a code is looked up in every namespace.
const ALL_NAMESPACES = Object.keys(NAMESPACES) as Namespace[];

/** Returns the server's error body, or undefined when `error` is not an API response. */
export function getApiError(error: unknown): ApiError | undefined {
  const body = isAxiosError<ApiError>(error) ? error.response?.data : undefined;
  return body?.code ? body : undefined;
}

export function translateErrorCode(code: string, details: object = {}): string {
  return i18next.t(`errorCodes.${code}`, {
    ns: ALL_NAMESPACES,
    replace: details,
    defaultValue: i18next.t('unknownError', { ns: 'errors' }),
  });
}

export function translateFieldCode(code: string): string {
  return i18next.t(`fieldCodes.${code}`, {
    ns: ALL_NAMESPACES,
    defaultValue: i18next.t('unknownFieldError', { ns: 'errors' }),
  });
}

export function getErrorMessage(error: unknown): string {
  const apiError = getApiError(error);
  if (apiError) {
    const maxMegabytes = Math.floor(Number(apiError.details.maxBytes) / BYTES_PER_MEBIBYTE);
    return translateErrorCode(apiError.code, { ...apiError.details, maxMegabytes });
  }
  return translateErrorCode(isAxiosError(error) ? 'unreachable' : 'unknown');
}

/** Shows the field errors of an API response beside the fields of `form`. */
export function applyFieldErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
): void {
  Object.entries(getApiError(error)?.fields ?? {}).forEach(([apiField, [code]], index) => {
    // A list has one control for all its items.
    const formField = FORM_FIELD_NAMES[apiField] ?? apiField.replace(/\.\d+.*$/, '');
    form.setError(formField as Path<Values>, { message: code }, { shouldFocus: index === 0 });
  });
}
