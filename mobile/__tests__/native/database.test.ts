import { unlink } from '@dr.pogodin/react-native-fs';
import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabaseService } from '../../src/native/database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(),
  unlink: jest.fn(),
}));

function mockConnection() {
  const calls = [];
  const runAsync = jest.fn();
  jest.mocked(openDatabaseAsync).mockResolvedValue({
    runAsync,
    getAllAsync: async () => [calls.push('query')],
    async withTransactionAsync(task) {
      await task();
      calls.push('commit');
    },
  });
  return { calls, runAsync };
}

beforeEach(() => jest.resetAllMocks());

it('delays a query until the running transaction has committed', async () => {
  const { calls } = mockConnection();
  const database = createDatabaseService();

  await Promise.all([database.runTransaction([{ sql: 'DELETE' }]), database.queryRows('SELECT')]);

  expect(calls).toEqual(['commit', 'query']);
});

it('answers queries after a failed transaction', async () => {
  const { runAsync } = mockConnection();
  runAsync.mockRejectedValue(new Error('disk full'));
  const database = createDatabaseService();
  await expect(database.runTransaction([{ sql: 'INSERT' }])).rejects.toThrow('disk full');

  expect(await database.queryRows('SELECT')).toHaveLength(1);
});

it('opens the database again after a failed attempt', async () => {
  mockConnection();
  jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error('locked'));
  const database = createDatabaseService();
  await expect(database.queryRows('SELECT')).rejects.toThrow('locked');

  expect(await database.queryRows('SELECT')).toHaveLength(1);
});

it('deletes a database that cannot be opened', async () => {
  jest.mocked(openDatabaseAsync).mockRejectedValue(new Error('file is not a database'));

  await createDatabaseService().deleteDatabase();

  expect(unlink).toHaveBeenCalledWith('/documents/offline/database');
});
