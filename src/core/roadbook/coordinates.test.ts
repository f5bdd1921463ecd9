import { readCoordinates } from './coordinates';

const near = (degrees) => expect.closeTo(degrees, 5);

it.each([
  ['48.85837', 48.85837],
  ['48,85837', 48.85837],
  [' +48.85837° ', 48.85837],
  ['N 48° 51.502', 48.858367],
  ['n48 51,502', 48.858367],
  ['48 51.502', 48.858367],
  ['48°51\'30.1"N', 48.858361],
  ['48º 51’ 30.1” N', 48.858361],
  ["48° 51' 30.1''", 48.858361],
  ["48°51'.502N", 48.858367],
  ['48°51\'30".1', 48.858361],
  ['-.5', -0.5],
  ['33.5 S', -33.5],
  ['−33.5', -33.5],
  ['-0° 30', -0.5],
  ['90', 90],
])('reads the latitude %s as %d', (typed, lat) => {
  expect(readCoordinates(typed, 'lat').value).toEqual({ lat: near(lat) });
});

it('reads W as west', () => {
  expect(readCoordinates('W 122° 30.000', 'lon').value).toEqual({ lon: -122.5 });
});

it.each([
  ['48.5, 2.25', 48.5, 2.25],
  ['48.5,2.25', 48.5, 2.25],
  ['(48.5\t2.25)', 48.5, 2.25],
  ['48,5 2,25', 48.5, 2.25],
  ['48,5; 2,25', 48.5, 2.25],
  ['48,5,2,25', 48.5, 2.25],
  ['48, 2', 48, 2],
  ['-0.5, -0.5', -0.5, -0.5],
  ['N 48° 30.000 E 002° 15.000', 48.5, 2.25],
  ['48°30\'00"N 2°15\'00"W', 48.5, -2.25],
  ["48°30'00\"N, 2°15'E", 48.5, 2.25],
  ['48.5N2.25E', 48.5, 2.25],
  ['48.5° S, 2.25° E', -48.5, 2.25],
  ['E 2.25 N 48.5', 48.5, 2.25],
])('reads the pair %s as %d, %d', (typed, lat, lon) => {
  expect(readCoordinates(typed, 'lon').value).toEqual({ lat: near(lat), lon: near(lon) });
});

it.each([
  ['91', 'Latitude must be between -90 and 90.'],
  ['48.5, 181', 'Longitude must be between -180 and 180.'],
  ['N 48° 60.0', 'Minutes must be below 60.'],
  ['48° 51\' 60"', 'Seconds must be below 60.'],
  ['E 2.25', 'Latitude takes N or S, not E.'],
  ['S -33.5', 'Use a minus or S, not both.'],
  ['48,5,2', 'Either comma could be the decimal mark.'],
  ['48 2', 'This could be degrees and minutes, or a pair.'],
  ['48 51 2 17', 'It is not clear where the latitude ends.'],
  ['48.5 N 2.25 O', 'O is east in some languages and west in others.'],
  ['48.51.30', 'Write the latitude like'],
  ['N 48° 51. 102', 'Write the latitude like'],
  ['48 .858', 'Write the latitude like'],
  ['N 48° 51.1 02', 'It is not clear where the latitude ends.'],
  ['Paris', 'Write the latitude like'],
  ['', 'Write the latitude like'],
])('refuses "%s" with: %s', (typed, reason) => {
  expect(readCoordinates(typed, 'lat').message).toContain(reason);
});
