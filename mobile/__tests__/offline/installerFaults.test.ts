import fc from 'fast-check';

import { PARTIAL_DIRECTORY } from '../../src/offline/assetDownloader';
import { isAssetNeeded } from '../../src/offline/assets';
import { createContentStore } from '../../src/offline/contentStore';
import type { ContentPackage } from '../../src/offline/types';
import { createPhotoUrl, hashBytes } from '../support/assets';
import { createAudioStop, createPlace } from '../support/factories';
import {
  installVersion,
  listStoredPaths,
  readInstalledVersion,
  readTable,
} from '../support/installation';
import { createPackage } from '../support/packages';
import { createInstalledPhone, type Phone } from '../support/phone';

/** `error` fails one call. `kill` fails it and every later one, so that no cleanup runs. */
const FAULT_KINDS = ['error', 'kill', 'cancel'] as const;

interface Fault {
  kind: (typeof FAULT_KINDS)[number];
  stepIndex: number;
}

/** Installs `update` with a fault at one file, network or database call. Returns whether it occurred. */
async function installWithFault(phone: Phone, update: ContentPackage, { kind, stepIndex }: Fault) {
  const controller = new AbortController();
  let stepCount = 0;

  function injectFault<Service extends object>(service: Service): Service {
    return new Proxy(service, {
      get:
        (target, name) =>
        async (...parameters: unknown[]) => {
          const currentIndex = stepCount++;
          if (kind === 'cancel' && currentIndex === stepIndex) {
            controller.abort();
          } else if (currentIndex === stepIndex || (kind === 'kill' && currentIndex > stepIndex)) {
            throw new Error(`Injected fault in ${String(name)}`);
          }
          return Reflect.apply(Reflect.get(target, name) as () => unknown, target, parameters);
        },
    });
  }

  const { files, database } = phone.services;
  const services = {
    ...phone.services,
    files: injectFault(files),
    database: injectFault(database),
  };
  const version = phone.server.publishVersion(update);
  await installVersion({ ...phone, services }, version, { signal: controller.signal }).catch(
    () => {},
  );
  return stepCount > stepIndex;
}

async function expectCompleteVersion(phone: Phone, expected: ContentPackage) {
  expect(await readInstalledVersion(phone)).toBe(expected.version);
  expect(await readTable(phone, 'places')).toEqual(expected.places);
  expect(await readTable(phone, 'audioStops')).toEqual(expected.audioStops);
  for (const { path, sha256 } of expected.assets.filter(asset => isAssetNeeded(asset, 'en'))) {
    expect(hashBytes(await phone.services.files.readFile(path))).toBe(sha256);
  }
}

/** Returns whether the fault occurred, which it does not once `stepIndex` is past the last step. */
async function expectRecovery(installed: ContentPackage, update: ContentPackage, fault: Fault) {
  const phone = await createInstalledPhone({ content: installed });
  await phone.services.storage.setItem('planner', 'saved items');

  const hasFaultOccurred = await installWithFault(phone, update, fault);
  await createContentStore(phone.services).cleanUpFiles();

  const isUpdated = (await readInstalledVersion(phone)) === update.version;
  await expectCompleteVersion(phone, isUpdated ? update : installed);
  expect(listStoredPaths(phone).filter(path => path.startsWith(PARTIAL_DIRECTORY))).toEqual([]);
  await installVersion(phone, phone.server.publishVersion(update));
  await expectCompleteVersion(phone, update);
  expect(await phone.services.storage.getItem('planner')).toBe('saved items');
  return hasFaultOccurred;
}

/** Photos come from a small pool, so that two versions share some of them. */
function createPackageArbitrary(version: number) {
  const photoUrls = fc.subarray(['a', 'b', 'c', 'd', 'e', 'f'].map(createPhotoUrl));
  const places = fc.array(
    photoUrls.map(urls => createPlace({ photoUrls: urls })),
    { minLength: 1, maxLength: 2 },
  );
  return places.map(value =>
    createPackage({ version, places: value, audioStops: [createAudioStop()] }),
  );
}

it.each(FAULT_KINDS)(
  'keeps one complete version and finishes on retry after "%s" at every step',
  async kind => {
    await fc.assert(
      fc.asyncProperty(
        createPackageArbitrary(1),
        createPackageArbitrary(2),
        async (installed, update) => {
          let stepIndex = 0;
          while (await expectRecovery(installed, update, { kind, stepIndex })) {
            stepIndex += 1;
          }
          expect(stepIndex).toBeGreaterThan(10);
        },
      ),
      { seed: 2027, numRuns: 4 },
    );
  },
);
