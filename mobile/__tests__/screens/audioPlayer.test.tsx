import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getAssetPath } from '../../src/offline/assets';
import { createAudioStop, createLocalized, createPlace } from '../support/factories';
import {
  emitPlayerStatus,
  getPlayedTitles,
  launchOutdoors,
  moveTo,
  pressMapFeature,
} from '../support/outdoorSteps';
import { navigateTo, pressButton, pressByRole, pressTab, renderApp } from '../support/renderApp';

const STOP = createAudioStop({
  placeId: 'hall',
  transcript: createLocalized({ en: 'It was cast in 1502.' }),
});
const CONTENT = { audioStops: [STOP], places: [createPlace({ id: 'hall', audioStopId: STOP.id })] };

async function playStop(positionSec = 0) {
  const phone = await renderApp({ content: CONTENT });
  await pressButton('Audio guide');
  await pressButton(/The old bell/);
  await emitPlayerStatus(phone, { positionSec });
  return phone;
}

describe('the stop list', () => {
  it('shows the duration, the distance and the downloaded tick', async () => {
    const phone = await launchOutdoors({ content: CONTENT });
    await moveTo(phone, [120, 0]);

    await pressButton('Audio guide');

    expect(await screen.findByRole('button', { name: /The old bell/ })).toHaveTextContent(
      'The old bell3:00120 m',
    );
    expect(screen.getByLabelText('Downloaded')).toBeOnTheScreen();
  });

  it('says when the town has no recordings', async () => {
    await renderApp();

    await pressButton('Audio guide');

    expect(await screen.findByText('No stories yet')).toBeOnTheScreen();
  });

  it('plays the downloaded file, with its title for the lock screen', async () => {
    const { services } = await playStop();

    expect(services.audio.playedTracks).toMatchObject([
      {
        uri: services.files.getFileUri(getAssetPath(STOP.audioUrl.en)),
        title: 'The old bell',
        artist: 'Testville',
      },
    ]);
  });
});

describe('the full player', () => {
  it('shows the transcript', async () => {
    await playStop();

    expect(screen.getByText('It was cast in 1502.')).toBeOnTheScreen();
  });

  it('resumes where it was paused', async () => {
    const { services } = await playStop(40);

    await pressButton('Pause');
    await pressButton('Play');

    expect(services.audio.status).toEqual({ state: 'playing', positionSec: 40 });
  });

  it('shows a pause that the system caused', async () => {
    const phone = await playStop();

    await emitPlayerStatus(phone, { state: 'paused' });

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  it.each([
    ['Forward 15 seconds', 40, 55],
    ['Back 15 seconds', 40, 25],
    ['Back 15 seconds', 5, 0],
    ['Forward 15 seconds', 170, 180],
  ])('skips with "%s" from %i s to %i s', async (buttonName, positionSec, expectedSec) => {
    const { services } = await playStop(positionSec);

    await pressButton(buttonName);

    expect(services.audio.status?.positionSec).toBe(expectedSec);
  });

  it('starts again from the beginning after the end', async () => {
    const phone = await playStop();
    await emitPlayerStatus(phone, { state: 'ended', positionSec: 180 });

    await pressButton('Play');

    expect(phone.services.audio.status).toEqual({ state: 'playing', positionSec: 0 });
  });

  it('changes the speed', async () => {
    const { services } = await playStop();

    await pressByRole('radio', '1.5×');

    expect(services.audio.playbackRate).toBe(1.5);
  });

  it('opens from a pin on the Map tab without playing', async () => {
    const phone = await renderApp({ content: CONTENT });
    await pressTab('Map');

    await pressMapFeature(phone, 'audio-stops', STOP.id);

    expect(await screen.findByRole('heading', { name: 'The old bell' })).toBeOnTheScreen();
    expect(getPlayedTitles(phone)).toEqual([]);
  });
});

describe('the scrubber', () => {
  it('seeks to where a drag ends', async () => {
    const { services } = await playStop();
    fireEvent(screen.getByRole('adjustable'), 'layout', {
      nativeEvent: { layout: { width: 300 } },
    });

    await act(async () =>
      fireGestureHandler(getByGestureTestId('scrubber-drag'), [
        { x: 20 },
        { x: 150 },
        { x: 150, state: State.END },
      ]),
    );

    expect(services.audio.status?.positionSec).toBe(90);
  });

  it('is adjustable by a screen reader', async () => {
    await playStop(40);

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '0:45 of 3:00' });
  });
});

describe('the inline player', () => {
  it('plays the stop of a place', async () => {
    const phone = await renderApp({ content: CONTENT });
    await navigateTo('PlaceDetail', { placeId: 'hall' });

    await pressButton('Play');

    expect(getPlayedTitles(phone)).toEqual(['The old bell']);
  });

  it('shows the position that the full player reached', async () => {
    await playStop(108);

    await pressByRole('link', 'Town Hall');

    expect(await screen.findByRole('heading', { name: 'Town Hall' })).toBeOnTheScreen();
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '1:48 of 3:00' });
  });
});

describe('the mini player', () => {
  async function playOnAnotherTab() {
    const phone = await playStop(108);
    await pressButton('Back');
    await pressTab('Planner');
    return phone;
  }

  it('shows the remaining time', async () => {
    await playOnAnotherTab();

    expect(screen.getByText('1:12 left')).toBeOnTheScreen();
  });

  it('opens the full player', async () => {
    await playOnAnotherTab();

    await pressButton(/The old bell/);

    expect(screen.getByRole('heading', { name: 'Transcript' })).toBeOnTheScreen();
  });

  it('releases the player when it is closed', async () => {
    const { services } = await playOnAnotherTab();

    await pressButton('Close player');

    expect(services.audio.status).toBeNull();
    expect(screen.queryByLabelText('Now playing')).not.toBeOnTheScreen();
  });
});
