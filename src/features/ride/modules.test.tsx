import { act } from '@testing-library/react-native';

import { at } from '@dev/samples/terrain';
import { gate } from '@dev/testing/fixtures';
import { happen, moveTo, openRide, press, reading, screen, wait } from '@dev/testing/screens';

/** A quarter of the way from the gate to the ford, which is due east. */
async function onTheWay(module, motion = { speedMs: 5, courseDeg: 47 }) {
  const phone = await openRide();
  await moveTo(phone, gate);
  await moveTo(phone, at(250, 0), { ...motion, altitudeM: 812 });
  await press(module, 'tab');
  return phone;
}

const atRest = { speedMs: 0, courseDeg: 47 };
const pointCompass = (phone, deg, source = 'compass') =>
  happen(() => phone.compass.report({ deg, source }));

describe('Navigation', () => {
  it('shows the distance, the course and the bearing', async () => {
    await onTheWay('Navigation');

    expect(['To waypoint', 'Course', 'Bearing'].map(reading)).toEqual([
      '750 m',
      '047° true',
      '090° true',
    ]);
  });

  it('shows no course at rest', async () => {
    await onTheWay('Navigation', atRest);

    expect(reading('Course')).toBe('—');
  });

  it('says that north is up when there is no heading', async () => {
    await onTheWay('Navigation', atRest);

    expect(screen.getByText('No compass · north is up')).toBeVisible();
  });

  it('labels a magnetic heading', async () => {
    const phone = await onTheWay('Navigation', atRest);

    await pointCompass(phone, 10, 'magnetic');

    expect(screen.getByText('Compass · magnetic north')).toBeVisible();
  });

  it('does not render the screen again for a compass tick', async () => {
    const phone = await onTheWay('Navigation', atRest);
    await pointCompass(phone, 10);
    const { props } = screen.getByLabelText(/^To waypoint/);

    act(() => phone.compass.report({ deg: 140, source: 'compass' }));

    expect(screen.getByLabelText(/^To waypoint/).props).toBe(props);
  });
});

describe('Orientation', () => {
  it('turns from the GPS course while moving', async () => {
    const phone = await onTheWay('Orientation', { speedMs: 5, courseDeg: 55 });

    await pointCompass(phone, 170);

    expect(reading('Turn')).toBe('Right 35°');
  });

  it('turns from the compass at rest', async () => {
    const phone = await onTheWay('Orientation', atRest);

    await pointCompass(phone, 170);

    expect(reading('Turn')).toBe('Left 80°');
  });

  it('turns from the compass once fixes have stopped', async () => {
    const phone = await onTheWay('Orientation');
    await pointCompass(phone, 90);

    await wait(12_000);

    expect(reading('Turn')).toBe('Ahead');
  });

  it('shows the waypoint’s name, description and comments', async () => {
    await onTheWay('Orientation');

    expect(screen.getAllByText(/^(Ford|Knee deep|Not in spate)$/)).toHaveLength(3);
  });

  it('shows the position, the accuracy and the altitude', async () => {
    await onTheWay('Orientation');

    expect(['Position', 'Accuracy', 'Altitude'].map(reading)).toEqual([
      '46.50000, 8.00327',
      '±5 m',
      '812 m',
    ]);
  });
});

describe('Measures', () => {
  it('shows the five measures', async () => {
    await onTheWay('Measures');

    const labels = ['To waypoint', 'Leg', 'Speed', 'Done', 'Of total'];
    expect(labels.map(reading)).toEqual(['750 m', '1.0 km', '18.0 km/h', '250 m', '12 %']);
  });

  it('acceptance 9: after a switch to nautical, it shows NM and kn', async () => {
    await onTheWay('Measures');

    await press('Ride menu');
    await press('Settings');
    await press('Nautical', 'radio');
    await press('Back');

    expect(['To waypoint', 'Speed'].map(reading)).toEqual(['0.405 NM', '9.7 kn']);
  });

  it('shows no speed or time while the ride is paused', async () => {
    await onTheWay('Measures');

    await press('Pause');

    expect(['Speed', 'Time to waypoint'].map(reading)).toEqual(['— km/h', '—']);
  });

  it('runs no compass', async () => {
    const phone = await onTheWay('Measures');

    expect(phone.compass.isWatched()).toBe(false);
  });
});
