import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/renderApp';
import { openScanner, scanCode } from '../support/residentSteps';

describe('acceptance check 9: scanning with the camera granted', () => {
  it('opens an https address in the in-app browser', async () => {
    const phone = await openScanner();

    await scanCode(phone, 'https://museum.example/tickets');

    expect(await screen.findByText('museum.example')).toBeVisible();
    expect(phone.services.webView.getProps().url).toBe('https://museum.example/tickets');
  });

  it('shows plain text with a Copy button', async () => {
    const phone = await openScanner();

    await scanCode(phone, 'Note: closed on Monday');
    await pressButton('Copy');

    expect(screen.getByText('Note: closed on Monday')).toBeVisible();
    expect(phone.services.device.clipboardText).toBe('Note: closed on Monday');
  });
});
