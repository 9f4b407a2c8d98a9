import type { DatabaseService, SqlValue } from '../services/database';
import { migrateDatabase } from './migrations';

/** SQLite's messages for a corrupt file, corrupt JSON, and a schema that has lost a table. */
const CORRUPTION_MESSAGE = /malformed|not a database|no such table/i;

function isCorruptionError(error: unknown): boolean {
  return CORRUPTION_MESSAGE.test(String(error));
}

/**
 * Wraps `database` so that it is migrated before its first use, and replaced by an empty one when
 * it turns out to be corrupt. Nothing is lost that the server cannot send again.
 */
export function createContentDatabase(
  database: DatabaseService,
  onCorruption: (error: unknown) => void,
): DatabaseService {
  let preparation: Promise<void> | null = null;

  function prepareDatabase(prepare: () => Promise<void>): Promise<void> {
    preparation = prepare().catch((error: unknown) => {
      preparation = null;
      throw error;
    });
    return preparation;
  }

  function recreateDatabase(): Promise<void> {
    return prepareDatabase(() => database.deleteDatabase().then(() => migrateDatabase(database)));
  }

  async function runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const usedPreparation = preparation ?? prepareDatabase(() => migrateDatabase(database));
    try {
      await usedPreparation;
      return await operation();
    } catch (error) {
      if (!isCorruptionError(error)) {
        throw error;
      }
      // Concurrent queries fail together, and only the first of them recreates the database.
      if (preparation === null || preparation === usedPreparation) {
        await recreateDatabase();
        onCorruption(error);
      }
      await preparation;
      return operation();
    }
  }

  return {
    queryRows: <Row>(sql: string, parameters?: SqlValue[]) =>
      runOperation(() => database.queryRows<Row>(sql, parameters)),
    runTransaction: statements => runOperation(() => database.runTransaction(statements)),
    deleteDatabase: recreateDatabase,
  };
}
