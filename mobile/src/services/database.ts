export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

/** The SQLite database that holds the installed content. It opens on first use. */
export interface DatabaseService {
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Commits all statements or none. Calls run in order, and no query sees a partial result. */
  runTransaction(statements: SqlStatement[]): Promise<void>;
  /** Deletes the database file, even a corrupt one. The next call opens an empty database. */
  deleteDatabase(): Promise<void>;
}
