import { act, screen } from '@testing-library/react-native';

import * as appText from '../../src/components/common/AppText';
import { getPositionNorth } from '../support/factories';
import { createInstalledPhone } from '../support/phone';
import { createNamedPlace } from '../support/places';
import { launchApp, pressTab } from '../support/renderApp';

const textRenders = jest.spyOn(appText, 'AppText');

const finishPendingWork = () => act(() => jest.advanceTimersByTimeAsync(1000));

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

/** Opens Places above Home, then returns the texts that render for a fix `movedM` further north. */
async function getTextsRenderedByFix(movedM: number): Promise<string[]> {
  const phone = await createInstalledPhone({
    content: { places: [createNamedPlace('Castle', 'monument', 500)] },
  });
  phone.services.network.setConnection('offline');
  phone.services.location.setPermission('granted');
  phone.services.location.emitFix(getPositionNorth(0));
  await launchApp(phone);
  await screen.findByText('Castle');
  await pressTab('Places');
  await screen.findByRole('button', { name: /Monument/ });
  await finishPendingWork();
  textRenders.mockClear();

  await act(async () => phone.services.location.emitFix(getPositionNorth(movedM)));
  await finishPendingWork();

  return textRenders.mock.calls.map(([{ children }]) => [children].flat().join(''));
}

it('re-renders only distances, and the headings that name the order, after a move', async () => {
  const texts = await getTextsRenderedByFix(100);

  expect(new Set(texts)).toEqual(
    new Set(['400 m', '1 place · nearest first', 'Near you', 'See all']),
  );
});

it('re-renders nothing for GPS noise', async () => {
  expect(await getTextsRenderedByFix(3)).toEqual([]);
});
