import type { ApiSchemas } from '@okolo/common/api';

import { installGuide } from '../support/appSteps';
import { getButton } from '../support/consoleSteps';
import { EditorApi } from '../support/editorApi';
import { expect, test } from '../support/fixtures';
import { setDeviceState } from '../support/phone';

test("the scanner opens a plaque's place offline", async ({ phone, stack }) => {
  const api = await EditorApi.signIn(stack);
  const place = await api.findItem<ApiSchemas['Place']>('/places', 'Silver Castle');
  await installGuide(phone);
  await setDeviceState(phone, { connection: 'offline', camera: 'granted' });
  await getButton(phone, 'QR scanner').click();
  await expect(phone.getByText('Point the camera at a QR code')).toBeVisible();

  await phone.evaluate(
    url => window.simulator.qrCodes.emit(url),
    `${stack.environment.PUBLIC_URL}/p/${place.id}`,
  );

  await expect(phone.getByRole('heading', { name: place.name.en })).toBeVisible();
});
