import { readFileSync } from 'node:fs';

import { fixAt } from '@dev/samples/terrain';
import { createNodePhone } from '@dev/standIns/nodePhone';
import { createApp } from '@state/app';

async function open(dump = '') {
  const phone = createNodePhone();
  await phone.sqlite.sql.exec(dump);
  await phone.services.tileStore.write('pack', { z: 8, x: 133, y: 90 }, Uint8Array.of(1));
  const app = createApp(phone.services);
  await app.open();
  return { app, phone };
}

/** Stored data outlives the code that wrote it, so each released format keeps a test here. */
describe('a database of format 1', () => {
  const openFormat1 = () => open(readFileSync('dev/testing/formats/1.sql', 'utf8'));

  it('ends up with the schema of a fresh install', async () => {
    const schemaOf = ({ phone }) =>
      phone.sqlite.sql.all('SELECT sql FROM sqlite_schema ORDER BY name', []);

    expect(await schemaOf(await openFormat1())).toEqual(await schemaOf(await open()));
  });

  it('keeps its settings', async () => {
    const { app } = await openFormat1();

    expect(app.settings.store.getState()).toMatchObject({
      units: 'nautical',
      requiredAccuracyM: 50,
      autoSwitchM: 40,
      energySaver: true,
      backgroundNav: true,
      cues: false,
      display: 'night',
    });
  });

  it('keeps its roadbook', async () => {
    const { app } = await openFormat1();

    expect(await app.library.readRoute('walk')).toMatchObject({
      roadbook: {
        name: 'Col d’Ulme',
        description: 'Up and over',
        sourceFormat: 'kml',
        sketch: { beads: [{}, {}, {}] },
      },
      waypoints: [
        { name: 'Gate', lat: 46.5, lon: 8 },
        { name: '峠 🏔', description: 'Hut', comments: 'Water', elevationM: 1840.5 },
        { name: '007', alongM: expect.closeTo(1877, 0) },
      ],
      outline: [
        [{ lat: 46.5 }, { lat: 46.51 }],
        [{ lon: 8 }, { lon: 8.01 }],
      ],
    });
  });

  it('keeps its track', async () => {
    const { app } = await openFormat1();

    const { text } = await app.library.exportGpx('walk');

    expect(text.match(/(?<=<)trk(seg|pt)/g).join(' ')).toBe(
      'trkseg trkpt trkpt trkseg trkpt trkpt',
    );
  });

  it('keeps its saved ride', async () => {
    const { app } = await openFormat1();

    expect(await app.rideLog.list('walk')).toMatchObject([
      {
        reachedSeqs: [0, 1, 2],
        bankedMs: 900_000,
        distanceDoneM: expect.closeTo(1112, 0),
        maxSpeedMs: 4,
      },
    ]);
  });

  it('keeps that ride’s path', async () => {
    const { app } = await openFormat1();

    const { text } = await app.rideLog.exportGpx('saved-ride');

    expect(text.match(/(?<=T)\d\d:\d\d/g)).toEqual(['09:05', '09:10', '09:15']);
  });

  it('lets its paused ride carry on', async () => {
    const { app, phone } = await openFormat1();

    await app.ride.resume();
    await phone.location.toTask([fixAt({ lat: 46.51, lon: 8 }, phone.clock.now())]);

    expect(app.ride.store.getState().ride).toMatchObject({
      reachedSeqs: [0, 1],
      distanceDoneM: expect.closeTo(556, 0),
    });
  });

  it('keeps its offline map', async () => {
    const { app } = await openFormat1();

    expect(app.packs.store.getState().packs).toMatchObject([{ state: 'ready', maxZoom: 10 }]);
  });

  it('keeps its unfinished work', async () => {
    const { app } = await openFormat1();

    expect((await app.drafts.readSource('draft')).unfinished).toMatchObject({
      mode: 'automatic',
      waypoints: [{ name: 'Stile' }],
    });
  });
});
