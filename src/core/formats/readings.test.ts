import { at } from '@dev/samples/terrain';
import { gpx, kml, placemark, rte, trk, wpt } from '@dev/testing/fixtures';
import { choicesIn, imported } from '@dev/testing/importing';

const corner = [at(0, 0), at(500, 10), at(1000, 0), at(1010, 500), at(1000, 1000)];
const wptAt = (name, eastM, northM) => wpt(name, at(eastM, northM).lat, at(eastM, northM).lon);
const labelsIn = async (file) => (await choicesIn(file)).map((choice) => choice.label);
const straight = (length) => Array.from({ length }, (_, index) => at(0, 10 * index));

describe('the ways to read a file', () => {
  it('are one for a plain file', async () => {
    expect(await labelsIn(gpx(wptAt('Inn', 0, 0)))).toEqual(['All waypoints']);
  });

  it('start with its wpt, then each route, then each track', async () => {
    const file = gpx(wptAt('Inn', 0, 0) + rte('Short', corner) + trk('Long', corner));

    expect(await labelsIn(file)).toEqual([
      'All waypoints',
      'Route: Short',
      'Follow the track: Long',
    ]);
  });

  it('start with all route points when there is no wpt', async () => {
    expect(await labelsIn(gpx(rte('', corner) + rte('', corner)))).toEqual([
      'All routes',
      'Route (1 of 2)',
      'Route (2 of 2)',
    ]);
  });

  it('include each KML folder that has points', async () => {
    const folder = (name, body) => `<Folder><name>${name}</name>${body}</Folder>`;
    const point = placemark('A', '7,46');

    const labels = await labelsIn(
      kml(folder('Day 1', point) + folder('Empty', '') + folder('Day 2', point)),
    );

    expect(labels).toEqual(['All waypoints', 'Folder: Day 1', 'Folder: Day 2']);
  });

  it('say which waypoints a route does without', async () => {
    const [, route] = await choicesIn(
      gpx(wptAt('Start', 0, 0) + wptAt('Inn', 9, 9) + rte('Short', corner)),
    );

    expect(route.notices).toEqual(['Left out: 1 waypoint from elsewhere in the file.']);
  });
});

describe('following a track', () => {
  it('puts waypoints at its start, its bend and its end, and says so', async () => {
    expect(await imported(gpx(trk('Day', corner)))).toMatchObject({
      waypoints: [at(0, 0), at(1000, 0), at(1000, 1000)],
      notices: ['Waypoints were placed at the start, the bends and the end of the track.'],
    });
  });

  it('adds no waypoints along a straight line, however long', async () => {
    expect((await imported(gpx(trk('Day', straight(9000))))).names).toEqual(['Start', 'Finish']);
  });

  it('sets the file’s own waypoints in along it', async () => {
    const places = wptAt('Late', 1020, 700) + wptAt('Early', 300, 20) + wptAt('Home', 0, 0);

    const [, { content }] = await choicesIn(gpx(places + trk('Day', corner)));

    expect(content.waypoints.map(({ name }) => name)).toEqual([
      'Home',
      'Early',
      'WP 3',
      'Late',
      'Finish',
    ]);
  });

  it('says so when it leaves out a waypoint that is far from it', async () => {
    const [, { notices }] = await choicesIn(gpx(wptAt('Airport', 9000, 0) + trk('Day', corner)));

    expect(notices).toContain('Left out: 1 waypoint that did not fit along this track.');
  });

  it('gives the length of the gaps between segments', async () => {
    const { notices } = await imported(gpx(trk('Day', corner, [at(1000, 4000), at(1000, 5000)])));

    expect(notices).toContain('The track has 3.0 km of gaps, which straight legs bridge.');
  });

  it('widens the tolerance only to fit 2,000 waypoints', async () => {
    const wiggly = Array.from({ length: 3000 }, (_, index) =>
      at((index % 2) * (60 + (index % 97)), 200 * index),
    );

    const { waypoints, notices } = await imported(gpx(trk('Day', wiggly)));

    expect(waypoints.length).toBeLessThanOrEqual(2000);
    expect(notices[1]).toMatch(/^To fit 2,000 waypoints/);
  });

  it('keeps the file’s order of waypoints where the track passes twice', async () => {
    const cues =
      wptAt('Out', 400, 0) + wptAt('Turn', 1000, 0) + wptAt('Back', 400, 0) + wptAt('End', 0, 0);

    const [, { content }] = await choicesIn(
      gpx(cues + trk('Day', [at(0, 0), at(1000, 0), at(0, 0)])),
    );

    expect(content.waypoints.map(({ name }) => name)).toEqual([
      'Start',
      'Out',
      'Turn',
      'Back',
      'End',
    ]);
  });

  it('goes out to a waypoint beside the track, and back to the same spot', async () => {
    const [, { content }] = await choicesIn(
      gpx(wptAt('Summit', 900, 500) + trk('Day', straight(101))),
    );

    const junction = { lat: expect.closeTo(at(0, 500).lat, 5), lon: 8 };
    expect(content.waypoints).toMatchObject([
      { name: 'Start' },
      junction,
      { name: 'Summit' },
      junction,
      { name: 'Finish' },
    ]);
  });

  it('leaves out the file’s own waypoints when they leave no room for bends', async () => {
    const zigzag = Array.from({ length: 4100 }, (_, index) => at((index % 2) * 20, 100 * index));

    const [, { notices }] = await choicesIn(
      gpx(wptAt('Inn', 0, 0).repeat(2000) + trk('Day', zigzag)),
    );

    expect(notices).toContain('Left out: 2,000 waypoints that did not fit along this track.');
  });

  it('takes in a long route that shares its file with a short one', async () => {
    const { track } = await imported(gpx(rte('Main', straight(3000)) + rte('Spur', corner)));

    expect(track.flat()).toHaveLength(3005);
  });

  it('is how a route of over 2,000 points is read', async () => {
    expect((await imported(gpx(rte('Dense', straight(2001))))).names).toEqual(['Start', 'Finish']);
  });
});
