import type { Line, Position } from '@core/geo/position';
import { lonScale, METRES_PER_DEGREE } from '@core/geo/sphere';
import type { Sql } from '@core/ports/sql';
import { outlinePieces } from '@core/roadbook/outline';

/** Each table is filled from one JSON text, in place of a native call a row. */
export async function insertTrack(sql: Sql, roadbookId: string, track: Line[]): Promise<void> {
  await sql.run(
    `INSERT INTO trackPoints (roadbookId, segment, seq, lat, lon)
     SELECT ?, segment.key, point.key, point.value ->> 'lat', point.value ->> 'lon'
     FROM json_each(?) AS segment, json_each(segment.value) AS point`,
    [roadbookId, JSON.stringify(track)],
  );
  await sql.run(
    `INSERT INTO outlinePieces (roadbookId, seq, lat, lon, radiusM, line)
     SELECT ?, key, value ->> 'lat', value ->> 'lon', value ->> 'radiusM', value -> 'line'
     FROM json_each(?)`,
    [roadbookId, JSON.stringify(outlinePieces(track))],
  );
}

export async function readOutline(sql: Sql, roadbookId: string): Promise<Line[]> {
  const query = 'SELECT line FROM outlinePieces WHERE roadbookId = ? ORDER BY seq';
  return parseLines(await sql.all(query, [roadbookId]));
}

export function parseLines<Point = Position>(rows: { line: string }[]): Point[][] {
  return rows.map((row) => JSON.parse(row.line) as Point[]);
}

/** Every point, for an export. A segment comes as one JSON text, in place of a row a point. */
export async function readTrack(sql: Sql, roadbookId: string): Promise<Line[]> {
  const query = `
    SELECT json_group_array(json_object('lat', lat, 'lon', lon) ORDER BY seq) AS line
    FROM trackPoints WHERE roadbookId = ? GROUP BY segment ORDER BY segment`;
  return parseLines(await sql.all(query, [roadbookId]));
}

/**
 * The few pieces of the outline that could hold the point nearest to `position`. A piece is no
 * nearer than the larger of its two offsets less its radius, and no further than their sum.
 */
export async function readOutlineNear(sql: Sql, roadbookId: string, { lat, lon }: Position) {
  const query = `
    WITH offsets AS (
      SELECT seq, radiusM, abs(lat - ?2) * ?4 AS northM,
             min(abs(lon - ?3), 360 - abs(lon - ?3)) * ?5 AS eastM
      FROM outlinePieces WHERE roadbookId = ?1
    )
    SELECT line FROM outlinePieces WHERE roadbookId = ?1 AND seq IN (
      SELECT seq FROM offsets
      WHERE max(northM, eastM) - radiusM <= (SELECT min(northM + eastM) FROM offsets)
    )`;
  const metresPerDegree = [METRES_PER_DEGREE, METRES_PER_DEGREE * lonScale(lat)];
  return parseLines(await sql.all(query, [roadbookId, lat, lon, ...metresPerDegree]));
}
