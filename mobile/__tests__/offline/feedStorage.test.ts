import { getAssetPath } from '../../src/offline/assets';
import { createContentStore } from '../../src/offline/contentStore';
import { readFeedEtag } from '../../src/offline/queries';
import { createPhotoUrl } from '../support/assets';
import { createNewsItem } from '../support/factories';
import { installVersion, listStoredPaths, readTable } from '../support/installation';
import { createFeed } from '../support/packages';
import { createFreshPhone, createInstalledPhone } from '../support/phone';

const photoUrl = createPhotoUrl('bridge');
const feedNews = [createNewsItem({ imageUrl: photoUrl })];
const packageNews = [createNewsItem()];

/** The package is from 10:00 and the feed from 12:00. */
async function createPhoneWithFeed() {
  const phone = await createInstalledPhone({
    content: { generatedAt: '2027-01-01T10:00:00Z', news: packageNews },
  });
  const store = createContentStore(phone.services);
  await store.storeFeed(createFeed({ generatedAt: '2027-01-01T12:00:00Z', news: feedNews }), '"a"');
  await store.downloadFeedPhotos();
  const installPackageFrom = (generatedAt: string) =>
    installVersion(phone, phone.server.publishVersion({ generatedAt, news: packageNews }));
  return { phone, store, installPackageFrom };
}

it('replaces the news of an older package with the feed', async () => {
  const { phone } = await createPhoneWithFeed();

  expect(await readTable(phone, 'news')).toEqual(feedNews);
});

it('keeps the feed and its photos when an older package is installed', async () => {
  const { phone, installPackageFrom } = await createPhoneWithFeed();

  await installPackageFrom('2027-01-01T11:00:00Z');

  expect(await readTable(phone, 'news')).toEqual(feedNews);
  expect(listStoredPaths(phone)).toContain(getAssetPath(photoUrl));
});

it('replaces the feed with a newer package', async () => {
  const { phone, installPackageFrom } = await createPhoneWithFeed();

  await installPackageFrom('2027-01-01T13:00:00Z');

  expect(await readTable(phone, 'news')).toEqual(packageNews);
});

it('forgets the ETag of a feed that a package replaced', async () => {
  const { store, installPackageFrom } = await createPhoneWithFeed();

  await installPackageFrom('2027-01-01T13:00:00Z');

  expect(await readFeedEtag(store.database)).toBeNull();
});

it('stores no feed while no guide is installed', async () => {
  const phone = createFreshPhone();

  await createContentStore(phone.services).storeFeed(createFeed({ news: feedNews }), null);

  expect(await readTable(phone, 'news')).toEqual([]);
});
