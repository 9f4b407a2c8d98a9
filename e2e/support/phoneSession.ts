import type { Language } from '@okolo/common/localized';
import { createI18n } from '@okolo/mobile/src/i18n/createI18n';
import type { Planner } from '@okolo/mobile/src/utils/plannerItems';
import type { Browser, BrowserContextOptions } from '@playwright/test';

import { installGuide } from './appSteps';
import { openPhone, waitForMaps } from './phone';
import { saveScreenshot } from './screenshots';
import type { Stack } from './stack';

export interface SessionVariant {
  /** The directory of the screenshots. */
  name: string;
  language: Language;
  options: BrowserContextOptions;
}

/** Opens a fresh install on a phone of `variant`, and returns the steps of the screenshot specs. */
export async function startSession(browser: Browser, stack: Stack, variant: SessionVariant) {
  // With reduced motion a map has reached its final camera position once it has loaded.
  const phone = await openPhone(browser, stack.previewUrl, {
    ...variant.options,
    reducedMotion: 'reduce',
  });
  const { t } = createI18n(variant.language);
  const findText = (text: string) =>
    phone.getByText(text, { exact: true }).filter({ visible: true }).last();
  const pressButton = (name: string | RegExp) =>
    phone.getByRole('button', { name, exact: true }).last().click();
  const captureScreen = (name: string) => saveScreenshot(phone, variant.name, name);

  return {
    phone,
    t,
    findText,
    pressButton,
    captureScreen,
    pressText: (text: string) => findText(text).click(),
    goBack: () => pressButton(t('common.back')),
    selectOption: (name: string) => phone.getByRole('radio', { name, exact: true }).click(),
    scanCode: (text: string) => phone.evaluate(code => window.simulator.qrCodes.emit(code), text),
    /** The app reads the stored planner when it next returns to the foreground. */
    storePlanner: (planner: Planner) =>
      phone.evaluate(
        text => localStorage.setItem('planner', text),
        JSON.stringify({ formatVersion: 1, ...planner }),
      ),
    async captureMap(name: string) {
      await waitForMaps(phone);
      await captureScreen(name);
    },
    /** Captures the screen once it shows `text`. */
    async captureState(name: string, text: string) {
      await findText(text).waitFor();
      await captureScreen(name);
    },
  };
}

/** Like `startSession`, but on Home with the guide installed. */
export async function startInstalledSession(
  browser: Browser,
  stack: Stack,
  variant: SessionVariant,
) {
  const session = await startSession(browser, stack, variant);
  await installGuide(session.phone, variant.language);
  return session;
}
