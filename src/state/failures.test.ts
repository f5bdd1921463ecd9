import { at, fixAt } from '@dev/samples/terrain';
import { gate, riverWalk } from '@dev/testing/fixtures';
import { startRide } from '@dev/testing/headless';

import { createEditor } from './editor/editor';

const withTrack = { ...riverWalk, track: [[at(0, 0), at(1000, 0)]] };

async function everythingIn({ sqlite: { sql } }) {
  const tables = await sql.all("SELECT name FROM sqlite_schema WHERE type = 'table'", []);
  return Promise.all(tables.map(({ name }) => sql.all(`SELECT * FROM ${name}`, [])));
}

/** Each sets the scene, and gives the write to interrupt. */
const WRITES = {
  'an import':
    async ({ app }) =>
    () =>
      app.library.add(withTrack, 'gpx'),
  'a deletion':
    async ({ app, ids }) =>
    () =>
      app.library.remove(ids[1]),
  'a fix':
    async ({ phone }) =>
    () =>
      phone.location.toTask([fixAt(gate, phone.clock.now())]),

  async 'an edit'({ app, ids }) {
    const editor = createEditor(app.drafts, await app.drafts.readSource(ids[1]), 'manual', 0);
    editor.remove(0);
    return editor.save;
  },

  async 'the start of a ride'({ app, ids }) {
    await app.ride.stop();
    return () => app.ride.start(ids[1]);
  },

  async 'a discard'({ app, phone }) {
    await phone.location.toTask([fixAt(gate, phone.clock.now())]);
    await app.ride.stop();
    return () => app.rideLog.discard(app.ride.store.getState().ride.id);
  },
};

describe.each(Object.entries(WRITES))('%s', (_, prepare) => {
  async function prepared() {
    const scene = await startRide({ roadbooks: [withTrack, withTrack] });
    const write = await prepare(scene);
    await jest.advanceTimersByTimeAsync(0);
    return { phone: scene.phone, write };
  }

  it('is one transaction, so a kill cannot leave half of it', async () => {
    const { phone, write } = await prepared();

    const statements = await phone.sqlite.statementsDuring(write);

    expect(statements.lastIndexOf('BEGIN IMMEDIATE')).toBe(0);
    expect(statements.indexOf('COMMIT')).toBe(statements.length - 1);
  });

  it('changes nothing when its last step fails', async () => {
    const { phone, write } = await prepared();
    const before = await everythingIn(phone);
    phone.sqlite.failOn(/COMMIT/);

    await Promise.allSettled([write()]);

    expect(await everythingIn(phone)).toEqual(before);
  });
});
