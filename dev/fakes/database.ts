import type { DatabaseService, SqlValue } from '@okolo/mobile/src/services/database';
import type { Database, SqlJsStatic } from 'sql.js';

export interface FakeDatabase extends DatabaseService {
  exportFile(): Promise<Uint8Array>;
  /** Opens `bytes` as the database file. Bytes that are no SQLite file simulate corruption. */
  replaceFile(bytes?: Uint8Array): void;
}

/** Real SQLite in memory. */
export function createFakeDatabase(
  sqlJs: Promise<SqlJsStatic>,
  initialFile?: Uint8Array,
): FakeDatabase {
  const openDatabase = async (bytes?: Uint8Array): Promise<Database> =>
    new (await sqlJs).Database(bytes);
  let connection = openDatabase(initialFile);

  return {
    async queryRows<Row>(sql: string, parameters: SqlValue[] = []) {
      const statement = (await connection).prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      statement.free();
      return rows;
    },
    async runTransaction(statements) {
      const database = await connection;
      database.run('BEGIN');
      try {
        // With a parameter array, sql.js runs one statement only, as the phone does.
        statements.forEach(({ sql, parameters = [] }) => database.run(sql, parameters));
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
    },
    async deleteDatabase() {
      connection = openDatabase();
    },
    exportFile: async () => (await connection).export(),
    replaceFile(bytes) {
      connection = openDatabase(bytes);
    },
  };
}
