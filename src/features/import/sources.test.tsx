import { router } from 'expo-router';

import { at } from '@dev/samples/terrain';
import { fileOf } from '@dev/standIns/files';
import { gate, gpx, kml, placemark, rte, trk, wpt } from '@dev/testing/fixtures';
import { install } from '@dev/testing/headless';
import {
  happen,
  launch,
  moveTo,
  openApp,
  openRide,
  press,
  reading,
  screen,
} from '@dev/testing/screens';
import { redirectSystemPath } from '@features/shell/systemLinks';

const LINK = 'content://mail.example/document/msf%3A12%2Fpart?name=a%26b';
const threePoints = fileOf(
  'bay',
  kml(['7,46', '7.1,46', '7.2,46'].map((where) => placemark('Buoy', where)).join('')),
);

async function handOver(phone, file) {
  phone.files.byLink.set(LINK, file);
  await happen(() => router.navigate(redirectSystemPath({ path: LINK })));
}

describe('a file from another app', () => {
  it('acceptance 3: a KML with 3 points, shared from mail, opens on a preview of 3 waypoints', async () => {
    const { phone } = await install();
    phone.files.byLink.set(LINK, threePoints);

    await launch(phone, redirectSystemPath({ path: LINK }));

    expect(reading('Waypoints')).toBe('3');
  });

  it('opens even when the router missed the launch link', async () => {
    const { phone } = await install();
    phone.files.byLink.set(LINK, threePoints);
    phone.files.launchLink = LINK;

    await launch(phone);

    expect(reading('Waypoints')).toBe('3');
  });

  it('does not disturb a ride', async () => {
    const phone = await openRide();
    await handOver(phone, threePoints);

    await moveTo(phone, gate);
    await press('Cancel');

    expect(screen.getByText('2/3 · Ford')).toBeVisible();
  });

  it('shows that it is being read', async () => {
    await handOver(await openApp(), { ...threePoints, read: () => new Promise(() => {}) });

    expect(screen.getByText('Reading bay…')).toBeVisible();
  });

  it('gets a message when it cannot be opened', async () => {
    await handOver(await openApp(), undefined);

    expect(screen.getByText('File could not be read')).toBeVisible();
  });

  it('is released even when it is refused', async () => {
    const release = jest.fn();

    await handOver(await openApp(), { ...threePoints, sizeBytes: 99e6, release });

    expect(release).toHaveBeenCalledTimes(1);
  });
});

it.each(['waybead:///', 'waybead://settings', '%'])(
  'leaves the ordinary link %s to the router',
  (path) => {
    expect(redirectSystemPath({ path })).toBe(path);
  },
);

it('sends Android’s Share to Import', () => {
  expect(redirectSystemPath({ path: 'waybead://expo-sharing' })).toMatch(/^\/import\?file=/);
});

it('lists a file that was copied from a computer', async () => {
  const phone = await openApp();
  phone.files.transferred = [threePoints];

  await press('Import');
  await press(/^bay/);

  expect(reading('Waypoints')).toBe('3');
});

describe('the preview', () => {
  const line = [at(0, 0), at(3000, 0)];

  it('saves the way of reading that the user chose', async () => {
    await handOver(
      await openApp(),
      fileOf('trip.gpx', gpx(wpt('Inn', 46, 7) + rte('Pass road', line))),
    );

    await press(/^Route: Pass road/, 'radio');
    await press('Save');

    expect(reading('Distance')).toBe('3.0 km');
  });

  it('shows a long list of choices a page at a time', async () => {
    await handOver(await openApp(), fileOf('network.gpx', gpx(trk('', line).repeat(30))));

    await press('Show more');

    expect(screen.getAllByRole('radio')).toHaveLength(24);
  });

  it('has no choices for a simple file', async () => {
    await handOver(await openApp(), threePoints);

    expect(screen.queryAllByRole('radio')).toEqual([]);
  });

  it('says that waypoints were made from a bare track', async () => {
    await handOver(await openApp(), fileOf('tour.gpx', gpx(trk('Tour', line))));

    expect(screen.getByText(/^Waypoints were placed/)).toBeVisible();
  });
});
