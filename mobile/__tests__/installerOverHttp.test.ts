import { createFakeServices } from '@okolo/dev/fakes';
import { PYTHON_PATH } from '@okolo/dev/scripts/python';
import { REPOSITORY_DIRECTORY } from '@okolo/dev/scripts/settings';
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { fetchLatestVersion } from '../src/lib/latestVersion';
import { createContentStore } from '../src/offline/contentStore';
import { readInstallation, readRecords } from '../src/offline/queries';

let fixtureServer;
let apiUrl;

function setFaults(faultsBySuffix) {
  return fetch(`${apiUrl}/faults`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(faultsBySuffix),
  });
}

async function createInstaller() {
  const services = createFakeServices(apiUrl, fetch);
  const store = createContentStore(services);
  const version = await fetchLatestVersion(services);
  const install = () =>
    store.installVersion(version, 'en', { signal: new AbortController().signal });
  return { database: store.database, install };
}

beforeAll(async () => {
  fixtureServer = spawn(PYTHON_PATH, ['-m', 'okolo_dev.fixture_server', '--port', '0'], {
    cwd: `${REPOSITORY_DIRECTORY}/dev`,
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  apiUrl = String(await once(fixtureServer.stdout, 'data')).trim();
});

afterAll(() => fixtureServer.kill());

beforeEach(() => setFaults({}));

it('installs the fixture package', async () => {
  const { database, install } = await createInstaller();

  await install();

  const places = await readRecords(database, 'places');
  expect(places.map(place => place.name.en)).toEqual(['Town Hall', 'Bakery']);
});

it.each([
  ['drop', 'network'],
  ['stall', 'network'],
  ['corrupt', 'corrupt'],
])('fails on the fault "%s" with the code "%s"', async (fault, code) => {
  const { install } = await createInstaller();
  await setFaults({ '.pmtiles': fault });

  await expect(install()).rejects.toMatchObject({ code });
});

it('completes a retry after a dropped connection', async () => {
  const { database, install } = await createInstaller();
  await setFaults({ '.pmtiles': 'drop' });
  await expect(install()).rejects.toThrow();
  await setFaults({});

  await install();

  expect(await readInstallation(database)).toMatchObject({ version: 1 });
});
