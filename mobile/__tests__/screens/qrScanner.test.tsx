import { act, screen } from '@testing-library/react-native';

import { setAppState } from '../support/appState';
import { createLocalized, createPlace } from '../support/factories';
import { createInstalledPhone } from '../support/phone';
import { launchApp, pressButton, renderApp } from '../support/renderApp';
import { goOffline, openScanner, scanCode, waitForRoute } from '../support/residentSteps';

describe('results', () => {
  it('refuses another scheme with a message', async () => {
    const phone = await openScanner();

    await scanCode(phone, 'tel:+48751234567');

    expect(await screen.findByText('This link can’t be opened')).toBeVisible();
    expect(phone.services.device.openedUrls).toEqual([]);
  });

  it('acts on only the first of several frames', async () => {
    const { services } = await openScanner();
    const { onScan } = services.qrCamera.getProps();

    await act(async () => ['First', 'First', 'Second'].forEach(onScan));

    expect(screen.getByText('First')).toBeVisible();
    expect(services.device.vibrationCount).toBe(1);
  });

  it('scans another code after Scan again', async () => {
    const phone = await openScanner();
    await scanCode(phone, 'First');

    await pressButton('Scan again');
    await scanCode(phone, 'Second');

    expect(await screen.findByText('Second')).toBeVisible();
  });

  it('does not reopen a page whose code is still in view when the browser closes', async () => {
    const phone = await openScanner();
    await scanCode(phone, 'https://museum.example');
    await pressButton('Close');

    await scanCode(phone, 'https://museum.example');

    expect(screen.queryByText('museum.example')).toBeNull();
  });
});

describe('plaques', () => {
  it('opens the place offline', async () => {
    const place = createPlace({ description: createLocalized({ en: 'Built in 1540.' }) });
    const phone = await openScanner({ content: { places: [place] } });
    await goOffline(phone);

    await scanCode(phone, `https://guide.test/p/${place.id}?lang=de`);

    expect(await screen.findByText('Built in 1540.')).toBeVisible();
  });

  it('opens the web page of a place that the package lacks', async () => {
    const phone = await openScanner();

    await scanCode(phone, `https://guide.test/p/${createPlace().id}`);

    await waitForRoute('Browser');
  });
});

describe('camera', () => {
  it('is off while another screen is focused', async () => {
    const phone = await openScanner();

    await scanCode(phone, 'https://museum.example');

    await waitForRoute('Browser');
    expect(phone.services.qrCamera.getProps().isActive).toBe(false);
  });

  it('is off in the background', async () => {
    const { services } = await openScanner();

    await setAppState('background');
    const { isActive } = services.qrCamera.getProps();
    await setAppState('active');

    expect(isActive).toBe(false);
  });

  it('turns the torch on', async () => {
    const { services } = await openScanner();

    await pressButton('Turn on the torch');

    expect(services.qrCamera.getProps().isTorchOn).toBe(true);
  });

  it('starts again on Retry after an error', async () => {
    const { services } = await openScanner();
    await act(async () => services.qrCamera.getProps().onError());
    await screen.findByText('The camera isn’t available');

    await pressButton('Retry');

    expect(services.qrCamera.isMounted()).toBe(true);
  });

  it('starts once the user grants the permission', async () => {
    await renderApp();
    await pressButton('QR scanner');

    await pressButton('Continue');

    expect(await screen.findByText('Point the camera at a QR code')).toBeVisible();
  });

  it('explains a denied permission and links to the system settings', async () => {
    const phone = await createInstalledPhone();
    phone.services.camera.setPermission('denied');
    await launchApp(phone);
    await pressButton('QR scanner');

    await pressButton('Open settings');

    expect(screen.getByText(/Okolo uses the camera to read the QR codes/)).toBeVisible();
    expect(phone.services.device.systemSettingsOpenCount).toBe(1);
  });
});
