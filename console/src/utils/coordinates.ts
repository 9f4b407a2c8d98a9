import { isInsideBounds, type Bounds, type Coordinates } from '@okolo/common/geo';

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
// Degrees with optional minutes, seconds and hemisphere, such as -50.9, 50,9° or 50°54'15"N.
const ANGLE = String.raw`([-+]?${NUMBER})(?:\s*°(?:\s*(${NUMBER})\s*'(?:\s*(${NUMBER})\s*")?)?)?(?:\s*([NSEW]))?`;
// The angles need a separator, unless a symbol or hemisphere ends the first one.
const SEPARATOR = String.raw`(?:\s*[,;]\s*|\s+|(?<=[NSEW°'"]))`;
const COORDINATES_PATTERN = new RegExp(`^${ANGLE}${SEPARATOR}${ANGLE}$`);
const SINGLE_NUMBER_PATTERN = new RegExp(`^[-+]?${NUMBER}$`);

function normalizeSymbols(text: string): string {
  return text
    .toUpperCase()
    .replace(/[()]/g, '')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/º/g, '°')
    .replace(/−/g, '-')
    .trim();
}

function parseAngle([degrees, minutes = '0', seconds = '0', hemisphere]: string[]): number {
  const [degreeCount, minuteCount, secondCount] = [degrees, minutes, seconds].map(part =>
    Math.abs(Number(part.replace(',', '.'))),
  );
  if (minuteCount >= 60 || secondCount >= 60) {
    return NaN;
  }
  const isNegative = degrees.startsWith('-') || hemisphere === 'S' || hemisphere === 'W';
  return (isNegative ? -1 : 1) * (degreeCount + minuteCount / 60 + secondCount / 3600);
}

/** Parses latitude then longitude, in decimal degrees or degrees, minutes and seconds. */
export function parseCoordinates(text: string): Coordinates | null {
  const normalizedText = normalizeSymbols(text);
  const match = COORDINATES_PATTERN.exec(normalizedText);
  if (!match || SINGLE_NUMBER_PATTERN.test(normalizedText)) {
    return null;
  }
  const angles = [parseAngle(match.slice(1, 5)), parseAngle(match.slice(5, 9))];
  const isLongitudeFirst = match[4] === 'E' || match[4] === 'W';
  const [lat, lon] = isLongitudeFirst ? angles.reverse() : angles;
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}

/** Six decimal places are about 10 cm. */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${Number(lat.toFixed(6))}, ${Number(lon.toFixed(6))}`;
}

/** Returns the field error code for `text`, or undefined when it is a position in the town. */
export function getCoordinatesErrorCode(
  text: string,
  townBounds?: Bounds | null,
): string | undefined {
  const coordinates = parseCoordinates(text);
  if (!coordinates) {
    return 'invalid_coordinates';
  }
  if (!townBounds || isInsideBounds(coordinates, townBounds)) {
    return undefined;
  }
  const isSwapped = isInsideBounds({ lat: coordinates.lon, lon: coordinates.lat }, townBounds);
  return isSwapped ? 'swapped_coordinates' : 'outside_town';
}
