import { createNodeSqlite } from '@dev/standIns/nodeSqlite';

import { createDatabase } from './database';

const insert = (sql) => sql.run("INSERT INTO settings VALUES (1, '{}')", []);

function open() {
  const sqlite = createNodeSqlite();
  return { sqlite, database: createDatabase(async () => sqlite.sql) };
}

it('keeps nothing of a write that fails halfway', async () => {
  const { sqlite, database } = open();

  const write = database.write((sql) => insert(sql).then(() => insert(sql)));

  await expect(write).rejects.toThrow('UNIQUE');
  expect(sqlite.count('settings')).toBe(0);
});

it('lets no read see a transaction that is still open', async () => {
  const { database } = open();

  const [, read] = await Promise.allSettled([
    database.write((sql) => insert(sql).then(() => Promise.reject(new Error('undone')))),
    database.read((sql) => sql.all('SELECT * FROM settings', [])),
  ]);

  expect(read.value).toEqual([]);
});

it('reports the first error when SQLite has already rolled back', async () => {
  const { database } = open();

  const write = database.write((sql) =>
    sql.exec('ROLLBACK').then(() => Promise.reject(new Error('full'))),
  );

  await expect(write).rejects.toThrow('full');
});

it('opens on a later try after a failed migration', async () => {
  const { sqlite, database } = open();
  sqlite.failOn(/COMMIT/);
  await Promise.allSettled([database.write(insert)]);

  sqlite.failOn(null);
  await database.write(insert);

  expect(sqlite.count('settings')).toBe(1);
});

it('refuses data from a newer version of the app', async () => {
  const { sqlite, database } = open();
  await sqlite.sql.exec('PRAGMA user_version = 99');

  await expect(database.write(insert)).rejects.toThrow('newer Waybead');
});
