import { getAssetPath } from '../../src/offline/assets';
import { createContentStore } from '../../src/offline/contentStore';
import { createAssetUrl, createPhotoUrl, describeAsset } from '../support/assets';
import { createAudioStop, createLocalized, createPlace } from '../support/factories';
import {
  createDroppedResponse,
  createDeferredHandler,
  createSlowResponse,
  createStalledResponse,
} from '../support/faults';
import {
  installVersion,
  listStoredPaths,
  readInstalledVersion,
  readTable,
} from '../support/installation';
import { GLYPH_RANGE, TILE_PACK } from '../support/packages';
import { createFreshPhone, createInstalledPhone } from '../support/phone';

const oldPhotoUrl = createPhotoUrl('old');
const newPhotoUrl = createPhotoUrl('new');
const oldPlace = createPlace({ photoUrls: [oldPhotoUrl] });
const newPlace = createPlace({ photoUrls: [newPhotoUrl] });
const NEW_PHOTO_ROUTE = `GET ${newPhotoUrl}`;

/** The phone has version 1 with `oldPlace`. Version 2 replaces it with `newPlace`. */
async function createOutdatedPhone() {
  const phone = await createInstalledPhone({ content: { places: [oldPlace] } });
  return { phone, update: phone.server.publishVersion({ places: [newPlace] }) };
}

afterEach(() => jest.useRealTimers());

describe('a successful update', () => {
  it('replaces the content', async () => {
    const { phone, update } = await createOutdatedPhone();

    await installVersion(phone, update);

    expect(await readTable(phone, 'places')).toEqual([newPlace]);
  });

  it('leaves only the files of the new version', async () => {
    const { phone, update } = await createOutdatedPhone();

    await installVersion(phone, update);

    expect(listStoredPaths(phone)).toEqual(
      [TILE_PACK.path, GLYPH_RANGE.path, getAssetPath(newPhotoUrl)].sort(),
    );
  });

  it('downloads only the package file after a text edit', async () => {
    const phone = await createInstalledPhone({ content: { places: [oldPlace] } });
    const update = phone.server.publishVersion({
      places: [{ ...oldPlace, addressText: 'Rynek 1' }],
    });

    await installVersion(phone, update);

    expect(phone.server.requests).toEqual([`GET ${update.packageUrl}`]);
  });

  it('restores a place that was withdrawn and published again', async () => {
    const { phone, update } = await createOutdatedPhone();
    await installVersion(phone, update);

    await installVersion(phone, phone.server.publishVersion({ places: [oldPlace] }));

    expect(await readTable(phone, 'places')).toEqual([oldPlace]);
    expect(listStoredPaths(phone)).toContain(getAssetPath(oldPhotoUrl));
  });

  it('completes although a newer version is published meanwhile', async () => {
    const { phone, update } = await createOutdatedPhone();
    const photo = createDeferredHandler(newPhotoUrl);
    phone.server.setRoute(NEW_PHOTO_ROUTE, () => {
      phone.server.publishVersion({ places: [] });
      photo.release();
      return photo.handler();
    });

    await installVersion(phone, update);

    expect(await readInstalledVersion(phone)).toBe(2);
  });

  it('stores quotes, line breaks and emoji unchanged', async () => {
    const place = createPlace({ name: createLocalized({ pl: `Ben's "Młyn"\n<b>\\ 🏰` }) });

    const phone = await createInstalledPhone({ content: { places: [place] } });

    expect(await readTable(phone, 'places')).toEqual([place]);
  });
});

describe('a failed transfer', () => {
  it.each([
    ['404', () => new Response('Not found', { status: 404 }), 'network'],
    ['500', () => new Response('Error', { status: 500 }), 'network'],
    ['a dropped connection', () => createDroppedResponse(newPhotoUrl), 'network'],
    ['an empty body', () => new Response(''), 'corrupt'],
    ['a captive portal', () => new Response('<html>Sign in</html>'), 'corrupt'],
  ])('keeps the old version and nothing unverified after %s', async (_name, respond, code) => {
    const { phone, update } = await createOutdatedPhone();
    phone.server.setRoute(NEW_PHOTO_ROUTE, respond);

    await expect(installVersion(phone, update)).rejects.toMatchObject({ code });

    expect(await readTable(phone, 'places')).toEqual([oldPlace]);
    expect(listStoredPaths(phone).join()).not.toContain(getAssetPath(newPhotoUrl));
  });

  it('requests only the missing files on a retry, also after a restart', async () => {
    const phone = createFreshPhone();
    const version = phone.server.publishVersion({ places: [newPlace] });
    phone.server.setRoute(NEW_PHOTO_ROUTE, async () => {
      while (!phone.services.files.contents.has(GLYPH_RANGE.path)) {
        await new Promise(setImmediate);
      }
      return createDroppedResponse(newPhotoUrl);
    });
    await expect(installVersion(phone, version)).rejects.toThrow();
    await createContentStore(phone.services).cleanUpFiles();
    phone.server.removeRoute(NEW_PHOTO_ROUTE);
    phone.server.requests.length = 0;

    await installVersion(phone, version);

    expect(phone.server.requests).toEqual([NEW_PHOTO_ROUTE]);
  });

  it('keeps the old version when it is cancelled', async () => {
    const { phone, update } = await createOutdatedPhone();
    const controller = new AbortController();
    phone.server.setRoute(NEW_PHOTO_ROUTE, () => {
      setImmediate(() => controller.abort());
      return createStalledResponse();
    });

    await expect(installVersion(phone, update, { signal: controller.signal })).rejects.toThrow();

    expect(await readInstalledVersion(phone)).toBe(1);
  });
});

describe('the stall timeout', () => {
  it('fails a transfer after 15 s without bytes', async () => {
    const { phone, update } = await createOutdatedPhone();
    phone.server.setRoute(NEW_PHOTO_ROUTE, createStalledResponse);
    const onFailure = jest.fn();
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

    installVersion(phone, update).catch(onFailure);
    await jest.advanceTimersByTimeAsync(14_999);
    expect(onFailure).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(2);

    expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ code: 'network' }));
  });

  it('lets a slow transfer continue', async () => {
    const { phone, update } = await createOutdatedPhone();
    phone.server.setRoute(NEW_PHOTO_ROUTE, () => createSlowResponse(newPhotoUrl, 10_000));
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

    await Promise.all([installVersion(phone, update), jest.advanceTimersByTimeAsync(200_000)]);

    expect(await readInstalledVersion(phone)).toBe(2);
  });
});

describe('a version that cannot be installed', () => {
  it('names the space it needs before any download', async () => {
    const phone = createFreshPhone();
    const version = { ...phone.server.publishVersion(), photoBytes: 30e6 };
    phone.services.files.freeBytes = 20e6;

    await expect(installVersion(phone, version)).rejects.toMatchObject({
      code: 'insufficientStorage',
      requiredBytes: expect.closeTo(35e6, -4),
    });

    expect(phone.server.requests).toEqual([]);
  });

  it('is refused when its format is newer than the app', async () => {
    const { phone } = await createOutdatedPhone();

    await expect(
      installVersion(phone, phone.server.publishVersion({ formatVersion: 2 })),
    ).rejects.toMatchObject({ code: 'unsupportedFormat' });

    expect(await readInstalledVersion(phone)).toBe(1);
  });

  it('is refused when an asset path leaves the content directory', async () => {
    const phone = createFreshPhone();
    const asset = describeAsset(newPhotoUrl, 'photo', { path: '../settings.json' });

    await expect(
      installVersion(phone, phone.server.publishVersion({ assets: [asset] })),
    ).rejects.toMatchObject({ code: 'corrupt' });
  });

  it('is refused when its package is not gzip', async () => {
    const phone = createFreshPhone();
    const { url, sha256, sizeBytes } = describeAsset(createAssetUrl('text', 'json.gz'), 'tiles');
    const version = {
      ...phone.server.publishVersion(),
      packageUrl: url,
      packageSha256: sha256,
      sizeBytes,
    };

    await expect(installVersion(phone, version)).rejects.toMatchObject({ code: 'corrupt' });
  });
});

describe('recordings', () => {
  const audioStop = createAudioStop();
  const { signal } = new AbortController();
  const createPhone = () => createInstalledPhone({ content: { audioStops: [audioStop] } });

  it('are installed in the selected language only', async () => {
    const phone = await createPhone();

    expect(listStoredPaths(phone).filter(path => path.endsWith('.m4a'))).toEqual([
      getAssetPath(audioStop.audioUrl.en),
    ]);
  });

  it('of another language are downloaded on their own', async () => {
    const { services, server } = await createPhone();

    await createContentStore(services).downloadAudio('cs', { signal });

    expect(server.requests).toEqual([`GET ${audioStop.audioUrl.cs}`]);
  });

  it('are downloaded again when they are corrupt', async () => {
    const { services, server } = await createPhone();
    services.files.contents.get(getAssetPath(audioStop.audioUrl.en))?.fill(0);

    await createContentStore(services).downloadAudio('en', { signal });

    expect(server.requests).toEqual([`GET ${audioStop.audioUrl.en}`]);
  });
});
