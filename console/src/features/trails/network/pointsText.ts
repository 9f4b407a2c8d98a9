import type { LatLon } from '@okolo/common/trailGeometry';

import { formatCoordinates, parseCoordinates } from '../../../utils/coordinates';
import { toCoordinates, toLatLon } from '../geometry';

/** Lists the positions between the ends of `line`, one per line of text. */
export function formatInnerPoints(line: LatLon[]): string {
  return line
    .slice(1, -1)
    .map(position => formatCoordinates(toCoordinates(position)))
    .join('\n');
}

/** Returns null if a line of `pointsText` is neither blank nor a position. */
export function parseInnerPoints(pointsText: string): LatLon[] | null {
  const points = pointsText
    .split('\n')
    .filter(line => line.trim() !== '')
    .map(parseCoordinates);
  return points.every(point => point !== null) ? points.map(toLatLon) : null;
}

/** Returns `line` with the positions between its ends replaced by `innerPoints`. */
export function replaceInnerPoints(line: LatLon[], innerPoints: LatLon[]): LatLon[] {
  return [line[0], ...innerPoints, line[line.length - 1]];
}
