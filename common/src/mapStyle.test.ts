import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { createMapStyle, type MapStyleOptions } from './mapStyle';

function createStyle(overrides: Partial<MapStyleOptions> = {}) {
  return createMapStyle({
    tilePackUrl: 'file:///assets/town.pmtiles',
    glyphsUrl: 'file:///assets/glyphs',
    bounds: { west: 15, south: 50, east: 15.1, north: 50.1 },
    colorScheme: 'light',
    language: 'pl',
    ...overrides,
  });
}

describe('createMapStyle', () => {
  it.each(['light', 'dark'] as const)('returns a valid %s style', colorScheme => {
    expect(validateStyleMin(createStyle({ colorScheme }))).toEqual([]);
  });

  it('refers to no resource except the tile pack and the glyphs', () => {
    const urls = JSON.stringify(createStyle()).match(/\w+:\/\/[^"]+/g);

    expect(urls).toEqual([
      'file:///assets/glyphs/{fontstack}/{range}.pbf',
      'pmtiles://file:///assets/town.pmtiles',
    ]);
  });

  it('prefers the name in the selected language', () => {
    const townLabels = createStyle({ language: 'cs' }).layers.find(({ id }) => id === 'label-town');

    expect(townLabels?.layout).toMatchObject({
      'text-field': ['coalesce', ['get', 'name:cs'], ['get', 'name']],
    });
  });

  it('covers roads outside the bounds with grey', () => {
    const layerIds = createStyle().layers.map(({ id }) => id);

    expect(layerIds.indexOf('outside')).toBeGreaterThan(layerIds.indexOf('road-motorway'));
  });
});
