import type { DatabaseService } from '@okolo/mobile/src/services/database';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm.wasm?url';

import { createFakeDatabase } from '../fakes/database';

const DATABASE_KEY = '/content.db';

/** SQLite in memory, saved to Cache Storage after each transaction. */
export async function openBrowserDatabase(): Promise<DatabaseService> {
  const cache = await caches.open('device-database');
  const savedFile = await (await cache.match(DATABASE_KEY))?.arrayBuffer();
  const database = createFakeDatabase(
    initSqlJs({ locateFile: () => wasmUrl }),
    savedFile && new Uint8Array(savedFile),
  );
  return {
    queryRows: database.queryRows,
    async runTransaction(statements) {
      await database.runTransaction(statements);
      await cache.put(DATABASE_KEY, new Response(new Uint8Array(await database.exportFile())));
    },
    async deleteDatabase() {
      await database.deleteDatabase();
      await cache.delete(DATABASE_KEY);
    },
  };
}
