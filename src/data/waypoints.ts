import { runningTotalsM } from '@core/geo/sphere';
import type { Sql } from '@core/ports/sql';
import type { Target } from '@core/ride/surroundings';
import type { Place, Waypoint } from '@core/roadbook/roadbook';

const SELECT_WAYPOINTS =
  'SELECT seq, lat, lon, alongM, elevationM, name, description, comments FROM waypoints';

export function listWaypoints(sql: Sql, roadbookId: string): Promise<Waypoint[]> {
  return sql.all(`${SELECT_WAYPOINTS} WHERE roadbookId = ? ORDER BY seq`, [roadbookId]);
}

export async function readWaypoint(sql: Sql, roadbookId: string, seq: number): Promise<Waypoint> {
  const query = `${SELECT_WAYPOINTS} WHERE roadbookId = ? AND seq = ?`;
  const [waypoint] = await sql.all<Waypoint>(query, [roadbookId, seq]);
  if (!waypoint) throw new Error(`The roadbook has no waypoint ${seq + 1}.`);
  return waypoint;
}

/** The waypoint at `seq`, then the next `count` or those within `lengthM`, whichever is more. */
export function listTargetsFrom(
  sql: Sql,
  roadbookId: string,
  seq: number,
  { count, lengthM }: { count: number; lengthM: number },
): Promise<Target[]> {
  return sql.all(
    `WITH start AS (SELECT alongM FROM waypoints WHERE roadbookId = ?1 AND seq = ?2),
     farthest AS (
       SELECT seq FROM waypoints
       WHERE roadbookId = ?1 AND alongM <= (SELECT alongM FROM start) + ?4
       ORDER BY alongM DESC, seq DESC LIMIT 1
     )
     SELECT seq, lat, lon, alongM FROM waypoints
     WHERE roadbookId = ?1 AND seq BETWEEN ?2 AND max(?2 + ?3, (SELECT seq FROM farthest))
     ORDER BY seq`,
    [roadbookId, seq, count, lengthM],
  );
}

export async function replaceWaypoints(sql: Sql, roadbookId: string, places: Place[]) {
  const totalsM = runningTotalsM(places);
  const rows = places.map((place, seq) => ({ ...place, alongM: totalsM[seq] }));
  await sql.run('DELETE FROM waypoints WHERE roadbookId = ?', [roadbookId]);
  await sql.run(
    `INSERT INTO waypoints (roadbookId, seq, lat, lon, alongM, elevationM, name, description, comments)
     SELECT ?, key, value ->> 'lat', value ->> 'lon', value ->> 'alongM', value ->> 'elevationM',
            value ->> 'name', value ->> 'description', value ->> 'comments'
     FROM json_each(?)`,
    [roadbookId, JSON.stringify(rows)],
  );
}
