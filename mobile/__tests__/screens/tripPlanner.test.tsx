import { screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { loadPlanner, updatePlanner } from '../../src/offline/plannerStorage';
import type { TrailSegment } from '../../src/offline/trailNetwork';
import { upsertItem } from '../../src/utils/plannerItems';
import { resetClock, setClock } from '../support/clock';
import {
  launchOutdoors,
  moveTo,
  openTripPlanner,
  planTripBetween,
  pressMapFeature,
} from '../support/outdoorSteps';
import { createInstalledPhone } from '../support/phone';
import { createPlannedTrip, createTripItem } from '../support/plannerFactories';
import { launchApp, pressButton, pressByRole, pressTab } from '../support/renderApp';
import { createSegment, createTrailContent } from '../support/trailFactories';

const launchWithNetwork = () => launchOutdoors({ content: createTrailContent() });

// The town's day is already 18 June at this instant.
beforeEach(() => setClock('2027-06-17T22:30:00Z'));
afterEach(resetClock);

describe('planning', () => {
  it('takes both junctions from the map', async () => {
    const phone = await launchWithNetwork();
    await openTripPlanner();

    await pressMapFeature(phone, 'junctions', 'C');
    await pressMapFeature(phone, 'junctions', 'B');

    expect(screen.getByText('Cave – Bridge')).toBeOnTheScreen();
  });

  it('rounds the walking time up to 5 minutes', async () => {
    await launchWithNetwork();

    await planTripBetween('Abbey', 'Bridge');

    expect(screen.getByLabelText('20 min Time')).toBeOnTheScreen();
  });

  it('filters the junctions by name', async () => {
    await launchWithNetwork();
    await openTripPlanner();
    await pressButton(/^From:/);

    await userEvent.type(screen.getByRole('searchbox'), 'bri');

    expect(screen.getByRole('button', { name: 'Bridge' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Abbey' })).not.toBeOnTheScreen();
  });

  it('swaps the junctions', async () => {
    await launchWithNetwork();
    await planTripBetween('Abbey', 'Cave');

    await pressButton('Swap start and destination');

    expect(screen.getByText('Cave – Bridge – Abbey')).toBeOnTheScreen();
  });

  it('clears the junctions', async () => {
    await launchWithNetwork();
    await planTripBetween('Abbey', 'Cave');

    await pressButton('Clear the route');

    expect(screen.getByRole('button', { name: 'From: Choose a junction' })).toBeOnTheScreen();
  });

  it.each([
    ['Dam', 'These points are not connected by trails.'],
    ['Abbey', 'Choose two different junctions.'],
  ])('explains why there is no route from Abbey to %s', async (toName, expectedMessage) => {
    await launchWithNetwork();

    await planTripBetween('Abbey', toName);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('walks the route in active mode, junction by junction', async () => {
    const phone = await launchWithNetwork();
    await planTripBetween('Cave', 'Abbey');

    await pressButton('Start');
    await moveTo(phone, [700, 1200]);

    expect(screen.getByText('Next: Bridge')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  async function enterTripName(name: string) {
    const phone = await launchWithNetwork();
    await planTripBetween('Abbey', 'Cave');
    await pressButton('Save');
    await userEvent.paste(screen.getByLabelText('Name'), name);
    return phone;
  }

  it('stores the trip with its name and date', async () => {
    const { services } = await enterTripName(' Picnic ');
    await pressButton('Next month');
    await pressByRole('radio', /, 3 July 2027/);

    await pressButton('Add to planner');

    await screen.findByText('The trip is in your planner.');
    expect(await loadPlanner(services.storage)).toMatchObject({
      items: [{ kind: 'trip', date: '2027-07-03' }],
      trips: [{ name: 'Picnic', nodeIds: ['A', 'B', 'C'], totalKm: 2, totalMin: 30 }],
    });
  });

  it('offers no day before today in the town', async () => {
    await enterTripName('Picnic');

    expect(screen.getByRole('radio', { name: /17 June/ })).toBeDisabled();
    expect(screen.getByRole('radio', { name: /18 June/ })).toBeChecked();
  });

  it.each([
    ['blank', '   '],
    ['too long', 'x'.repeat(61)],
  ])('refuses a name that is %s', async (_description, name) => {
    await enterTripName(name);

    expect(screen.getByText('Enter a name of 1 to 60 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add to planner' })).toBeDisabled();
  });

  it('announces an invalid name to a screen reader', async () => {
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await enterTripName(' ');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Enter a name of 1 to 60 characters.',
    );
  });

  it('keeps the form when storage fails', async () => {
    const { services } = await enterTripName('Picnic');
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await pressButton('Add to planner');

    expect(await screen.findByRole('alert')).toHaveTextContent(/could not be saved/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Picnic');
  });
});

describe('a saved trip', () => {
  const SAVED_SEGMENTS = [createSegment('A', 'B'), createSegment('B', 'C')];

  /** Opens a trip over A, B and C from the planner, in a guide that holds `trailSegments`. */
  async function openSavedTrip(trailSegments: TrailSegment[]) {
    const phone = await createInstalledPhone({ content: createTrailContent({ trailSegments }) });
    const trip = createPlannedTrip({
      name: 'Picnic',
      nodeIds: ['A', 'B', 'C'],
      segmentIds: ['AB', 'BC'],
    });
    const item = createTripItem(trip);
    await updatePlanner(phone.services.storage, planner => upsertItem(planner, item, trip));
    await launchApp(phone);
    await pressTab('Planner');
    await userEvent.press(await screen.findByText('Picnic'));
    return phone;
  }

  it('can be walked', async () => {
    await openSavedTrip(SAVED_SEGMENTS);

    await pressButton('Start');

    expect(await screen.findByLabelText('2.0 km to go')).toBeOnTheScreen();
  });

  it('can be removed with Undo', async () => {
    await openSavedTrip(SAVED_SEGMENTS);

    await pressButton('Remove from planner');

    expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  it('is recomputed when its segments are gone', async () => {
    await openSavedTrip([createSegment('A', 'C')]);

    expect(await screen.findByText('The route has changed')).toBeOnTheScreen();
    expect(screen.getByLabelText('1.4 km Length')).toBeOnTheScreen();
  });

  it('stores the recomputed route on request', async () => {
    const { services } = await openSavedTrip([createSegment('A', 'C')]);

    await pressButton('Keep this route');

    expect((await loadPlanner(services.storage)).trips).toMatchObject([{ segmentIds: ['AC'] }]);
  });

  it('is no longer available once its ends are not connected', async () => {
    await openSavedTrip([createSegment('A', 'B')]);

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});
