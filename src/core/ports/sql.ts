export type SqlValue = string | number | null;

/** One open SQLite connection. */
export interface Sql {
  /** Runs several statements, which take no parameters. */
  exec(script: string): Promise<void>;
  run(statement: string, params: SqlValue[]): Promise<unknown>;
  all<Row>(query: string, params: SqlValue[]): Promise<Row[]>;
}
