import { at } from '@dev/samples/terrain';
import { gpx, points, rte, trk, wpt } from '@dev/testing/fixtures';
import { imported } from '@dev/testing/importing';

const line = [at(0, 0), at(500, 0)];
const quay = wpt('Quay', 46, 7);

it('maps name, desc, cmt and ele, in any order', async () => {
  const file = gpx(
    '<wpt lon="7" lat="46"><cmt>Tap</cmt><ele>812.5</ele><desc>Hut</desc><name>Alp</name></wpt>',
  );

  expect((await imported(file)).waypoints).toEqual([
    { lat: 46, lon: 7, name: 'Alp', description: 'Hut', comments: 'Tap', elevationM: 812.5 },
  ]);
});

it('reads route points when there is no wpt, naming them WP n', async () => {
  expect((await imported(gpx(rte('Loop', line)))).names).toEqual(['WP 1', 'WP 2']);
});

it('keeps track segments apart', async () => {
  expect((await imported(gpx(quay + trk('Day', line, line)))).track).toEqual([line, line]);
});

it('takes Garmin’s shaping points for the track', async () => {
  const shaped = `<rtept lat="46" lon="7"><extensions><g:R>${points('g:rpt', line)}</g:R></extensions></rtept>`;

  expect((await imported(gpx(`<rte>${shaped}</rte>`))).track).toEqual([
    [{ lat: 46, lon: 7 }, ...line],
  ]);
});

it('draws the routes as the track when the wpt are followed', async () => {
  expect((await imported(gpx(quay + rte('Loop', line)))).track).toEqual([line]);
});

it('keeps a track’s description and comment', async () => {
  const file = gpx(
    trk('Day', line).replace('</name>', '</name><cmt>No water</cmt><desc>Steep</desc>'),
  );

  expect((await imported(file)).description).toBe('Steep\n\nNo water');
});

it.each([
  ['g:gpx', ''],
  ['gpx', 'xmlns:g="http://www.topografix.com/GPX/1/1"'],
])('reads prefixed tags under <%s %s>', async (root, declaration) => {
  const file = `<${root} ${declaration}><g:wpt lat="46" lon="7"><g:name>Quay</g:name></g:wpt></${root}>`;

  expect((await imported(file)).names).toEqual(['Quay']);
});

describe('a coordinate', () => {
  it.each([
    ['46,5', 46.5],
    [' 46.5 ', 46.5],
    ['4.65e1', 46.5],
    ['0', 0],
  ])('written "%s" is %d', async (written, lat) => {
    expect((await imported(gpx(wpt('A', written, 0)))).waypoints[0].lat).toBe(lat);
  });

  it.each(['', 'north', '91'])(
    'written "%s" leaves its point out, with a notice',
    async (written) => {
      expect(await imported(gpx(quay + wpt('Lost', written, 7)))).toMatchObject({
        names: ['Quay'],
        notices: ['Left out: 1 point with no valid position.'],
      });
    },
  );
});

describe('a waypoint’s name', () => {
  it.each([
    ['007', '007'],
    ['Caf&eacute; &#233;&#xE9;', 'Café éé'],
    ['&amp;amp;', '&amp;'],
    ['Gap <![CDATA[< 2 &amp;]]> m', 'Gap < 2 &amp; m'],
    ['\n  Old\n  bridge ', 'Old bridge'],
    ['&lt;b&gt;Bold&lt;/b&gt;', '<b>Bold</b>'],
  ])('written %j is %j', async (written, name) => {
    expect((await imported(gpx(wpt(written, 46, 7)))).names).toEqual([name]);
  });

  it('is shortened when too long, and kept whole in the description', async () => {
    const long = 'a'.repeat(61);

    expect((await imported(gpx(wpt(long, 46, 7)))).waypoints[0]).toMatchObject({
      name: `${'a'.repeat(59)}…`,
      description: long,
    });
  });

  it('is not shortened through the middle of an emoji', async () => {
    expect((await imported(gpx(wpt('🏔'.repeat(40), 46, 7)))).names).toEqual([`${'🏔'.repeat(29)}…`]);
  });
});

describe('the roadbook’s name', () => {
  it.each([
    ['the metadata', `<metadata><name>Tour</name></metadata>${trk('Day', line)}`, 'Tour'],
    ['a GPX 1.0 root', `<name>Tour</name>${quay}`, 'Tour'],
    ['the track', trk('Day', line), 'Day'],
    ['the file', quay, 'my-file'],
  ])('can come from %s', async (_, body, name) => {
    expect((await imported(gpx(body))).name).toBe(name);
  });

  it('is kept whole in the description when a track’s name is too long', async () => {
    const long = 'a'.repeat(81);

    expect((await imported(gpx(trk(long, line)))).description).toBe(long);
  });
});
