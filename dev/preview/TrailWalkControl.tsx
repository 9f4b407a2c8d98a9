import { type Coordinates, getDistanceM } from '@okolo/common/geo';
import { buildTrailGeometry } from '@okolo/common/trailGeometry';
import { parsePackage } from '@okolo/mobile/src/offline/packageFile';
import type { ContentPackage } from '@okolo/mobile/src/offline/types';
import { useEffect, useState } from 'react';

import type { Simulator } from './simulator';

const STEP_LENGTH_M = 12;
const STEP_INTERVAL_MS = 500;
/** About 100 m at the demo town's latitude, well past the off-trail threshold. */
const DETOUR_DEGREES = 0.0012;

async function fetchPackage(): Promise<ContentPackage> {
  const apiUrl = import.meta.env.VITE_API_URL;
  const { packageUrl } = await (await fetch(`${apiUrl}/content/latest`)).json();
  const response = await fetch(new URL(packageUrl, apiUrl));
  return parsePackage(new Uint8Array(await response.arrayBuffer()));
}

function listSteps({ trails, trailSegments }: ContentPackage, trailId: string): Coordinates[] {
  const trail = trails.find(({ id }) => id === trailId)!;
  const chain = trail.segmentIds.map(id => trailSegments.find(segment => segment.id === id)!);
  const vertices = buildTrailGeometry(chain, trail.startNodeId)!.coordinates;
  return vertices.flatMap(([lat, lon], index) => {
    const [nextLat, nextLon] = vertices[index + 1] ?? [lat, lon];
    const lengthM = getDistanceM({ lat, lon }, { lat: nextLat, lon: nextLon });
    const stepCount = Math.max(1, Math.round(lengthM / STEP_LENGTH_M));
    return Array.from({ length: stepCount }, (_, step) => ({
      lat: lat + ((nextLat - lat) * step) / stepCount,
      lon: lon + ((nextLon - lon) * step) / stepCount,
    }));
  });
}

/** Returns a position to the side of the line through the next two steps. */
function getDetourPosition([step, nextStep = step]: Coordinates[]): Coordinates {
  const heading = Math.atan2(nextStep.lon - step.lon, nextStep.lat - step.lat);
  return {
    lat: step.lat + Math.sin(heading) * DETOUR_DEGREES,
    lon: step.lon - Math.cos(heading) * DETOUR_DEGREES,
  };
}

/** Moves the simulated position along a published trail. */
export function TrailWalkControl({ simulator }: { simulator: Simulator }) {
  const [contentPackage, setContentPackage] = useState<ContentPackage>();
  const [steps, setSteps] = useState<Coordinates[]>([]);
  const [isOffTrail, setIsOffTrail] = useState(false);

  useEffect(() => {
    if (steps.length === 0) {
      return;
    }
    simulator.setState({ position: isOffTrail ? getDetourPosition(steps) : steps[0] });
    const timer = setTimeout(() => setSteps(steps.slice(1)), STEP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [simulator, steps, isOffTrail]);

  if (!contentPackage) {
    return <button onClick={() => fetchPackage().then(setContentPackage)}>Walk a trail…</button>;
  }

  return (
    <>
      <label>
        Walk a trail
        <select
          onChange={({ target }) =>
            setSteps(target.value ? listSteps(contentPackage, target.value) : [])
          }
        >
          <option value="">Stand still</option>
          {contentPackage.trails.map(trail => (
            <option key={trail.id} value={trail.id}>
              {trail.name.en || trail.name.pl}
            </option>
          ))}
        </select>
      </label>
      <button onClick={() => setIsOffTrail(!isOffTrail)}>
        {isOffTrail ? 'Return to the trail' : 'Leave the trail'}
      </button>
    </>
  );
}
