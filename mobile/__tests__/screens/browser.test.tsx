import { act, screen } from '@testing-library/react-native';

import { navigateTo, pressButton, renderApp } from '../support/renderApp';
import { goOffline, goOnline } from '../support/residentSteps';

async function openBrowser(url = 'https://museum.example/tickets') {
  const phone = await renderApp();
  await navigateTo('Browser', { url });
  return { phone, webView: phone.services.webView };
}

it('shows a loading state until the page has loaded', async () => {
  const { webView } = await openBrowser();
  expect(screen.getByText('Loading the page')).toBeVisible();

  await act(async () => webView.getProps().onLoadEnd());

  expect(screen.queryByText('Loading the page')).toBeNull();
});

it('shows the host of the page that a link leads to', async () => {
  const { webView } = await openBrowser();

  await act(async () => webView.getProps().onNavigate('https://shop.example/cart'));

  expect(screen.getByText('shop.example')).toBeVisible();
});

it('marks an http page as not secure', async () => {
  await openBrowser('http://museum.example');

  expect(screen.getByText('Not secure')).toBeVisible();
});

it.each([
  ['HTTP://shop.example', true],
  ['tel:+48751234567', false],
  ['file:///data/notes.txt', false],
  ['intent://scan/#Intent;end', false],
])('follows %s: %s', async (url, expected) => {
  const { webView } = await openBrowser();

  await act(async () => expect(webView.getProps().shouldLoadUrl(url)).toBe(expected));
});

it('does not open with another scheme', async () => {
  const { webView } = await openBrowser('file:///data/notes.txt');

  expect(screen.getByText('Only http and https links open here.')).toBeVisible();
  expect(webView.isMounted()).toBe(false);
});

it('loads the current page again on Retry after an error', async () => {
  const { webView } = await openBrowser();
  const { onNavigate, onError, onLoadEnd } = webView.getProps();
  await act(async () => {
    onNavigate('https://shop.example/cart');
    onError();
    onLoadEnd();
  });

  await pressButton('Retry');

  expect(webView.getProps().url).toBe('https://shop.example/cart');
});

it('shows the offline state until the phone reconnects', async () => {
  const { phone, webView } = await openBrowser();
  await goOffline(phone);
  expect(screen.getByText('This page needs an internet connection.')).toBeVisible();

  await goOnline(phone);

  expect(webView.isMounted()).toBe(true);
});

it('keeps a loaded page when the connection drops', async () => {
  const { phone, webView } = await openBrowser();
  await act(async () => webView.getProps().onLoadEnd());

  await goOffline(phone);

  expect(webView.isMounted()).toBe(true);
});

it('hands the page to the system browser', async () => {
  const { phone } = await openBrowser();

  await pressButton('Open in your browser');

  expect(phone.services.device.openedUrls).toEqual(['https://museum.example/tickets']);
});
