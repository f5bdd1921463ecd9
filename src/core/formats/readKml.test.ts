import { kml, placemark } from '@dev/testing/fixtures';
import { imported, refusalOf } from '@dev/testing/importing';

const quay = placemark('Quay', '7,46');
const shape = (geometry) => `<Placemark>${geometry}</Placemark>`;
const twoPoints = [
  { lat: 46, lon: 7 },
  { lat: 46.1, lon: 7.1 },
];

it('reads a point as longitude, latitude and altitude', async () => {
  const { waypoints } = await imported(kml(placemark('Alp', '7.5,46.5,812')));

  expect(waypoints).toMatchObject([{ name: 'Alp', lat: 46.5, lon: 7.5, elevationM: 812 }]);
});

it('keeps the order of placemarks in and between folders', async () => {
  const file = kml(
    `${placemark('A', '7,46')}<Folder>${placemark('B', '7,46')}</Folder>${placemark('C', '7,46')}`,
  );

  expect((await imported(file)).names).toEqual(['A', 'B', 'C']);
});

it.each([
  ['a LineString', '<LineString><coordinates>7,46,0 7.1,46.1,0</coordinates></LineString>'],
  [
    'spaced commas',
    '<LineString><coordinates>\n7 , 46\n\t7.1, 46.1, 0 </coordinates></LineString>',
  ],
  ['a gx:Track', '<gx:Track><gx:coord>7 46 0</gx:coord><gx:coord>7.1 46.1 0</gx:coord></gx:Track>'],
])('reads the track from %s', async (_, geometry) => {
  expect((await imported(kml(quay + shape(geometry)))).track).toEqual([twoPoints]);
});

it('does not guess at a point written with decimal commas', async () => {
  expect((await imported(kml(quay + placemark('Lost', '7,5,46,5')))).names).toEqual(['Quay']);
});

it('accepts Document as the root', async () => {
  expect((await imported(`<Document>${quay}</Document>`)).names).toEqual(['Quay']);
});

it('does not take atom:name for the name', async () => {
  expect((await imported(kml(`<atom:name>Ann</atom:name><name>Bay</name>${quay}`))).name).toBe(
    'Bay',
  );
});

it.each([
  ['<![CDATA[<b>Open</b> daily<br>9&ndash;5<script>x()</script>]]>', 'Open daily\n9–5'],
  ['&lt;p&gt;Open&lt;/p&gt;', 'Open'],
  ['Open<br/>daily', 'Open\ndaily'],
  ['Open\ndaily', 'Open\ndaily'],
  ['Ford if depth &lt;knee', 'Ford if depth <knee'],
  ['<![CDATA[<table><tr><td>Beds</td><td>12</td></tr></table>]]>', 'Beds 12'],
])('turns the description %j into plain text', async (html, text) => {
  const file = kml(placemark('Hut', '7,46', `<description>${html}</description>`));

  expect((await imported(file)).waypoints[0].description).toBe(text);
});

it('takes extended data for the description when there is none', async () => {
  const data = '<ExtendedData><Data name="Notes"><value>Water here</value></Data></ExtendedData>';

  expect((await imported(kml(placemark('Hut', '7,46', data)))).waypoints[0].description).toBe(
    'Notes: Water here',
  );
});

it('says that it left a polygon out', async () => {
  const polygon = shape(
    '<Polygon><LinearRing><coordinates>7,46 8,46 8,47</coordinates></LinearRing></Polygon>',
  );

  expect(await imported(kml(quay + polygon))).toMatchObject({
    track: [],
    notices: ['Left out: 1 shape that a roadbook cannot follow.'],
  });
});

it('says how to export the places when there is only a network link', async () => {
  expect(await refusalOf(kml('<NetworkLink/>'))).toMatch(/^No waypoints found.*Export the places/);
});
