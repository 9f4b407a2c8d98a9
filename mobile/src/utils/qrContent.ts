import { isWebAddress } from './webAddress';

export type QrContent =
  | { kind: 'webAddress'; url: string }
  | { kind: 'unsupportedLink'; text: string }
  | { kind: 'text'; text: string };

const URI_PATTERN = /^[a-z][a-z\d+.-]*:\S+$/i;
/** Code generators leave spaces unescaped in these links, so `URI_PATTERN` misses them. */
const UNESCAPED_URI_PATTERN = /^(?:data|file|geo|intent|javascript|mailto|sms|smsto|tel|wifi):\S/i;

/** A label such as "Note: closed" is text, although it starts like a URI scheme. */
export function classifyQrContent(scannedText: string): QrContent {
  const text = scannedText.trim();
  if (isWebAddress(text) && !/\s/.test(text)) {
    return { kind: 'webAddress', url: text.replace(/^https?/i, scheme => scheme.toLowerCase()) };
  }
  if (URI_PATTERN.test(text) || UNESCAPED_URI_PATTERN.test(text)) {
    return { kind: 'unsupportedLink', text };
  }
  return { kind: 'text', text: scannedText };
}

/** Returns the place id of a plaque's address, `<publicUrl>/p/<placeId>`, or null. */
export function parsePlaquePlaceId(url: string, publicUrl: string): string | null {
  const prefix = `${publicUrl.replace(/\/$/, '')}/p/`.toLowerCase();
  const address = url.toLowerCase();
  if (!address.startsWith(prefix)) {
    return null;
  }
  return /^([^/?#]+)\/?(?:[?#]|$)/.exec(address.slice(prefix.length))?.[1] ?? null;
}
