import { waitFor } from '@testing-library/react-native';

import { createPollingPushGateway, deliverPendingNotices } from '../src/lib/pollingPushGateway';
import { resumeApp, setAppState } from './support/appState';
import { createFreshPhone } from './support/phone';
import { countRequests, serveNotices } from './support/residentRoutes';

function createGatewayFixture() {
  const { services, server } = createFreshPhone();
  const gateway = createPollingPushGateway(services);

  async function pollSequences(): Promise<number[]> {
    const sequences: number[] = [];
    await deliverPendingNotices(services, notice => void sequences.push(notice.sequence));
    return sequences;
  }

  return { services, server, gateway, pollSequences, ...serveNotices(server) };
}

describe('registration', () => {
  it('keeps one token across launches', async () => {
    const { services, gateway, tokens } = createGatewayFixture();
    const token = await gateway.register();

    await createPollingPushGateway(services).register();

    expect([...tokens]).toEqual([token]);
  });

  it('deletes the token on unregister', async () => {
    const { gateway, tokens } = createGatewayFixture();
    await gateway.register();

    await gateway.unregister();

    expect(tokens.size).toBe(0);
  });

  it('deletes the token of an offline opt-out on the next unregister', async () => {
    const { services, gateway, tokens } = createGatewayFixture();
    await gateway.register();
    services.network.setConnection('offline');
    await expect(gateway.unregister()).rejects.toThrow();
    services.network.setConnection('wifi');

    await gateway.unregister();

    expect(tokens.size).toBe(0);
  });
});

describe('delivery', () => {
  it('delivers new notices oldest first', async () => {
    const { gateway, sendNotice, pollSequences } = createGatewayFixture();
    await gateway.register();
    sendNotice();
    sendNotice();

    expect(await pollSequences()).toEqual([1, 2]);
  });

  it('delivers a notice once to two concurrent polls', async () => {
    const { gateway, sendNotice, pollSequences } = createGatewayFixture();
    await gateway.register();
    sendNotice();

    expect(await Promise.all([pollSequences(), pollSequences()])).toEqual([[1], []]);
  });

  it('skips notices sent before the first install', async () => {
    const { gateway, sendNotice, pollSequences } = createGatewayFixture();
    sendNotice();

    await gateway.register();

    expect(await pollSequences()).toEqual([]);
  });

  it.each(['wifi', 'offline'] as const)(
    'skips notices sent after an opt-out on %s',
    async connection => {
      const { services, gateway, sendNotice, pollSequences } = createGatewayFixture();
      await gateway.register();
      services.network.setConnection(connection);
      await Promise.allSettled([gateway.unregister()]);
      services.network.setConnection('wifi');
      sendNotice();

      await gateway.register();

      expect(await pollSequences()).toEqual([]);
    },
  );

  it('repeats a notice whose delivery failed', async () => {
    const { services, gateway, sendNotice, pollSequences } = createGatewayFixture();
    await gateway.register();
    sendNotice();

    const delivery = deliverPendingNotices(services, () => Promise.reject(new Error('Failed')));

    await expect(delivery).rejects.toThrow();
    expect(await pollSequences()).toEqual([1]);
  });

  it('continues after the server is restored to a lower sequence', async () => {
    const { gateway, notices, sendNotice, pollSequences } = createGatewayFixture();
    sendNotice();
    await gateway.register();
    notices.length = 0;
    await pollSequences();

    sendNotice();

    expect(await pollSequences()).toEqual([1]);
  });
});

describe('polling', () => {
  let unsubscribe = () => {};

  /** Subscribes a handler, and waits until the poll at launch has finished. */
  async function startGateway() {
    const fixture = createGatewayFixture();
    const handler = jest.fn();
    await fixture.gateway.register();
    unsubscribe = fixture.gateway.onNotice(handler);
    await fixture.pollSequences();
    fixture.server.requests.length = 0;
    return { ...fixture, handler };
  }

  beforeEach(() =>
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }),
  );

  afterEach(async () => {
    unsubscribe();
    await setAppState('active');
    jest.useRealTimers();
  });

  it('polls when the first handler subscribes', async () => {
    const { gateway, sendNotice } = createGatewayFixture();
    const handler = jest.fn();
    await gateway.register();
    const notice = sendNotice();

    unsubscribe = gateway.onNotice(handler);

    await waitFor(() => expect(handler).toHaveBeenCalledWith(notice));
  });

  it('polls each minute', async () => {
    const { sendNotice, handler } = await startGateway();
    const notice = sendNotice();

    jest.advanceTimersByTime(60_000);

    await waitFor(() => expect(handler).toHaveBeenCalledWith(notice));
  });

  it('polls on resume', async () => {
    const { sendNotice, handler } = await startGateway();
    const notice = sendNotice();

    await resumeApp();

    await waitFor(() => expect(handler).toHaveBeenCalledWith(notice));
  });

  it('does not poll in the background', async () => {
    const { server } = await startGateway();
    await setAppState('background');

    await jest.advanceTimersByTimeAsync(120_000);

    expect(countRequests(server, 'GET /notices')).toBe(0);
  });

  it('stops when the last handler unsubscribes', async () => {
    const { server } = await startGateway();

    unsubscribe();
    await jest.advanceTimersByTimeAsync(120_000);

    expect(countRequests(server, 'GET /notices')).toBe(0);
  });
});
