import { screen, waitFor } from '@testing-library/react-native';

import { getAssetPath } from '../../src/offline/assets';
import { createAudioUrl, getAssetBytes } from '../support/assets';
import { createAudioStop, createLocalized } from '../support/factories';
import { createErrorResponse } from '../support/fakeServer';
import { deleteOfflineData, emitPlayerStatus, installUpdate } from '../support/outdoorSteps';
import type { Phone } from '../support/phone';
import { navigateTo, pressButton, pressByRole, renderApp } from '../support/renderApp';
import { goOffline, goOnline } from '../support/residentSteps';

const STOP = createAudioStop({
  title: createLocalized({ en: 'The old bell', de: 'Die alte Glocke' }),
});

const launchWithStop = () => renderApp({ content: { audioStops: [STOP] } });

async function playStop(): Promise<Phone> {
  const phone = await launchWithStop();
  await pressButton('Audio guide');
  await pressButton(/The old bell/);
  return phone;
}

async function switchToGerman() {
  await navigateTo('Settings');
  await pressButton(/^Language/);
  await pressByRole('radio', 'Deutsch');
  await navigateTo('AudioGuide');
}

describe('after a language switch', () => {
  it('shows the new text offline, and that the audio needs a download', async () => {
    await goOffline(await launchWithStop());

    await switchToGerman();

    expect(await screen.findByRole('button', { name: /Die alte Glocke/ })).toHaveTextContent(
      /Audio-Download nötig/,
    );
  });

  it('offers the download once the phone is back online', async () => {
    const phone = await launchWithStop();
    await goOffline(phone);
    await switchToGerman();
    await screen.findByText(/Verbinden Sie sich mit dem Internet/);

    await goOnline(phone);

    expect(await screen.findByRole('button', { name: /^Audio laden/ })).toBeOnTheScreen();
  });

  it('disables Play for a recording that is not downloaded', async () => {
    await launchWithStop();
    await switchToGerman();

    await pressButton(/Die alte Glocke/);

    expect(screen.getByRole('button', { name: 'Abspielen' })).toBeDisabled();
  });

  it('fetches only the audio of that language, with one tap', async () => {
    const { server } = await launchWithStop();
    await switchToGerman();

    await pressButton(/^Audio laden/);

    expect(await screen.findByLabelText('Heruntergeladen')).toBeOnTheScreen();
    expect(server.requests.filter(request => request.includes('/assets/'))).toEqual([
      `GET ${STOP.audioUrl.de}`,
    ]);
  });

  it('offers Retry when the download fails', async () => {
    const { server } = await launchWithStop();
    server.setRoute(`GET ${STOP.audioUrl.de}`, () => createErrorResponse(500, 'internal_error'));
    await switchToGerman();

    await pressButton(/^Audio laden/);

    expect(await screen.findByRole('button', { name: 'Erneut versuchen' })).toBeOnTheScreen();
  });

  it('stops the recording in the previous language', async () => {
    const { services } = await playStop();

    await switchToGerman();

    await waitFor(() => expect(services.audio.status).toBeNull());
  });
});

describe('a stop without a recording in the language', () => {
  it.each([
    ['English', { ...STOP.audioUrl, de: '' }, STOP.audioUrl.en, 'Aufnahme auf Englisch'],
    ['Polish', { ...STOP.audioUrl, de: '', en: '' }, STOP.audioUrl.pl, 'Aufnahme auf Polnisch'],
  ])('plays the %s one and says so', async (_language, audioUrl, expectedUrl, expectedNote) => {
    const { services } = await renderApp({
      content: { audioStops: [{ ...STOP, audioUrl }] },
      settings: { language: 'de' },
    });
    await navigateTo('AudioGuide');

    await pressButton(/Die alte Glocke/);

    expect(services.audio.playedTracks[0].uri).toContain(getAssetPath(expectedUrl));
    expect(screen.getByText(expectedNote)).toBeOnTheScreen();
  });
});

describe('during playback', () => {
  it('continues through an update that keeps the recording', async () => {
    const { server, services } = await playStop();
    server.publishVersion({ audioStops: [{ ...STOP, triggerRadiusM: 80 }] });

    await installUpdate();

    expect(services.audio.status?.state).toBe('playing');
  });

  it('stops after an update that replaces the recording', async () => {
    const { server, services } = await playStop();
    server.publishVersion({
      audioStops: [{ ...STOP, audioUrl: { ...STOP.audioUrl, en: createAudioUrl('second take') } }],
    });

    await installUpdate();

    expect(await screen.findByText(/^Playback stopped/)).toBeOnTheScreen();
    expect(services.audio.status).toBeNull();
  });

  it('says in the player that an update removed the stop', async () => {
    const { server } = await playStop();
    server.publishVersion({ audioStops: [] });

    await installUpdate();
    await pressButton('Back');

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });

  it('stops when the offline data is deleted', async () => {
    const { services } = await playStop();

    await deleteOfflineData();

    await waitFor(() => expect(services.audio.status).toBeNull());
  });
});

describe('a damaged file', () => {
  const path = getAssetPath(STOP.audioUrl.en);

  async function playDamagedStop(): Promise<Phone> {
    const phone = await playStop();
    phone.services.files.contents.set(path, new Uint8Array(getAssetBytes(STOP.audioUrl.en).length));
    await emitPlayerStatus(phone, { state: 'failed' });
    return phone;
  }

  it('is reported in the player', async () => {
    await playDamagedStop();

    expect(screen.getByText('This recording cannot be played')).toBeOnTheScreen();
  });

  it('plays after it is downloaded again', async () => {
    const { server } = await playDamagedStop();

    await pressButton('Download again');

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
    expect(server.requests).toContain(`GET ${STOP.audioUrl.en}`);
  });
});
