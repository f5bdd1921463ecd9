import pLimit from 'p-limit';

import type { Sql } from '@core/ports/sql';

import { MIGRATIONS } from './schema';

type Work<T> = (sql: Sql) => Promise<T>;

/** One connection behind one queue, so that no query lands inside another's transaction. */
export interface Database {
  read<T>(work: Work<T>): Promise<T>;
  /** Runs `work` in a transaction: all of it is stored, or none. */
  write<T>(work: Work<T>): Promise<T>;
}

/** Opens on first use. After a failure to open, the next use tries again. */
export function createDatabase(open: () => Promise<Sql>): Database {
  const queue = pLimit(1);
  let connection: Sql | undefined;
  let isPrepared = false;

  async function connect(): Promise<Sql> {
    connection ??= await open();
    if (!isPrepared) await prepare(connection);
    isPrepared = true;
    return connection;
  }

  return {
    read: (work) => queue(async () => work(await connect())),
    write: (work) => queue(async () => inTransaction(await connect(), work)),
  };
}

async function prepare(sql: Sql): Promise<void> {
  await sql.exec('PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  const [header] = await sql.all<{ user_version: number }>('PRAGMA user_version', []);
  const version = header?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error('Your data was saved by a newer Waybead. Update the app to open it.');
  }
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await inTransaction(sql, () => sql.exec(`${script}; PRAGMA user_version = ${index + 1}`));
  }
}

async function inTransaction<T>(sql: Sql, work: Work<T>): Promise<T> {
  await sql.exec('BEGIN IMMEDIATE');
  try {
    const result = await work(sql);
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already. That second error must not hide the first.
    await Promise.allSettled([sql.exec('ROLLBACK')]);
    throw error;
  }
}
