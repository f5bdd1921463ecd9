import { reloadAppAsync } from 'expo';

import { sampleRoadbook } from '@dev/samples/sampleRoadbook';
import type { App } from '@state/app';

/** SQLite's spare header field remembers that the sample was added, so a reset stays empty. */
export async function addSampleOnce({ database, library }: App): Promise<void> {
  const [header] = await database.read((sql) =>
    sql.all<{ application_id: number }>('PRAGMA application_id', []),
  );
  if (header?.application_id !== 0) return;
  await library.add(sampleRoadbook, 'created');
  await database.write((sql) => sql.exec('PRAGMA application_id = 1'));
}

export async function resetToFreshInstall({ database }: App): Promise<void> {
  await database.write(async (sql) => {
    const query = "SELECT name FROM sqlite_schema WHERE type = 'table'";
    for (const { name } of await sql.all<{ name: string }>(query, [])) {
      await sql.exec(`DELETE FROM ${name}`);
    }
  });
  await reloadAppAsync();
}
