import type { ApiSchemas } from '@okolo/common/api';
import type { LatLon } from '@okolo/common/trailGeometry';
import { expect, type Locator, type Page } from '@playwright/test';

import type { EditorApi } from './editorApi';

/** A point on a map, as fractions of its width and height. */
export type MapPoint = [x: number, y: number];

export function getMapCanvas(page: Page): Locator {
  return page.locator('.maplibregl-canvas');
}

export async function hoverMap(page: Page, [x, y]: MapPoint): Promise<void> {
  await getMapCanvas(page).scrollIntoViewIfNeeded();
  const box = (await getMapCanvas(page).boundingBox())!;
  await page.mouse.move(box.x + box.width * x, box.y + box.height * y, { steps: 4 });
}

/** Clicks `point` once the map's tool is ready, which it shows with `expectedCursor`. */
export async function clickMap(page: Page, point: MapPoint, expectedCursor: string): Promise<void> {
  await expect(async () => {
    await hoverMap(page, point);
    await expect(getMapCanvas(page)).toHaveCSS('cursor', expectedCursor, { timeout: 500 });
  }).toPass({ timeout: 20_000 });
  await page.mouse.down();
  await page.mouse.up();
}

export async function dragOnMap(page: Page, start: MapPoint, end: MapPoint): Promise<void> {
  await hoverMap(page, start);
  await page.mouse.down();
  await hoverMap(page, end);
  await page.mouse.up();
}

export async function drawSegment(page: Page, points: MapPoint[]): Promise<void> {
  for (const point of points) {
    await clickMap(page, point, 'crosshair');
  }
  await page.keyboard.press('Enter');
}

export function getNetwork(api: EditorApi): Promise<ApiSchemas['TrailNetwork']> {
  return api.get('/trail-network');
}

export function createGpxFile(body: string) {
  const text = `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${body}</gpx>`;
  return { name: 'walk.gpx', mimeType: 'application/gpx+xml', buffer: Buffer.from(text) };
}

export function createTrackXml(name: string, positions: LatLon[]): string {
  const points = positions.map(
    ([lat, lon], index) => `<trkpt lat="${lat}" lon="${lon}"><ele>${400 + index}</ele></trkpt>`,
  );
  return `<trk><name>${name}</name><trkseg>${points.join('')}</trkseg></trk>`;
}

/** A track that comes over new ground to the demo town's Old Mill and follows the river path. */
export async function createMillTrackXml(api: EditorApi): Promise<string> {
  const { nodes, segments } = await getNetwork(api);
  const mill = nodes.find(node => node.name.en === 'Old Mill')!;
  const riverPath = segments.find(segment => segment.fromNodeId === mill.id)!;
  return createTrackXml('Droga do młyna', [
    [50.895, 15.329],
    [50.8962, 15.3332],
    [50.8989, 15.3349],
    ...riverPath.geometry,
  ]);
}

export async function uploadGpx(page: Page, body: string): Promise<void> {
  await page.getByLabel(/Choose .*file/).setInputFiles(createGpxFile(body));
}
