import { unlink } from '@dr.pogodin/react-native-fs';
import { Mutex } from 'async-mutex';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { DatabaseService, SqlValue } from '../services/database';
import { createDirectory, DATABASE_DIRECTORY } from './offlineDirectory';

const DATABASE_NAME = 'content.db';

export function createDatabaseService(): DatabaseService {
  // expo-sqlite runs a concurrent query inside the open transaction, so every call is queued.
  const mutex = new Mutex();
  let connection: SQLiteDatabase | undefined;

  async function getConnection(): Promise<SQLiteDatabase> {
    if (!connection) {
      await createDirectory(DATABASE_DIRECTORY);
      connection = await openDatabaseAsync(DATABASE_NAME, {}, DATABASE_DIRECTORY);
    }
    return connection;
  }

  return {
    queryRows: <Row>(sql: string, parameters: SqlValue[] = []) =>
      mutex.runExclusive(async () => (await getConnection()).getAllAsync<Row>(sql, parameters)),
    runTransaction: statements =>
      mutex.runExclusive(async () => {
        const database = await getConnection();
        await database.withTransactionAsync(async () => {
          for (const { sql, parameters = [] } of statements) {
            await database.runAsync(sql, parameters);
          }
        });
      }),
    deleteDatabase: () =>
      mutex.runExclusive(async () => {
        await connection?.closeAsync();
        connection = undefined;
        // Deleting the directory also deletes the journal. unlink rejects on a missing path.
        await createDirectory(DATABASE_DIRECTORY);
        await unlink(DATABASE_DIRECTORY);
      }),
  };
}
