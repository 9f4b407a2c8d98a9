import type { ApiSchemas } from '@okolo/common/api';
import { LANGUAGE_NAMES } from '@okolo/common/localized';
import { buildTrailGeometry } from '@okolo/common/trailGeometry';
import { createI18n } from '@okolo/mobile/src/i18n/createI18n';

import { openTab } from '../support/appSteps';
import { EditorApi } from '../support/editorApi';
import { expect, test } from '../support/fixtures';
import { setDeviceState } from '../support/phone';
import { startInstalledSession } from '../support/phoneSession';
import { PHONE_VARIANTS } from '../support/screenshots';

/** About 110 m at the demo town's latitude. */
const OFF_TRAIL_LON_OFFSET = 0.0016;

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
    const api = await EditorApi.signIn(stack);
    const { phone, t, pressText, pressButton, goBack, captureScreen, captureMap } =
      await startInstalledSession(browser, stack, variant);
    await setDeviceState(phone, { location: 'granted' });
    const trail = await api.findItem<ApiSchemas['Trail']>('/trails', 'Castle Loop');
    const positions = await loadTrailPositions(api, trail);
    const stopIndex = Math.floor(positions.length / 4);
    async function emitPositions(route: typeof positions) {
      await phone.evaluate(fixes => fixes.forEach(window.simulator.location.emitFix), route);
    }

    await openTab(phone, t('common.tabs.Trails'));
    await captureScreen('trails');
    await pressText(trail.name[language]);
    await captureMap('trail-detail');
    await pressButton(t('trails.expandMap'));
    await captureMap('trail-map');
    await phone.keyboard.press('Escape');
    await setDeviceState(phone, { location: 'denied' });
    await phone.getByRole('listitem').last().scrollIntoViewIfNeeded();
    await captureScreen('trail-detail-denied');

    await setDeviceState(phone, { location: 'granted', position: positions[0] });
    await pressButton(t('walk.start'));
    await emitPositions(positions.slice(0, stopIndex));
    await captureMap('walk');
    const { lat, lon } = positions[stopIndex];
    await emitPositions(Array(3).fill({ lat, lon: lon - OFF_TRAIL_LON_OFFSET }));
    await captureMap('walk-off-trail');
    await phone.evaluate(() => window.simulator.location.emitUnavailable());
    await captureScreen('walk-no-position');
    await pressButton(t('walk.end.action'));
    await captureScreen('walk-end');
    await pressButton(t('common.cancel'));
    await goBack();
    await goBack();
    await captureScreen('trails-walk-in-progress');
    await pressText(t('walk.continue'));
    await emitPositions(positions.slice(stopIndex));
    await captureMap('walk-finished');
    await phone.context().close();
  });

  test(`trip planner, ${variant.name}`, async ({ browser, stack }) => {
    const api = await EditorApi.signIn(stack);
    const { phone, t, pressText, pressButton, captureScreen, captureMap } =
      await startInstalledSession(browser, stack, variant);
    await setDeviceState(phone, { location: 'granted' });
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
    await pressText(t('trips.invitation.title'));
    await captureMap('trip-planner');
    await openField('from');
    await captureScreen('trip-planner-junctions');
    await selectJunction(from);
    await openField('to');
    await selectJunction(from);
    await captureMap('trip-planner-same-junction');
    await openField('to');
    await selectJunction(to);
    await captureMap('trip-planner-route');
    await pressButton(t('trips.save'));
    await captureScreen('trip-save');
    await pressButton(t('trips.form.submit'));
    await openTab(phone, t('common.tabs.Planner'));
    await pressText(`${from} – ${to}`);
    await captureMap('trip-detail');
    await phone.getByRole('listitem').last().scrollIntoViewIfNeeded();
    await captureScreen('trip-detail-junctions');
    await phone.context().close();
  });

  test(`audio guide, ${variant.name}`, async ({ browser, stack }) => {
    const api = await EditorApi.signIn(stack);
    const { phone, t, pressText, pressButton, goBack, captureScreen, captureMap } =
      await startInstalledSession(browser, stack, variant);
    await setDeviceState(phone, { location: 'granted' });
    const stop = await api.findItem<ApiSchemas['AudioStop']>('/audio-stops', 'clock');
    async function switchLanguage() {
      await pressButton(t('settings.title'));
      await pressText(t('settings.language'));
      await phone.getByRole('radio', { name: LANGUAGE_NAMES.cs }).click();
      return createI18n('cs').t;
    }

    await pressText(t('home.tiles.AudioGuide'));
    await pressText(stop.title[language]);
    await pressButton(t('audio.skip.forward'));
    await captureScreen('audio-player');
    await phone.getByRole('link').last().click();
    await captureScreen('audio-inline-player');
    await goBack();
    await goBack();
    await captureScreen('audio-guide');
    await openTab(phone, t('common.tabs.Map'));
    await captureMap('audio-map');
    await openTab(phone, t('common.tabs.Home'));

    await phone.evaluate(() => (window.simulator.audioElement.src = 'data:audio/mp4,damaged'));
    await setDeviceState(phone, { location: 'denied' });
    await captureScreen('audio-guide-denied');
    await pressText(t('audio.failed.title'));
    await captureScreen('audio-player-failed');
    await goBack();
    await goBack();

    const translateCzech = await switchLanguage();
    await pressButton(translateCzech('common.back'));
    await setDeviceState(phone, { location: 'granted' });
    await pressText(translateCzech('home.tiles.AudioGuide'));
    await captureScreen('audio-guide-needs-download');
    await setDeviceState(phone, { connection: 'offline' });
    await pressText(stop.title.cs);
    await captureScreen('audio-player-offline');
    await phone.context().close();
  });
}
