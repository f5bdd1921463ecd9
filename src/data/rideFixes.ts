import type { Line } from '@core/geo/position';
import type { Sql } from '@core/ports/sql';
import type { Fix, PathPoint } from '@core/ride/fix';
import type { Ride } from '@core/ride/ride';

import { parseLines } from './tracks';

/** Plenty for a sketch, however long the ride. */
const SAMPLE_COUNT = 400;

export async function insertFix(sql: Sql, ride: Ride, fix: Fix): Promise<void> {
  const { t, lat, lon, accuracyM, speedMs, courseDeg, altitudeM } = fix;
  // A phone whose clock was set back can repeat a time, and that must not stop the ride.
  await sql.run(
    `INSERT INTO rideFixes (rideId, stretch, t, lat, lon, accuracyM, speedMs, courseDeg, altitudeM)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?) ON CONFLICT DO NOTHING`,
    [ride.id, ride.stretch, t, lat, lon, accuracyM, speedMs, courseDeg, altitudeM],
  );
}

/** The way that an ended ride went, thinned evenly in time, with a line for each stretch. */
export async function readPathSample(sql: Sql, ride: Ride): Promise<Line[]> {
  const rows = await sql.all<{ line: string }>(
    `WITH samples AS (
       SELECT stretch, min(t) AS t, lat, lon FROM rideFixes
       WHERE rideId = ? GROUP BY stretch, CAST(t / ? AS INTEGER)
     )
     SELECT json_group_array(json_object('lat', lat, 'lon', lon) ORDER BY t) AS line
     FROM samples GROUP BY stretch HAVING count(*) > 1 ORDER BY stretch`,
    [ride.id, Math.max(1, ride.bankedMs / SAMPLE_COUNT)],
  );
  return parseLines(rows);
}

/** Every fix, for an export, with a list for each stretch. */
export async function readPath(sql: Sql, rideId: string): Promise<PathPoint[][]> {
  const query = `
    SELECT json_group_array(
      json_object('lat', lat, 'lon', lon, 't', t, 'altitudeM', altitudeM) ORDER BY t
    ) AS line
    FROM rideFixes WHERE rideId = ? GROUP BY stretch ORDER BY stretch`;
  return parseLines<PathPoint>(await sql.all(query, [rideId]));
}
