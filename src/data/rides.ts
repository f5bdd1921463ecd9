import type { Sql } from '@core/ports/sql';
import type { Ride } from '@core/ride/ride';

/** What queries need is in columns. The rest changes as one with every fix, and is JSON. */
interface Row extends Pick<Ride, 'id' | 'roadbookId' | 'state' | 'startedAt'> {
  reachedSeqs: string;
  progress: string;
}

const SELECT_RIDES = 'SELECT id, roadbookId, state, startedAt, reachedSeqs, progress FROM rides';

function fromRow({ reachedSeqs, progress, ...columns }: Row): Ride {
  const rest = JSON.parse(progress) as Omit<Ride, keyof Row>;
  return { ...columns, ...rest, reachedSeqs: JSON.parse(reachedSeqs) as number[] };
}

function progressOf({ id, roadbookId, state, startedAt, reachedSeqs, ...rest }: Ride): string {
  return JSON.stringify(rest);
}

/** The ride that is under way, or that has ended and whose summary the user has yet to close. */
export async function findCurrentRide(sql: Sql): Promise<Ride | null> {
  const [row] = await sql.all<Row>(`${SELECT_RIDES} WHERE isCurrent = 1`, []);
  return row ? fromRow(row) : null;
}

/** The same, for every fix: the reached list grows all day, so `known`'s serves until it changes. */
export async function refreshCurrentRide(sql: Sql, known: Ride | null): Promise<Ride | null> {
  const reachedSeqs = known?.reachedSeqs ?? [];
  const [row] = await sql.all<Row & { isKnown: 0 | 1 }>(
    `SELECT id, roadbookId, state, startedAt, progress, isKnown,
            iif(isKnown, '[]', reachedSeqs) AS reachedSeqs
     FROM (SELECT *, id = ? AND json_array_length(reachedSeqs) = ? AS isKnown
           FROM rides WHERE isCurrent = 1)`,
    [known?.id ?? '', reachedSeqs.length],
  );
  if (!row) return null;
  return row.isKnown ? { ...fromRow(row), reachedSeqs } : fromRow(row);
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
export async function insertRide(sql: Sql, ride: Ride): Promise<void> {
  const { id, roadbookId, state, startedAt, reachedSeqs } = ride;
  await sql.run(
    `INSERT INTO rides (id, roadbookId, state, startedAt, reachedSeqs, progress, isCurrent)
     VALUES (?, ?, ?, ?, ?, ?, 1)`,
    [id, roadbookId, state, startedAt, JSON.stringify(reachedSeqs), progressOf(ride)],
  );
}

/** The reached list is written only when it has changed. */
export async function updateRide(sql: Sql, before: Ride, ride: Ride): Promise<void> {
  const reached = ride.reachedSeqs === before.reachedSeqs ? null : JSON.stringify(ride.reachedSeqs);
  await sql.run(
    'UPDATE rides SET state = ?, reachedSeqs = coalesce(?, reachedSeqs), progress = ? WHERE id = ?',
    [ride.state, reached, progressOf(ride), ride.id],
  );
}

/** Files a ride that has ended among the saved ones. */
export async function shelveRide(sql: Sql, id: string): Promise<void> {
  await sql.run("UPDATE rides SET isCurrent = 0 WHERE id = ? AND state = 'finished'", [id]);
}

/** Keeps no position of the ride, not even the fix that finished it. */
export async function discardRide(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM rideFixes WHERE rideId = ?', [id]);
  await sql.run(
    `UPDATE rides
     SET state = 'discarded', isCurrent = 0, progress = json_set(progress, '$.trace.lastAccepted', NULL)
     WHERE id = ?`,
    [id],
  );
}
