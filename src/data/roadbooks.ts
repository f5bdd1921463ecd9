import type { Sketch } from '@core/geo/sketch';
import type { Sql } from '@core/ports/sql';
import type { Roadbook } from '@core/roadbook/roadbook';

type Row = Omit<Roadbook, 'sketch'> & { sketch: string };

function fromRow(row: Row): Roadbook {
  return { ...row, sketch: JSON.parse(row.sketch) as Sketch };
}

/** The most recently used or changed first. */
export async function listRoadbooks(sql: Sql): Promise<Roadbook[]> {
  const rows = await sql.all<Row>(
    'SELECT * FROM roadbooks ORDER BY max(updatedAt, coalesce(lastUsedAt, 0)) DESC, rowid DESC',
    [],
  );
  return rows.map(fromRow);
}

export async function findRoadbook(sql: Sql, id: string): Promise<Roadbook | null> {
  const [row] = await sql.all<Row>('SELECT * FROM roadbooks WHERE id = ?', [id]);
  return row ? fromRow(row) : null;
}

export async function readRoadbook(sql: Sql, id: string): Promise<Roadbook> {
  const roadbook = await findRoadbook(sql, id);
  if (!roadbook) throw new Error('This roadbook has been deleted.');
  return roadbook;
}

/** Adds a roadbook or updates it. An update keeps its source and its other dates. */
export async function writeRoadbook(
  sql: Sql,
  roadbook: Omit<Roadbook, 'createdAt' | 'lastUsedAt'>,
): Promise<void> {
  await sql.run(
    `INSERT INTO roadbooks
       (id, sourceFormat, createdAt, updatedAt, name, description,
        totalDistanceM, waypointCount, sketch, routeVersion)
     VALUES (?1, ?2, ?3, ?3, ?4, ?5, ?6, ?7, ?8, ?9)
     ON CONFLICT (id) DO UPDATE SET
       updatedAt = ?3, name = ?4, description = ?5,
       totalDistanceM = ?6, waypointCount = ?7, sketch = ?8, routeVersion = ?9`,
    [
      roadbook.id,
      roadbook.sourceFormat,
      roadbook.updatedAt,
      roadbook.name,
      roadbook.description,
      roadbook.totalDistanceM,
      roadbook.waypointCount,
      JSON.stringify(roadbook.sketch),
      roadbook.routeVersion,
    ],
  );
}

export async function markRoadbookUsed(sql: Sql, id: string, at: number): Promise<void> {
  await sql.run('UPDATE roadbooks SET lastUsedAt = ? WHERE id = ?', [at, id]);
}

/** Everything that belongs to the roadbook goes with it, by cascade. */
export async function deleteRoadbook(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM roadbooks WHERE id = ?', [id]);
}
