/**
 * Hermes has no URL parser. As in browsers, the host follows the last `@` of the authority, and a
 * backslash ends the authority like a slash.
 */
const WEB_ADDRESS_PATTERN =
  /^https?:\/\/(?:[^/?#\\]*@)?([^\s/?#\\@:[\]]+|\[[\da-f:.]+\])(?::\d*)?(?:[/?#\\]|$)/i;

/** Returns the lower-case host of an http or https URL, and null for any other text. */
export function getWebHost(url: string): string | null {
  return WEB_ADDRESS_PATTERN.exec(url)?.[1].toLowerCase() ?? null;
}

export function isWebAddress(url: string): boolean {
  return getWebHost(url) !== null;
}

export function isSecureWebAddress(url: string): boolean {
  return /^https:/i.test(url);
}
