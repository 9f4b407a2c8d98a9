import type { ApiSchemas } from '@okolo/common/api';
import { LANGUAGE_NAMES } from '@okolo/common/localized';
import { buildTrailGeometry } from '@okolo/common/trailGeometry';
import { createI18n } from '@okolo/mobile/src/i18n/createI18n';
import type { Browser } from '@playwright/test';

import { installGuide, openTab } from '../support/appSteps';
import { EditorApi } from '../support/editorApi';
import { expect, test } from '../support/fixtures';
import { openPhone, setDeviceState, waitForMaps } from '../support/phone';
import { PHONE_VARIANTS, saveScreenshot } from '../support/screenshots';
import type { Stack } from '../support/stack';

type Variant = (typeof PHONE_VARIANTS)[number];

/** About 110 m at the demo town's latitude. */
const OFF_TRAIL_LON_OFFSET = 0.0016;

/** Installs the guide on a phone of `variant`, and returns the steps that every test uses. */
async function setUpPhone(browser: Browser, stack: Stack, variant: Variant) {
  const phone = await openPhone(browser, stack.previewUrl, variant.options);
  await setDeviceState(phone, { location: 'granted' });
  await installGuide(phone, variant.language);
  const { t } = createI18n(variant.language);
  const findText = (text: string) =>
    phone.getByText(text, { exact: true }).filter({ visible: true }).last();
  const pressButton = (name: string | RegExp) =>
    phone.getByRole('button', { name, exact: true }).last().click();
  const capture = (name: string) => saveScreenshot(phone, variant.name, name);
  return {
    phone,
    t,
    api: await EditorApi.signIn(stack),
    findText,
    pressButton,
    goBack: () => pressButton(t('common.back')),
    capture,
    async captureMap(name: string) {
      await waitForMaps(phone);
      await capture(name);
    },
  };
}

/** Returns the vertices of `trail` in walking order. */
async function loadTrailPositions(api: EditorApi, trail: ApiSchemas['Trail']) {
  const { segments } = await api.get<ApiSchemas['TrailNetwork']>('/trail-network');
  const chain = trail.segmentIds.flatMap(id => segments.filter(segment => segment.id === id));
  const coordinates = buildTrailGeometry(chain, trail.startNodeId)?.coordinates ?? [];
  return coordinates.map(([lat, lon]) => ({ lat, lon }));
}

for (const variant of PHONE_VARIANTS) {
  const { language } = variant;

  test(`trails and active mode, ${variant.name}`, async ({ browser, stack }) => {
    const { phone, t, api, findText, pressButton, goBack, capture, captureMap } = await setUpPhone(
      browser,
      stack,
      variant,
    );
    const trail = await api.findItem<ApiSchemas['Trail']>('/trails', 'Castle Loop');
    const positions = await loadTrailPositions(api, trail);
    const stopIndex = Math.floor(positions.length / 4);
    async function emitPositions(route: typeof positions) {
      await phone.evaluate(fixes => fixes.forEach(window.simulator.location.emitFix), route);
    }

    await openTab(phone, t('common.tabs.Trails'));
    await capture('trails');
    await findText(trail.name[language]).click();
    await captureMap('trail-detail');
    await pressButton(t('trails.expandMap'));
    await captureMap('trail-map');
    await phone.keyboard.press('Escape');
    await setDeviceState(phone, { location: 'denied' });
    await phone.getByRole('listitem').last().scrollIntoViewIfNeeded();
    await capture('trail-detail-denied');

    await setDeviceState(phone, { location: 'granted', position: positions[0] });
    await pressButton(t('walk.start'));
    await emitPositions(positions.slice(0, stopIndex));
    await captureMap('walk');
    const { lat, lon } = positions[stopIndex];
    await emitPositions(Array(3).fill({ lat, lon: lon - OFF_TRAIL_LON_OFFSET }));
    await captureMap('walk-off-trail');
    await phone.evaluate(() => window.simulator.location.emitUnavailable());
    await capture('walk-no-position');
    await pressButton(t('walk.end.action'));
    await capture('walk-end');
    await pressButton(t('common.cancel'));
    await goBack();
    await goBack();
    await capture('trails-walk-in-progress');
    await findText(t('walk.continue')).click();
    await emitPositions(positions.slice(stopIndex));
    await captureMap('walk-finished');
  });

  test(`trip planner, ${variant.name}`, async ({ browser, stack }) => {
    const { phone, t, api, findText, pressButton, capture, captureMap } = await setUpPhone(
      browser,
      stack,
      variant,
    );
    const { nodes } = await api.get<ApiSchemas['TrailNetwork']>('/trail-network');
    const [from, to] = ['Spa Park', 'Old Adit'].flatMap(name =>
      nodes.filter(node => node.name.en === name).map(node => node.name[language]),
    );
    const openField = (endpoint: 'from' | 'to') =>
      pressButton(new RegExp(`^${t(`trips.endpoint.${endpoint}`)}:`));
    async function selectJunction(name: string) {
      await phone.getByRole('searchbox').fill(name);
      await phone.getByRole('dialog').getByText(name, { exact: true }).click();
      await expect(phone.getByRole('dialog')).toHaveCount(0);
    }

    await openTab(phone, t('common.tabs.Trails'));
    await findText(t('trips.invitation.title')).click();
    await captureMap('trip-planner');
    await openField('from');
    await capture('trip-planner-junctions');
    await selectJunction(from);
    await openField('to');
    await selectJunction(from);
    await captureMap('trip-planner-same-junction');
    await openField('to');
    await selectJunction(to);
    await captureMap('trip-planner-route');
    await pressButton(t('trips.save'));
    await capture('trip-save');
    await pressButton(t('trips.form.submit'));
    await openTab(phone, t('common.tabs.Planner'));
    await findText(`${from} – ${to}`).click();
    await captureMap('trip-detail');
    await phone.getByRole('listitem').last().scrollIntoViewIfNeeded();
    await capture('trip-detail-junctions');
  });

  test(`audio guide, ${variant.name}`, async ({ browser, stack }) => {
    const { phone, t, api, findText, pressButton, goBack, capture, captureMap } = await setUpPhone(
      browser,
      stack,
      variant,
    );
    const stop = await api.findItem<ApiSchemas['AudioStop']>('/audio-stops', 'clock');
    async function switchLanguage() {
      await pressButton(t('settings.title'));
      await findText(t('settings.language')).click();
      await phone.getByRole('radio', { name: LANGUAGE_NAMES.cs }).click();
      return createI18n('cs').t;
    }

    await findText(t('home.tiles.AudioGuide')).click();
    await findText(stop.title[language]).click();
    await pressButton(t('audio.skip.forward'));
    await capture('audio-player');
    await phone.getByRole('link').last().click();
    await capture('audio-inline-player');
    await goBack();
    await goBack();
    await capture('audio-guide');
    await openTab(phone, t('common.tabs.Map'));
    await captureMap('audio-map');
    await openTab(phone, t('common.tabs.Home'));

    await phone.evaluate(() => (window.simulator.audioElement.src = 'data:audio/mp4,damaged'));
    await setDeviceState(phone, { location: 'denied' });
    await capture('audio-guide-denied');
    await findText(t('audio.failed.title')).click();
    await capture('audio-player-failed');
    await goBack();
    await goBack();

    const translateCzech = await switchLanguage();
    await pressButton(translateCzech('common.back'));
    await setDeviceState(phone, { location: 'granted' });
    await findText(translateCzech('home.tiles.AudioGuide')).click();
    await capture('audio-guide-needs-download');
    await setDeviceState(phone, { connection: 'offline' });
    await findText(stop.title.cs).click();
    await capture('audio-player-offline');
  });
}
