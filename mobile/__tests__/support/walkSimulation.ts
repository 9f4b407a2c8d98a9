import type { LatLon } from '@okolo/common/trailGeometry';

import type { LocationFix } from '../../src/services/location';

/** Metres east and north of the test origin. */
export type PlanePoint = [eastM: number, northM: number];
export type NoiseSource = () => PlanePoint;

const ORIGIN = { lat: 50.9, lon: 15.35 };
const METERS_PER_DEGREE = 111_195;

export function toLatLon([eastM, northM]: PlanePoint): LatLon {
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos((ORIGIN.lat * Math.PI) / 180);
  return [ORIGIN.lat + northM / METERS_PER_DEGREE, ORIGIN.lon + eastM / metersPerLonDegree];
}

export function createFixAt(point: PlanePoint, accuracyM = 10): LocationFix {
  const [lat, lon] = toLatLon(point);
  return { lat, lon, accuracyM };
}

function measureEdgeM(start: PlanePoint, end: PlanePoint): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

export function measurePathM(path: PlanePoint[]): number {
  return path.slice(1).reduce((sum, point, index) => sum + measureEdgeM(path[index], point), 0);
}

/** Returns the points of `path` at each multiple of `stepM` from its start. */
export function samplePath(path: PlanePoint[], stepM: number): PlanePoint[] {
  const samples: PlanePoint[] = [];
  let edgeOffsetM = 0;
  path.slice(1).forEach((end, index) => {
    const start = path[index];
    const edgeM = measureEdgeM(start, end);
    while (edgeM > 0 && samples.length * stepM <= edgeOffsetM + edgeM) {
      const fraction = (samples.length * stepM - edgeOffsetM) / edgeM;
      samples.push([
        start[0] + fraction * (end[0] - start[0]),
        start[1] + fraction * (end[1] - start[1]),
      ]);
    }
    edgeOffsetM += edgeM;
  });
  return samples;
}

/** Adds vertices so that no edge is longer than `spacingM`. The course stays the same. */
export function densifyPath(path: PlanePoint[], spacingM: number): PlanePoint[] {
  return path.flatMap((point, index) =>
    index < path.length - 1 ? samplePath([point, path[index + 1]], spacingM) : [point],
  );
}

/** A Lehmer generator of values from -1 to 1. */
function createRandomSource(seed: number): () => number {
  const modulus = 2_147_483_647;
  let state = (seed * 7_919 + 1) % modulus;
  return () => {
    state = (state * 48_271) % modulus;
    return (2 * state) / modulus - 1;
  };
}

/** Independent errors of up to `amplitudeM` on each axis. */
export function createUniformNoise(seed: number, amplitudeM: number): NoiseSource {
  const getRandom = createRandomSource(seed);
  return () => [getRandom() * amplitudeM, getRandom() * amplitudeM];
}

/** An error that drifts slowly, as a real receiver's does, up to `amplitudeM` on each axis. */
export function createCorrelatedNoise(seed: number, amplitudeM: number): NoiseSource {
  const getRandom = createRandomSource(seed);
  const applyDrift = (errorM: number) =>
    Math.max(-amplitudeM, Math.min(amplitudeM, errorM + (getRandom() * amplitudeM) / 4));
  let error: PlanePoint = [0, 0];
  return () => {
    error = [applyDrift(error[0]), applyDrift(error[1])];
    return error;
  };
}

export function simulateFixes(points: PlanePoint[], getNoise: NoiseSource): LocationFix[] {
  return points.map(([eastM, northM]) => {
    const [eastErrorM, northErrorM] = getNoise();
    return createFixAt([eastM + eastErrorM, northM + northErrorM]);
  });
}

export function createOutAndBack(outboundPath: PlanePoint[]): PlanePoint[] {
  return [...outboundPath, ...outboundPath.slice(0, -1).reverse()];
}

/** Parses `'0,0 100,50'` into points, which keeps a shape readable on one line. */
export function parsePath(text: string): PlanePoint[] {
  return text.split(' ').map(pair => {
    const [eastM, northM] = pair.split(',').map(Number);
    return [eastM, northM];
  });
}
