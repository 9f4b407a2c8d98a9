import { formatTownTime, parseTownTime, type Instant } from '@okolo/common/townTime';

/** Formats `instant` as the value of a `datetime-local` input, in `timeZone`. */
export function toTownTimeInput(instant: Instant, timeZone: string): string {
  return formatTownTime(instant, timeZone, "yyyy-MM-dd'T'HH:mm", 'en');
}

/** Converts the value of a `datetime-local` input, read in `timeZone`, to ISO 8601 UTC. */
export function fromTownTimeInput(text: string, timeZone: string): string {
  return parseTownTime(text, timeZone).toISOString();
}

/** False for malformed text, and for the hour that is skipped when summer time starts. */
export function isValidTownTimeInput(text: string, timeZone: string): boolean {
  const instant = parseTownTime(text, timeZone);
  return !Number.isNaN(instant.getTime()) && toTownTimeInput(instant, timeZone) === text;
}
