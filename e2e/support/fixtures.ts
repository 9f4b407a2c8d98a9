import { test as base, type Page } from '@playwright/test';

import { openPhone } from './phone';
import type { Dataset } from './runSettings';
import { Stack } from './stack';

interface Fixtures {
  dataset: Dataset;
  stack: Stack;
  /** The app on a fresh install. `page` stays free for the console. */
  phone: Page;
}

export const test = base.extend<Fixtures>({
  dataset: ['demo', { option: true }],

  stack: async ({ dataset }, provide, testInfo) => {
    const stack = new Stack();
    try {
      await stack.start(dataset);
      await provide(stack);
    } finally {
      await stack.stop();
      await testInfo.attach('server log', { body: stack.log });
    }
  },

  phone: async ({ browser, stack }, provide) => {
    const phone = await openPhone(browser, stack.previewUrl);
    await provide(phone);
    await phone.context().close();
  },
});

export { expect } from '@playwright/test';
