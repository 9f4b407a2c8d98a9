import { act, screen, waitFor } from '@testing-library/react-native';

import { createPhotoUrl } from '../support/assets';
import { createPlace } from '../support/factories';
import { createDeferredHandler } from '../support/faults';
import { readInstalledVersion } from '../support/installation';
import { createFreshPhone } from '../support/phone';
import { launchApp, pressButton, pressByRole } from '../support/renderApp';

const photoUrl = createPhotoUrl('town hall');

async function launchFreshApp() {
  const phone = createFreshPhone();
  phone.server.publishVersion({ version: 7, places: [createPlace({ photoUrls: [photoUrl] })] });
  return launchApp(phone);
}

async function startGermanDownload() {
  await pressByRole('radio', 'Deutsch');
  await screen.findByText('Gesamt');
  await pressButton('Jetzt herunterladen');
}

describe('acceptance check 1: fresh install, online', () => {
  it('shows a progress bar until the download finishes', async () => {
    const { server } = await launchFreshApp();
    const photo = createDeferredHandler(photoUrl);
    server.setRoute(`GET ${photoUrl}`, photo.handler);

    await startGermanDownload();
    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
    await act(async () => photo.release());

    await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
  });

  it('opens Home with German labels', async () => {
    await launchFreshApp();

    await startGermanDownload();

    expect(await screen.findByRole('heading', { name: 'Testhausen' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Audioguide' })).toBeOnTheScreen();
  });

  it('records the installed version', async () => {
    const phone = await launchFreshApp();

    await startGermanDownload();
    await screen.findByRole('heading', { name: 'Testhausen' });

    expect(await readInstalledVersion(phone)).toBe(7);
  });
});
