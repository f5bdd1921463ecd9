import { Database } from 'node-sqlite3-wasm';

import type { Sql, SqlValue } from '@core/ports/sql';

/** Real SQLite in memory, which lists its statements and can be made to fail. */
export function createNodeSqlite() {
  const database = new Database(':memory:');
  // As on a phone, where they are off until the app turns them on.
  database.exec('PRAGMA foreign_keys = OFF');
  let failing: RegExp | null = null;
  let listener: ((statement: string) => void) | null = null;

  function admit(statement: string): string {
    listener?.(statement);
    if (failing?.test(statement)) throw new Error('database or disk is full');
    return statement;
  }

  const sql: Sql = {
    exec: async (script) => database.exec(admit(script)),
    run: async (statement, params) => database.run(admit(statement), params),
    all: async <Row>(query: string, params: SqlValue[]) =>
      database.all(admit(query), params) as Row[],
  };

  return {
    sql,
    count: (table: string) => Number(database.get(`SELECT count(*) AS n FROM ${table}`)?.n),

    /** Statements that match fail as on a full disk, until this is called with null. */
    failOn(pattern: RegExp | null): void {
      failing = pattern;
    },

    async statementsDuring(work: () => Promise<unknown>): Promise<string[]> {
      const statements: string[] = [];
      listener = (statement) => statements.push(statement);
      await work();
      listener = null;
      return statements;
    },
  };
}
