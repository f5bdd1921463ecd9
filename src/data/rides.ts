import type { Sql } from '@core/ports/sql';
import type { Ride } from '@core/ride/ride';

/** What queries need is in columns. The rest changes as one with every fix, and is JSON. */
type Row = Pick<Ride, 'id' | 'roadbookId' | 'state' | 'startedAt'> & { progress: string };

const SELECT_RIDES = 'SELECT id, roadbookId, state, startedAt, progress FROM rides';

function fromRow({ progress, ...columns }: Row): Ride {
  return { ...columns, ...(JSON.parse(progress) as Omit<Ride, keyof Row>) };
}

/** The ride that is under way, or that has ended and whose summary the user has yet to close. */
export async function findCurrentRide(sql: Sql): Promise<Ride | null> {
  const [row] = await sql.all<Row>(`${SELECT_RIDES} WHERE isCurrent = 1`, []);
  return row ? fromRow(row) : null;
}

export async function readRide(sql: Sql, id: string): Promise<Ride> {
  const [row] = await sql.all<Row>(`${SELECT_RIDES} WHERE id = ?`, [id]);
  if (!row) throw new Error('This ride has been deleted.');
  return fromRow(row);
}

/** The newest first. */
export async function listFinishedRides(sql: Sql, roadbookId: string): Promise<Ride[]> {
  const query = `${SELECT_RIDES} WHERE roadbookId = ? AND state = 'finished' ORDER BY startedAt DESC`;
  return (await sql.all<Row>(query, [roadbookId])).map(fromRow);
}

/** A new ride becomes the current one. The schema refuses a second. */
export async function writeRide(sql: Sql, ride: Ride): Promise<void> {
  const { id, roadbookId, state, startedAt, ...progress } = ride;
  await sql.run(
    `INSERT INTO rides (id, roadbookId, startedAt, state, progress, isCurrent)
     VALUES (?1, ?2, ?3, ?4, ?5, 1)
     ON CONFLICT (id) DO UPDATE SET state = ?4, progress = ?5`,
    [id, roadbookId, startedAt, state, JSON.stringify(progress)],
  );
}

/** Files a ride that has ended among the saved ones. */
export async function shelveRide(sql: Sql, id: string): Promise<void> {
  await sql.run("UPDATE rides SET isCurrent = 0 WHERE id = ? AND state = 'finished'", [id]);
}

/** Keeps no position of the ride. */
export async function discardRide(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM rideFixes WHERE rideId = ?', [id]);
  await sql.run(
    `UPDATE rides
     SET state = 'discarded', isCurrent = 0, progress = json_set(progress, '$.trace.lastAccepted', NULL)
     WHERE id = ?`,
    [id],
  );
}
