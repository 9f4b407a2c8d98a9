import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { getAssetPath } from '../../src/offline/assets';
import { createContentStore } from '../../src/offline/contentStore';
import { resumeApp } from '../support/appState';
import { createPhotoUrl } from '../support/assets';
import { resetClock, setClock } from '../support/clock';
import { createEvent, createLocalized, createNewsItem, createPlace } from '../support/factories';
import { createFeed } from '../support/packages';
import { createInstalledPhone, type PhoneOptions } from '../support/phone';
import {
  launchApp,
  navigateTo,
  pressButton,
  pressByRole,
  renderApp,
  restartApp,
} from '../support/renderApp';
import { serveFeed } from '../support/residentRoutes';
import { goOffline, waitForRoute } from '../support/residentSteps';

const newsItem = createNewsItem({ lead: createLocalized({ en: 'After two years of work.' }) });

async function openTab(tab: 'news' | 'events', content?: PhoneOptions['content']) {
  const phone = await renderApp({ content });
  await navigateTo('NewsAndEvents', { tab });
  return phone;
}

function createTimedEvent(title: string, startAt: string, endAt: string) {
  return createEvent({ title: createLocalized({ en: title }), startAt, endAt });
}

beforeEach(() => setClock('2027-06-16T10:00:00Z'));
afterEach(resetClock);

describe('news', () => {
  it('shows the title, the date and the lead', async () => {
    await openTab('news', { news: [newsItem] });

    const card = await screen.findByRole('button', { name: 'New bridge opens' });
    expect(card).toHaveTextContent(/1 January 2027.*After two years of work/);
  });

  it('lists the newest item first', async () => {
    const newerItem = createNewsItem({ publishedAt: '2027-02-01T12:00:00Z' });

    await openTab('news', { news: [newsItem, newerItem] });

    expect((await screen.findAllByText(/2027/))[0]).toHaveTextContent('1 February 2027');
  });

  it('explains an empty list', async () => {
    await openTab('news');

    expect(await screen.findByText('No news yet')).toBeVisible();
  });
});

describe('events', () => {
  const today = createTimedEvent('Concert', '2027-06-16T17:00:00Z', '2027-06-16T18:30:00Z');
  const saturday = createTimedEvent('Fair', '2027-06-19T06:00:00Z', '2027-06-19T11:00:00Z');
  const nextMonth = createTimedEvent('Regatta', '2027-07-10T08:00:00Z', '2027-07-11T16:00:00Z');
  const ended = createTimedEvent('Parade', '2027-06-16T07:00:00Z', '2027-06-16T09:00:00Z');

  it.each([
    ['Today', ['Concert']],
    ['This week', ['Concert', 'Fair']],
    ['All', ['Concert', 'Fair', 'Regatta']],
  ])('filters by %s', async (filter, expectedTitles) => {
    await openTab('events', { events: [nextMonth, saturday, today, ended] });

    await pressByRole('radio', filter);

    const titles = await screen.findAllByText(/^(Concert|Fair|Regatta|Parade)$/);
    expect(titles.map(title => title.props.children)).toEqual(expectedTitles);
  });

  it.each([
    ['2027-10-30T17:00:00Z', '2027-10-30T18:30:00Z', '19:00–20:30'],
    ['2027-11-01T17:00:00Z', '2027-11-01T18:30:00Z', '18:00–19:30'],
    ['2027-10-30T22:00:00Z', '2027-10-31T22:59:00Z', 'All day'],
    ['2027-07-10T08:00:00Z', '2027-07-11T16:00:00Z', '10 Jul – 11 Jul'],
    ['2027-06-16T08:00:00Z', '2027-06-16T21:00:00Z', 'Until 23:00'],
    ['2027-05-01T08:00:00Z', '2027-07-30T16:00:00Z', 'Until 30 Jul'],
  ])('shows %s to %s in town time as %s', async (startAt, endAt, expectedPeriod) => {
    await openTab('events', { events: [createEvent({ startAt, endAt })] });

    expect(await screen.findByText(`${expectedPeriod} · Music`)).toBeVisible();
  });

  it("shows an event's day and venue", async () => {
    await openTab('events', { events: [saturday] });

    const card = await screen.findByRole('button', { name: 'Fair' });
    expect(card).toHaveTextContent(/19 Jun.*Market Square/);
  });

  it('offers all events when today has none', async () => {
    await openTab('events', { events: [saturday] });
    await pressByRole('radio', 'Today');

    await pressButton('Show all events');

    expect(await screen.findByText('Fair')).toBeVisible();
  });

  it('links an event to its place', async () => {
    const place = createPlace();
    const event = { ...today, placeId: place.id };
    await renderApp({ content: { places: [place], events: [event] } });
    await navigateTo('EventDetail', { eventId: event.id });

    await pressButton('Town Hall');

    await waitForRoute('PlaceDetail');
  });
});

describe('feed', () => {
  it('shows an item published after the package', async () => {
    const { server } = await renderApp();
    serveFeed(server, { news: [newsItem] });

    await pressButton('News & events');

    expect(await screen.findByText('New bridge opens')).toBeVisible();
  });

  it('refreshes on a pull', async () => {
    const { server } = await openTab('news');
    await screen.findByRole('button', { name: 'Retry' });
    serveFeed(server, { news: [newsItem] });

    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(await screen.findByText('New bridge opens')).toBeVisible();
  });

  it('keeps a feed item readable offline after a restart', async () => {
    const phone = await createInstalledPhone();
    serveFeed(phone.server, { news: [newsItem] });
    await launchApp(phone);
    await navigateTo('NewsAndEvents');
    await screen.findByText('New bridge opens');

    await goOffline(phone);
    await restartApp(phone);
    await navigateTo('NewsAndEvents');

    expect(await screen.findByText('New bridge opens')).toBeVisible();
    expect(screen.getByText(/You are offline/)).toBeVisible();
  });

  it("downloads a feed item's photo on Wi-Fi", async () => {
    const phone = await createInstalledPhone();
    const imageUrl = createPhotoUrl('bridge');
    serveFeed(phone.server, { news: [createNewsItem({ imageUrl })] });

    await launchApp(phone);

    await waitFor(() =>
      expect(phone.services.files.contents.has(getAssetPath(imageUrl))).toBe(true),
    );
  });

  it('revalidates with the ETag', async () => {
    const phone = await createInstalledPhone();
    const statuses = serveFeed(phone.server, { news: [newsItem] });
    await launchApp(phone);
    await navigateTo('NewsAndEvents');
    await screen.findByText('New bridge opens');

    await restartApp(phone);

    await waitFor(() => expect(statuses.at(-1)).toBe(304));
  });

  it('shows a feed that the background check stored while the app was suspended', async () => {
    const { services, server } = await openTab('news');
    await screen.findByRole('button', { name: 'Retry' });
    await createContentStore(services).storeFeed(createFeed({ news: [newsItem] }), '"stored"');
    server.setRoute('GET /feed', () => new Response(null, { status: 304 }));

    await resumeApp();

    expect(await screen.findByText('New bridge opens')).toBeVisible();
  });

  it.each([
    ['a server error', () => new Response('', { status: 500 })],
    ["a captive portal's page", () => new Response('<html>Sign in</html>')],
    ['other JSON', () => Response.json({ generatedAt: '2099-01-01T00:00:00Z' })],
  ])('keeps the stored items after %s', async (_, createResponse) => {
    const phone = await createInstalledPhone({ content: { news: [newsItem] } });
    phone.server.setRoute('GET /feed', createResponse);

    await launchApp(phone);
    await navigateTo('NewsAndEvents');

    expect(await screen.findByText(/Couldn’t check for new items/)).toBeVisible();
    expect(screen.getByText('New bridge opens')).toBeVisible();
  });
});
