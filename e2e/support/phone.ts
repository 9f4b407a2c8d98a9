import type { MapElement } from '../../dev/preview/MapView';
import type { DeviceState } from '@okolo/dev/preview/simulator';
import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

/** Opens the app's preview in a new browser profile with a phone's size and safe areas. */
export async function openPhone(
  browser: Browser,
  previewUrl: string,
  options: BrowserContextOptions = {},
): Promise<Page> {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    ...options,
  });
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 44, bottom: 20 } });
  await page.goto(previewUrl);
  return page;
}

/** Changes the simulated phone, then tells the app that it returned to the foreground. */
export async function setDeviceState(phone: Page, change: Partial<DeviceState>): Promise<void> {
  await phone.evaluate(state => {
    window.simulator.setState(state);
    window.simulator.resumeApp();
  }, change);
}

/** Waits until every map on the page has drawn its tiles. */
export async function waitForMaps(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const containers = [...document.querySelectorAll<MapElement>('.maplibregl-map')];
    return containers.length > 0 && containers.every(({ map }) => map.loaded() && !map.isMoving());
  });
}
