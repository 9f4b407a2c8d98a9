import { screen } from '@testing-library/react-native';

import { createLocalized } from '../support/factories';
import { launchOutdoors, openTrail, pressMapFeature } from '../support/outdoorSteps';
import { navigateTo, pressButton, pressTab, renderApp } from '../support/renderApp';
import {
  createPlaceAt,
  createSegment,
  createTrail,
  createTrailContent,
} from '../support/trailFactories';

const CONTENT_WITH_STOPS = createTrailContent({
  trails: [createTrail({ placeIds: ['Tower', 'Chapel'] })],
  places: [createPlaceAt('Tower', [400, 1210]), createPlaceAt('Chapel', [10, 500])],
});

describe('the list', () => {
  it('shows the length, time, ascent and difficulty of a trail', async () => {
    await renderApp({ content: createTrailContent() });

    await pressTab('Trails');

    expect(await screen.findByRole('button', { name: /Cave Path/ })).toHaveTextContent(
      'Cave Path2.0 km · 40 min · ↑ 120 mMedium',
    );
  });

  it('leaves out the ascent of a trail without elevation data', async () => {
    await renderApp({
      content: createTrailContent({ trails: [createTrail({ elevationGainM: 0 })] }),
    });

    await pressTab('Trails');

    expect(await screen.findByText('2.0 km · 40 min')).toBeOnTheScreen();
  });

  it('says when the town has no trails', async () => {
    await renderApp();

    await pressTab('Trails');

    expect(await screen.findByText('No trails yet')).toBeOnTheScreen();
  });

  it('leaves out a trail whose chain has a gap', async () => {
    const brokenTrail = createTrail({
      id: 'broken',
      name: createLocalized({ en: 'Broken Path' }),
      segmentIds: ['AB', 'DE'],
    });
    await renderApp({ content: createTrailContent({ trails: [createTrail(), brokenTrail] }) });

    await pressTab('Trails');

    await screen.findByText('Cave Path');
    expect(screen.queryByText('Broken Path')).not.toBeOnTheScreen();
  });
});

describe('the detail screen', () => {
  it('lists the stops in walking order', async () => {
    await renderApp({ content: CONTENT_WITH_STOPS });

    await openTrail();

    const [first, second] = await screen.findAllByRole('button', { name: /After/ });
    expect(first).toHaveTextContent('ChapelAfter 500 m');
    expect(second).toHaveTextContent('TowerAfter 1.6 km');
  });

  it('opens the place of a stop', async () => {
    await renderApp({ content: CONTENT_WITH_STOPS });
    await openTrail();

    await pressButton(/Chapel/);

    expect(await screen.findByRole('heading', { name: 'Chapel' })).toBeOnTheScreen();
  });

  it('draws the trail on the map in its colour', async () => {
    const { services } = await renderApp({ content: createTrailContent() });

    await openTrail();

    expect(services.map.getFeatures('course')).toMatchObject([
      { properties: { colour: '#DC2626' } },
    ]);
  });

  it('enlarges the map into an interactive one', async () => {
    const { services } = await renderApp({ content: createTrailContent() });
    await openTrail();

    await pressButton('Enlarge the map');

    expect(services.map.getProps().isInteractive).toBe(true);
  });

  it('shows the elevation profile', async () => {
    const trailSegments = [
      createSegment('A', 'B', { elevationsM: [400, 520] }),
      createSegment('B', 'C', { elevationsM: [520, 480] }),
    ];
    await renderApp({ content: createTrailContent({ trailSegments }) });

    await openTrail();

    expect(screen.getByText('400 to 520 m above sea level')).toBeOnTheScreen();
  });

  it('has no elevation profile without elevations', async () => {
    await renderApp({ content: createTrailContent() });

    await openTrail();

    expect(screen.queryByText('Elevation profile')).not.toBeOnTheScreen();
  });

  it('says when the trail is no longer in the guide', async () => {
    await renderApp({ content: createTrailContent() });

    await navigateTo('TrailDetail', { trailId: 'withdrawn' });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });

  it('opens from a line on the Map tab', async () => {
    const phone = await renderApp({ content: createTrailContent() });
    await pressTab('Map');

    await pressMapFeature(phone, 'trails', 'cave-path');

    expect(await screen.findByRole('heading', { name: 'Cave Path' })).toBeOnTheScreen();
  });
});

describe('without the location permission', () => {
  it('disables Start after a denial', async () => {
    await launchOutdoors({ content: createTrailContent(), permission: 'denied' });

    await openTrail();

    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  it('links the explanation to the system settings', async () => {
    const { services } = await launchOutdoors({
      content: createTrailContent(),
      permission: 'denied',
    });
    await openTrail();

    await pressButton(/Tracking a walk needs your location/);

    expect(services.device.systemSettingsOpenCount).toBe(1);
  });

  it('starts the walk once the prompt is accepted', async () => {
    await launchOutdoors({ content: createTrailContent(), permission: 'undetermined' });
    await openTrail();

    await pressButton('Start');

    expect(await screen.findByRole('button', { name: 'End walk' })).toBeOnTheScreen();
  });

  it('starts no walk when the prompt is declined', async () => {
    const { services } = await launchOutdoors({
      content: createTrailContent(),
      permission: 'undetermined',
    });
    services.location.setPromptAnswer('denied');
    await openTrail();

    await pressButton('Start');

    expect(await screen.findByRole('button', { name: 'Start', disabled: true })).toBeOnTheScreen();
  });
});
