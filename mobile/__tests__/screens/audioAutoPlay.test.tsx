import { screen } from '@testing-library/react-native';

import { loadSettings } from '../../src/lib/settings';
import { setAppState } from '../support/appState';
import { createAudioStop, createLocalized, getPositionNorth } from '../support/factories';
import {
  emitPlayerStatus,
  getPlayedTitles,
  launchOutdoors,
  moveTo,
  type OutdoorOptions,
} from '../support/outdoorSteps';
import { pressButton, pressByRole, restartApp } from '../support/renderApp';

function createStopAt(title: string, northM: number) {
  return createAudioStop({ title: createLocalized({ en: title }), ...getPositionNorth(northM) });
}

const CONTENT = {
  audioStops: [createStopAt('Gate', 60), createStopAt('Well', 0), createStopAt('Mill', 500)],
};

/** Opens the stop list, which also shows that the stops are loaded. */
async function openAudioGuide(options: OutdoorOptions = {}) {
  const phone = await launchOutdoors({ content: CONTENT, ...options });
  await pressButton('Audio guide');
  await screen.findByText('Well');
  return phone;
}

/** Sends rapid fixes that are in range of both Well and Gate, and nearer to Well. */
async function enterTwoRadii() {
  const phone = await openAudioGuide({ settings: { autoPlayAudio: true } });
  await moveTo(phone, [0, 20], [0, 22], [0, 24]);
  return phone;
}

afterEach(() => setAppState('active'));

describe('the switch', () => {
  it('is off by default', async () => {
    const phone = await openAudioGuide();

    await moveTo(phone, [0, 0]);

    expect(getPlayedTitles(phone)).toEqual([]);
  });

  it('starts the stop at which the user is standing', async () => {
    const phone = await openAudioGuide();
    await moveTo(phone, [0, 0]);

    await pressByRole('switch', 'Auto-play audio');

    expect(getPlayedTitles(phone)).toEqual(['Well']);
  });

  it('asks for the location permission from Settings', async () => {
    const { services } = await launchOutdoors({ permission: 'undetermined' });
    await pressButton('Settings');

    await pressByRole('switch', 'Auto-play audio');

    expect(await services.location.getPermission()).toBe('granted');
    expect(await loadSettings(services)).toMatchObject({ autoPlayAudio: true });
  });

  it('explains itself when location is denied', async () => {
    await openAudioGuide({ permission: 'denied', settings: { autoPlayAudio: true } });

    expect(screen.getByRole('switch', { name: 'Auto-play audio' })).not.toBeChecked();
    expect(screen.getByText(/^Needs your location/)).toBeOnTheScreen();
  });
});

describe('inside the radii of two stops', () => {
  it('plays only the nearer one', async () => {
    expect(getPlayedTitles(await enterTwoRadii())).toEqual(['Well']);
  });

  it('plays the other one after the first has ended', async () => {
    const phone = await enterTwoRadii();

    await emitPlayerStatus(phone, { state: 'ended' });

    expect(getPlayedTitles(phone)).toEqual(['Well', 'Gate']);
  });

  it('does not play the other one once it is out of range', async () => {
    const phone = await enterTwoRadii();
    await moveTo(phone, [0, -20]);

    await emitPlayerStatus(phone, { state: 'ended' });

    expect(getPlayedTitles(phone)).toEqual(['Well']);
  });

  it('does not play the other one while the first is paused', async () => {
    const phone = await enterTwoRadii();

    await pressButton('Pause');
    await moveTo(phone, [0, 26]);

    expect(getPlayedTitles(phone)).toEqual(['Well']);
  });

  it('does not play the other one on an old fix in the background', async () => {
    const phone = await enterTwoRadii();
    await setAppState('background');

    await emitPlayerStatus(phone, { state: 'ended' });

    expect(getPlayedTitles(phone)).toEqual(['Well']);
  });
});

it('plays a stop that the user reaches after a pause', async () => {
  const phone = await enterTwoRadii();
  await pressButton('Pause');

  await moveTo(phone, [0, 480]);

  expect(getPlayedTitles(phone)).toEqual(['Well', 'Mill']);
});

it('moves an open player to the stop that starts next', async () => {
  const phone = await enterTwoRadii();
  await pressButton('Playing');

  await emitPlayerStatus(phone, { state: 'ended' });

  expect(screen.getByRole('heading', { name: 'Gate' })).toBeOnTheScreen();
});

it('plays a stop again after a restart', async () => {
  const phone = await enterTwoRadii();

  await restartApp(phone);

  await screen.findByRole('button', { name: 'Pause' });
  expect(getPlayedTitles(phone)).toEqual(['Well', 'Well']);
});
