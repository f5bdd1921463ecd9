import { strToU8, zipSync } from 'fflate';

import { at } from '@dev/samples/terrain';
import { gpx, kml, placemark, points, trk, wpt } from '@dev/testing/fixtures';
import { imported, refusalOf } from '@dev/testing/importing';

import { previewImport } from './previewImport';

const clean = gpx(wpt('Peña', 46, 7, '<desc>One\nTwo</desc>'));
const many = (count) => Array(count).fill(at(0, 0));
const kmlNamed = (name) => strToU8(kml(placemark(name, '7,46')));

describe('the same file', () => {
  it.each([
    ['Windows line ends', clean.replaceAll('\n', '\r\n')],
    ['old Mac line ends', clean.replaceAll('\n', '\r')],
    ['a byte-order mark', `\uFEFF${clean}`],
    ['blank lines first', `\n\n  ${clean}`],
    ['loose spacing', clean.replace(' lat="46"', "\n\tlat = '46'")],
    ['UTF-16', Buffer.from(`\uFEFF${clean}`, 'utf16le')],
    ['big-endian UTF-16', Buffer.from(`\uFEFF${clean}`, 'utf16le').swap16()],
    ['Latin-1, declared', Buffer.from(clean.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
  ])('saved with %s gives the same roadbook', async (_, variant) => {
    expect(await imported(variant)).toEqual(await imported(clean));
  });

  it('saved as Latin-1 but declared UTF-8 gets a notice about its letters', async () => {
    expect((await imported(Buffer.from(clean, 'latin1'))).notices).toEqual([
      expect.stringMatching(/^Some letters could not be decoded/),
    ]);
  });
});

describe('a zip', () => {
  it('says so when it holds more than one route file', async () => {
    const { notices } = await imported(zipSync({ 'a.kml': kmlNamed('A'), 'b.kml': kmlNamed('B') }));

    expect(notices).toEqual(['Left out: 1 other route file in this zip.']);
  });

  it.each([
    ['doc.kml before any other', { 'a.kml': kmlNamed('Other'), 'doc.kml': kmlNamed('Peña') }],
    ['its first route file', { 'read.me': strToU8('Hello'), 'trip/A.GPX': strToU8(clean) }],
    [
      'the file and not its macOS twin',
      { '__MACOSX/._a.kml': strToU8('\0'), 'a.kml': kmlNamed('Peña') },
    ],
  ])('opens %s', async (_, entries) => {
    expect((await imported(zipSync(entries))).names).toEqual(['Peña']);
  });
});

describe('a bad file', () => {
  it.each([
    ['empty', '', 'It is empty.'],
    ['binary', Uint8Array.of(0xff, 0xd8, 0xff, 0, 1), 'It is not a GPX, KML or KMZ file.'],
    ['other XML', '<rss/>', 'It is not a GPX, KML or KMZ file.'],
    ['cut between tags', clean.replace('</gpx>', ''), 'It is cut short.'],
    ['cut inside a tag', clean.slice(0, -12), 'It is cut short.'],
    ['mismatched', clean.replace('</name>', '</nam>'), 'It is damaged at line 3.'],
    [
      'HTML',
      '<!DOCTYPE html><html><br></html>',
      'It is a web page. Download the GPX or KML file itself.',
    ],
    ['nested', kml('<Folder>'.repeat(5000) + '</Folder>'.repeat(5000)), 'It is nested too deeply.'],
    ['a zip of photos', zipSync({ 'a.jpg': strToU8('x') }), 'This zip holds no GPX or KML file.'],
    [
      'half a zip',
      zipSync({ 'a.gpx': strToU8(clean) }).slice(0, 60),
      'The zip is damaged (invalid zip data).',
    ],
  ])('that is %s is refused with the cause', async (_, content, cause) => {
    expect(await refusalOf(content)).toBe(`File could not be read. ${cause}`);
  });

  it('with no points is refused as such', async () => {
    expect(await refusalOf(gpx('<trk><trkseg/></trk>'))).toMatch(/^No waypoints found/);
  });
});

describe('the limits', () => {
  it('allow 2,000 waypoints with 50,000 track points', async () => {
    expect(await refusalOf(gpx(points('wpt', many(2000)) + trk('Day', many(50_000))))).toBeNull();
  });

  it('refuse 2,001 waypoints', async () => {
    expect(await refusalOf(gpx(points('wpt', many(2001))))).toBe(
      'This file has 2,001 waypoints. The limit is 2,000.',
    );
  });

  it('refuse 50,001 track points', async () => {
    expect(await refusalOf(gpx(trk('Day', many(50_001))))).toBe(
      'This file has 50,001 track points. The limit is 50,000.',
    );
  });

  it('refuse a file over 32 MB without reading it', async () => {
    const huge = {
      name: 'film.gpx',
      sizeBytes: 40e6,
      read: () => Promise.reject(new Error('Read')),
    };

    expect((await previewImport(huge, 'metric')).message).toBe(
      'This file is 40.0 MB. The limit is 32 MB.',
    );
  });

  it('refuse a zip that unpacks to over 32 MB', async () => {
    const bomb = zipSync({ 'doc.kml': new Uint8Array(33e6) }, { level: 1 });

    expect(await refusalOf(bomb)).toBe('This file unpacks to 33.0 MB. The limit is 32 MB.');
  });
});
