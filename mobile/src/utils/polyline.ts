import { EARTH_RADIUS_M, getDistanceM, toRadians, type Coordinates } from '@okolo/common/geo';
import type { LatLon } from '@okolo/common/trailGeometry';

const METERS_PER_DEGREE = EARTH_RADIUS_M * toRadians(1);
/** A query skips whole blocks of edges that are out of range. */
const EDGES_PER_BLOCK = 32;

export interface Projection extends Coordinates {
  /** The distance from the start of the line, measured along it. */
  offsetM: number;
  /** The distance from the projected point to the line. */
  distanceM: number;
}

export interface Polyline {
  lengthM: number;
  /**
   * Projects `point` onto each pass of the line (each local minimum of the distance) that is at
   * most `marginM` farther away than the nearest one. The result is ordered by `offsetM`.
   */
  projectPoint(point: Coordinates, marginM: number): Projection[];
}

/** `x` and `y` are metres in an equirectangular plane, which is accurate at the scale of a trail. */
interface Vertex {
  x: number;
  y: number;
  offsetM: number;
}

/** Every vertex of a block lies within `radiusM` of `center`, which is one of them. */
interface Block {
  vertices: Vertex[];
  center: Vertex;
  radiusM: number;
}

/** Returns each vertex's distance from the first one, measured along `coordinates`. */
export function computeOffsetsM(coordinates: LatLon[]): number[] {
  const points = coordinates.map(([lat, lon]) => ({ lat, lon }));
  const offsetsM = [0];
  for (let index = 1; index < points.length; index++) {
    offsetsM.push(offsetsM[index - 1] + getDistanceM(points[index - 1], points[index]));
  }
  return offsetsM;
}

export function findNearestProjection(projections: Projection[]): Projection {
  return projections.reduce((nearest, next) =>
    next.distanceM < nearest.distanceM ? next : nearest,
  );
}

function createBlocks(vertices: Vertex[]): Block[] {
  const blocks: Block[] = [];
  for (let index = 0; index < vertices.length; index += EDGES_PER_BLOCK) {
    const blockVertices = vertices.slice(index, index + EDGES_PER_BLOCK + 1);
    const center = blockVertices[Math.floor(blockVertices.length / 2)];
    const radiiM = blockVertices.map(({ x, y }) => Math.hypot(x - center.x, y - center.y));
    blocks.push({ vertices: blockVertices, center, radiusM: Math.max(...radiiM) });
  }
  return blocks;
}

function findBlocksInRange(blocks: Block[], x: number, y: number, marginM: number): Block[] {
  const distancesM = blocks.map(({ center }) => Math.hypot(x - center.x, y - center.y));
  const rangeM = Math.min(...distancesM) + marginM;
  return blocks.filter((block, index) => distancesM[index] - block.radiusM <= rangeM);
}

/** Returns the points of `blocks` at which the distance to (`x`, `y`) stops falling. */
function findLocalMinima(blocks: Block[], x: number, y: number): Vertex[] {
  const minima: Vertex[] = [];
  let isApproaching = true;
  for (const { vertices } of blocks) {
    for (let index = 1; index < vertices.length; index++) {
      const start = vertices[index - 1];
      const end = vertices[index];
      if (end.offsetM === start.offsetM) {
        continue;
      }
      const dx = end.x - start.x;
      const dy = end.y - start.y;
      const fraction = ((x - start.x) * dx + (y - start.y) * dy) / (dx * dx + dy * dy);
      if (fraction <= 0 && isApproaching) {
        minima.push(start);
      } else if (fraction > 0 && fraction < 1) {
        const offsetM = start.offsetM + fraction * (end.offsetM - start.offsetM);
        minima.push({ x: start.x + fraction * dx, y: start.y + fraction * dy, offsetM });
      }
      isApproaching = fraction >= 1;
    }
  }
  const { vertices } = blocks[blocks.length - 1];
  return isApproaching ? [...minima, vertices[vertices.length - 1]] : minima;
}

/** Indexes `coordinates` for repeated projections. */
export function createPolyline(coordinates: LatLon[]): Polyline {
  if (coordinates.length === 0) {
    throw new RangeError('coordinates must hold at least one vertex');
  }
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos(toRadians(coordinates[0][0]));
  const offsetsM = computeOffsetsM(coordinates);
  const blocks = createBlocks(
    coordinates.map(([lat, lon], index) => ({
      x: lon * metersPerLonDegree,
      y: lat * METERS_PER_DEGREE,
      offsetM: offsetsM[index],
    })),
  );

  function projectPoint(point: Coordinates, marginM: number): Projection[] {
    const x = point.lon * metersPerLonDegree;
    const y = point.lat * METERS_PER_DEGREE;
    const minima = findLocalMinima(findBlocksInRange(blocks, x, y, marginM), x, y);
    const projections = minima.map(minimum => ({
      lat: minimum.y / METERS_PER_DEGREE,
      lon: minimum.x / metersPerLonDegree,
      offsetM: minimum.offsetM,
      distanceM: Math.hypot(x - minimum.x, y - minimum.y),
    }));
    const rangeM = findNearestProjection(projections).distanceM + marginM;
    return projections.filter(({ distanceM }) => distanceM <= rangeM);
  }

  return { lengthM: offsetsM[offsetsM.length - 1], projectPoint };
}

/** Returns the part of `coordinates` from `offsetM` to its end. `offsetsM` is parallel to it. */
export function slicePolyline(
  coordinates: LatLon[],
  offsetsM: number[],
  offsetM: number,
): LatLon[] {
  const nextIndex = offsetsM.findIndex(vertexOffsetM => vertexOffsetM > offsetM);
  if (nextIndex === -1) {
    return [];
  }
  const [startLat, startLon] = coordinates[nextIndex - 1];
  const [endLat, endLon] = coordinates[nextIndex];
  const edgeLengthM = offsetsM[nextIndex] - offsetsM[nextIndex - 1];
  const fraction = (offsetM - offsetsM[nextIndex - 1]) / edgeLengthM;
  return [
    [startLat + fraction * (endLat - startLat), startLon + fraction * (endLon - startLon)],
    ...coordinates.slice(nextIndex),
  ];
}
