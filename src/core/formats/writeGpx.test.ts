import * as fc from 'fast-check';

import { place, roadbook } from '@dev/samples/terrain';
import { imported } from '@dev/testing/importing';

import { roadbookToGpx } from './writeGpx';

const tagsOf = (xml) => xml.split(/(?<=>)\s*(?=<)/);
const textFor = (changes) => roadbookToGpx(roadbook([place('A', 0, 0, changes)])).text;

it('writes GPX 1.1 in the schema’s order', () => {
  const hut = place('Hut', 0, 0, { description: 'Beds', comments: 'Book', elevationM: 812 });
  const track = [[{ lat: 1, lon: 2 }], [{ lat: 3, lon: 4 }]];

  const { text } = roadbookToGpx(roadbook([hut], { description: 'Easy', track }));

  expect(tagsOf(text)).toEqual(
    tagsOf(`<?xml version="1.0" encoding="UTF-8"?>
    <gpx version="1.1" creator="Waybead" xmlns="http://www.topografix.com/GPX/1/1">
      <metadata>
        <name>River walk</name>
        <desc>Easy</desc>
      </metadata>
      <wpt lat="46.5000000" lon="8.0000000">
        <ele>812.00</ele>
        <name>Hut</name>
        <cmt>Book</cmt>
        <desc>Beds</desc>
      </wpt>
      <trk>
        <name>River walk</name>
        <trkseg><trkpt lat="1.0000000" lon="2.0000000"/></trkseg>
        <trkseg><trkpt lat="3.0000000" lon="4.0000000"/></trkseg>
      </trk>
    </gpx>`),
  );
});

it('writes a tiny coordinate with no exponent', () => {
  expect(textFor({ lat: 1e-7 })).toContain('lat="0.0000001"');
});

it('writes 180° east as -180', () => {
  expect(textFor({ lon: 179.99999999 })).toContain('lon="-180.0000000"');
});

it('leaves out characters that XML forbids', () => {
  expect(textFor({ name: 'a\u0000b\u001Bc\uD800d\uFFFFe' })).toContain('<name>abcde</name>');
});

it.each([
  ['Col d’Ulme [2] | été', 'Col-d-Ulme-2-été'],
  ['../../etc/passwd', 'etc-passwd'],
  ['हिमालय 霧の峠', 'हिमालय-霧の峠'],
  ['🏔️', 'roadbook'],
])('names the file for "%s" %s', (name, baseName) => {
  expect(roadbookToGpx(roadbook([], { name })).baseName).toBe(baseName);
});

it('gives awkward text back unchanged through an import', async () => {
  const scraps =
    '& &amp; &#10; < > ]]> <![CDATA[ <!-- <b> " \' 007 1e3 true é 峠 🏔 $& \\ %20'.split(' ');
  const textOf = (...gaps) =>
    fc
      .array(fc.constantFrom(...scraps, ...gaps), { maxLength: 6 })
      .map((parts) => parts.join('').trim());
  const name = textOf(' ').filter((text) => text !== '');
  const note = textOf(' ', '\n', '\t');
  const waypoint = fc
    .record({ name, description: note, comments: note })
    .map((words) => place('', 0, 0, words));
  const content = fc.record({
    name,
    description: note,
    waypoints: fc.array(waypoint, { minLength: 1 }),
  });

  const holds = fc.asyncProperty(content, async (words) => {
    expect(await imported(roadbookToGpx({ ...words, track: [] }).text)).toMatchObject(words);
  });

  await fc.assert(holds, { seed: 4, numRuns: 300 });
});
