import { at, fixAt } from '@dev/samples/terrain';
import { gate, riverWalk } from '@dev/testing/fixtures';
import { startRide } from '@dev/testing/headless';

const withTrack = { ...riverWalk, track: [[at(0, 0), at(1000, 0)]] };

/** A roadbook, with a ride on it that has just ended. */
async function afterARide() {
  const { app, phone, roadbookId } = await startRide({ roadbooks: [withTrack] });
  await phone.location.toTask([fixAt(gate, phone.clock.now())]);
  await app.ride.stop();
  const route = await app.library.readRoute(roadbookId);
  const draft = { id: roadbookId, name: 'Shorter', description: '', waypoints: [gate] };
  return { app, phone, roadbookId, route, draft, rideId: app.ride.store.getState().ride.id };
}

async function everythingIn({ sqlite: { sql } }) {
  const tables = await sql.all("SELECT name FROM sqlite_schema WHERE type = 'table'", []);
  return Promise.all(tables.map(({ name }) => sql.all(`SELECT * FROM ${name}`, [])));
}

describe.each([
  { name: 'an import', write: ({ app }) => app.library.add(withTrack, 'gpx') },
  { name: 'an edit', write: ({ app, draft, route }) => app.drafts.publish(draft, route) },
  { name: 'a deletion', write: ({ app, roadbookId }) => app.library.remove(roadbookId) },
  { name: 'the start of a ride', write: ({ app, roadbookId }) => app.ride.start(roadbookId) },
  { name: 'a discard', write: ({ app, rideId }) => app.rideLog.discard(rideId) },
])('$name', ({ write }) => {
  it('is one transaction, so a kill cannot leave half of it', async () => {
    const scene = await afterARide();

    const statements = await scene.phone.sqlite.statementsDuring(() => write(scene));

    expect(statements.lastIndexOf('BEGIN IMMEDIATE')).toBe(0);
    expect(statements.indexOf('COMMIT')).toBe(statements.length - 1);
  });

  it('changes nothing when its last step fails', async () => {
    const scene = await afterARide();
    const before = await everythingIn(scene.phone);
    scene.phone.sqlite.failOn(/COMMIT/);

    await expect(write(scene)).rejects.toThrow('disk is full');

    expect(await everythingIn(scene.phone)).toEqual(before);
  });
});
