import { unlink } from '@dr.pogodin/react-native-fs';
import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';
import createLimiter from 'p-limit';

import type { DatabaseService, SqlStatement, SqlValue } from '../services/database';
import { createDirectory, DATABASE_DIRECTORY } from './offlineDirectory';

const DATABASE_NAME = 'content.db';

/** Prepares each distinct SQL text once, because an install repeats a few of them many times. */
async function runStatements(database: SQLiteDatabase, statements: SqlStatement[]): Promise<void> {
  const preparedBySql = new Map<string, SQLiteStatement>();
  try {
    for (const { sql, parameters = [] } of statements) {
      const prepared = preparedBySql.get(sql) ?? (await database.prepareAsync(sql));
      preparedBySql.set(sql, prepared);
      await prepared.executeAsync(parameters);
    }
  } finally {
    await Promise.allSettled([...preparedBySql.values()].map(prepared => prepared.finalizeAsync()));
  }
}

export function createDatabaseService(): DatabaseService {
  // expo-sqlite runs a concurrent query inside the open transaction, so every call is queued.
  const runExclusively = createLimiter(1);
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
      runExclusively(async () => (await getConnection()).getAllAsync<Row>(sql, parameters)),
    runTransaction: statements =>
      runExclusively(async () => {
        const database = await getConnection();
        await database.withTransactionAsync(() => runStatements(database, statements));
      }),
    deleteDatabase: () =>
      runExclusively(async () => {
        await connection?.closeAsync();
        connection = undefined;
        // Deleting the directory also deletes the journal. unlink rejects on a missing path.
        await createDirectory(DATABASE_DIRECTORY);
        await unlink(DATABASE_DIRECTORY);
      }),
  };
}
