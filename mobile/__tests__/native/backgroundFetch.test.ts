import BackgroundFetch from 'react-native-background-fetch';

import { registerBackgroundTask } from '../../src/native/backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

const runHeadless = event =>
  jest.mocked(BackgroundFetch.registerHeadlessTask).mock.lastCall[0](event);

it('finishes a task that fails', async () => {
  await registerBackgroundTask(() => Promise.reject(new Error('offline')));

  await expect(runHeadless({ taskId: 'a', timeout: false })).rejects.toThrow('offline');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('a');
});

it('does not run the task for a timeout event', async () => {
  const task = jest.fn();
  await registerBackgroundTask(task);

  await runHeadless({ taskId: 'b', timeout: true });

  expect(task).not.toHaveBeenCalled();
});

it('resolves when background refresh is switched off', async () => {
  jest.mocked(BackgroundFetch.configure).mockRejectedValueOnce(1);

  await expect(registerBackgroundTask(jest.fn())).resolves.toBeUndefined();
});
