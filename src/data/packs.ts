import type { Sql } from '@core/ports/sql';
import type { Bbox } from '@core/tiles/bbox';
import type { Pack } from '@core/tiles/pack';

type Row = Omit<Pack, 'bbox'> & { bbox: string };

export async function listPacks(sql: Sql): Promise<Pack[]> {
  const rows = await sql.all<Row>('SELECT * FROM packs', []);
  return rows.map((row) => ({ ...row, bbox: JSON.parse(row.bbox) as Bbox }));
}

/** Does nothing once the roadbook is gone, so a download that is still ending cannot fail on it. */
export async function writePack(sql: Sql, pack: Pack): Promise<void> {
  const { id, roadbookId, shape, bbox, minZoom, maxZoom, routeVersion } = pack;
  const { state, bytes, progress, failure, retryAt } = pack;
  const plan = [id, shape, JSON.stringify(bbox), minZoom, maxZoom, routeVersion];
  await sql.run(
    `REPLACE INTO packs (id, shape, bbox, minZoom, maxZoom, routeVersion,
                         state, bytes, progress, failure, retryAt, roadbookId)
     SELECT ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, id FROM roadbooks WHERE id = ?`,
    [...plan, state, bytes, progress, failure, retryAt, roadbookId],
  );
}

export async function deletePack(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM packs WHERE id = ?', [id]);
}
