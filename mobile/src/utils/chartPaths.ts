import { toRadians } from '@okolo/common/geo';
import type { LatLon } from '@okolo/common/trailGeometry';

import { computeOffsetsM } from './polyline';

/** More points than this add no visible detail to a small drawing. */
const MAX_POINT_COUNT = 200;
/** Without a minimum, a riverside path would look like a mountain range. */
const MIN_ELEVATION_RANGE_M = 60;

/** Keeps every n-th item, and the last one. */
function downsample<Item>(items: Item[]): Item[] {
  const stride = Math.ceil(items.length / MAX_POINT_COUNT);
  return items.filter((_, index) => index % stride === 0 || index === items.length - 1);
}

function formatPath(points: number[][]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

function getRange(values: number[]): { min: number; max: number } {
  return {
    min: values.reduce((min, value) => Math.min(min, value)),
    max: values.reduce((max, value) => Math.max(max, value)),
  };
}

/** Returns an SVG path of `coordinates`: north up, undistorted, and centred on (0, 0). */
export function createOutlinePath(coordinates: LatLon[], width: number, height: number): string {
  const lonScale = Math.cos(toRadians(coordinates[0][0]));
  const points = downsample(coordinates).map(([lat, lon]) => [lon * lonScale, -lat]);
  const xRange = getRange(points.map(([x]) => x));
  const yRange = getRange(points.map(([, y]) => y));
  const degreesPerPoint =
    Math.max((xRange.max - xRange.min) / width, (yRange.max - yRange.min) / height) || 1;
  return formatPath(
    points.map(([x, y]) => [
      (x - (xRange.min + xRange.max) / 2) / degreesPerPoint,
      (y - (yRange.min + yRange.max) / 2) / degreesPerPoint,
    ]),
  );
}

/** Returns an SVG path of elevation over distance, with the figures that label it. */
export function createElevationChart(
  coordinates: LatLon[],
  elevationsM: number[],
  width: number,
  height: number,
) {
  const offsetsM = computeOffsetsM(coordinates);
  const lengthM = offsetsM[offsetsM.length - 1];
  const { min: lowestM, max: highestM } = getRange(elevationsM);
  const rangeM = Math.max(highestM - lowestM, MIN_ELEVATION_RANGE_M);
  const points = elevationsM.map((elevationM, index) => [
    (width * offsetsM[index]) / (lengthM || 1),
    height * (1 - (elevationM - lowestM) / rangeM),
  ]);
  return { path: formatPath(downsample(points)), lengthM, lowestM, highestM };
}
