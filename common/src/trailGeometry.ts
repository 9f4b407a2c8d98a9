export type LatLon = [lat: number, lon: number];

/** The fields of a TrailSegment that define its course. */
export interface ChainSegment {
  fromNodeId: string;
  toNodeId: string;
  geometry: number[][];
  elevationsM: number[] | null;
}

export interface TrailGeometry {
  coordinates: LatLon[];
  /** Parallel to `coordinates`; null unless every segment has elevations. */
  elevationsM: number[] | null;
  /** The junctions in walking order, one more than there are segments. */
  nodeIds: string[];
}

function traceNodeIds(chain: ChainSegment[], startNodeId: string): string[] | null {
  const nodeIds = [startNodeId];
  for (const { fromNodeId, toNodeId } of chain) {
    const currentNodeId = nodeIds[nodeIds.length - 1];
    if (currentNodeId !== fromNodeId && currentNodeId !== toNodeId) {
      return null;
    }
    nodeIds.push(currentNodeId === fromNodeId ? toNodeId : fromNodeId);
  }
  return nodeIds;
}

/** Concatenates per-vertex values in walking order, with each shared junction once. */
function joinVertexValues<Value>(valuesBySegment: Value[][], reversedFlags: boolean[]): Value[] {
  return valuesBySegment.flatMap((values, index) => {
    const orientedValues = reversedFlags[index] ? [...values].reverse() : values;
    return index === 0 ? orientedValues : orientedValues.slice(1);
  });
}

/**
 * Joins an ordered chain into one continuous line. A segment may repeat or be stored reversed.
 * Without `startNodeId`, the start is the end of the first segment from which the chain connects.
 * Returns null if `chain` is empty or has a gap.
 */
export function buildTrailGeometry(
  chain: ChainSegment[],
  startNodeId?: string | null,
): TrailGeometry | null {
  if (chain.length === 0) {
    return null;
  }
  const nodeIds = startNodeId
    ? traceNodeIds(chain, startNodeId)
    : (traceNodeIds(chain, chain[0].fromNodeId) ?? traceNodeIds(chain, chain[0].toNodeId));
  if (!nodeIds) {
    return null;
  }

  const reversedFlags = chain.map((segment, index) => segment.fromNodeId !== nodeIds[index]);
  const geometries = chain.map(segment => segment.geometry);
  const elevations = chain.map(segment => segment.elevationsM);
  return {
    coordinates: joinVertexValues(geometries, reversedFlags).map(([lat, lon]) => [lat, lon]),
    elevationsM: elevations.every(values => values !== null)
      ? joinVertexValues(elevations, reversedFlags)
      : null,
    nodeIds,
  };
}
