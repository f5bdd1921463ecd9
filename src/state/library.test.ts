import { at, fixAt, place, roadbook } from '@dev/samples/terrain';
import { riverWalk } from '@dev/testing/fixtures';
import { install, startRide } from '@dev/testing/headless';

const withTrack = { ...riverWalk, track: [[at(0, 0), at(500, 40), at(1000, 0)]] };

it('deletes everything that belongs to a roadbook', async () => {
  const { app, phone, roadbookId } = await startRide({ roadbooks: [withTrack] });
  await phone.location.toTask([fixAt(at(0, 0), phone.clock.now())]);
  await app.ride.stop();

  await app.library.remove(roadbookId);

  const tables = ['roadbooks', 'waypoints', 'trackPoints', 'outlinePieces', 'rides', 'rideFixes'];
  expect(tables.filter((table) => phone.sqlite.count(table) > 0)).toEqual([]);
});

it('refuses to delete the roadbook of a paused ride', async () => {
  const { app, roadbookId } = await startRide();
  await app.ride.pause();

  await expect(app.library.remove(roadbookId)).rejects.toThrow('under way');
});

it('leaves nothing behind when saving fails at the track', async () => {
  const { app, phone } = await install();
  phone.sqlite.failOn(/INTO trackPoints/);

  await Promise.allSettled([app.library.add(withTrack, 'gpx')]);

  expect(phone.sqlite.count('roadbooks')).toBe(0);
});

it('saves a large roadbook with as many statements as a small one', async () => {
  const { app, phone } = await install();
  const many = Array.from({ length: 2000 }, (_, index) => place('Post', index * 10, 0));
  const save = (content) => phone.sqlite.statementsDuring(() => app.library.add(content, 'gpx'));

  expect(await save(roadbook(many, { track: [many, many] }))).toEqual(await save(withTrack));
});

it('lists the roadbooks with one query, which reads no other table', async () => {
  const { app, phone } = await install({ roadbooks: [withTrack, withTrack] });

  const statements = await phone.sqlite.statementsDuring(app.library.list);

  expect(statements).toEqual([expect.stringMatching(/^SELECT \* FROM roadbooks ORDER/)]);
});

it('lists the roadbook used last first', async () => {
  const { app, phone, ids } = await install({ roadbooks: [riverWalk, riverWalk] });
  phone.clock.skip(1000);

  await app.ride.start(ids[0]);

  expect((await app.library.list()).map(({ id }) => id)).toEqual(ids);
});

it.each(["'); DROP TABLE roadbooks; --", '007', '{"a":1}', '霧の峠 🏔'])(
  'stores the name %s as text',
  async (name) => {
    const { app, roadbookId } = await install({ roadbooks: [roadbook([place(name, 0, 0)])] });

    expect((await app.library.readRoute(roadbookId)).waypoints[0].name).toBe(name);
  },
);
