import { at } from '@dev/samples/terrain';
import { gate } from '@dev/testing/fixtures';
import { moveTo, openDetail, press, reading, screen, waypointNames } from '@dev/testing/screens';

async function startWith(option) {
  const phone = await openDetail();
  await press('Ways to start');
  await press(option, 'switch');
  await press('Start');
  return phone;
}

describe('from the nearest waypoint', () => {
  it('aims at the one nearest to the first good fix', async () => {
    const phone = await startWith('Start from the nearest waypoint');

    await moveTo(phone, at(1000, 900), { accuracyM: 900 });
    await moveTo(phone, at(800, 0));

    expect(screen.getByText('2/3 · Ford')).toBeVisible();
  });

  it('gives no cue for the waypoints that it passes over', async () => {
    const phone = await startWith('Start from the nearest waypoint');

    await moveTo(phone, at(800, 0));

    expect(phone.cues.onScreen).toEqual([]);
  });
});

describe('"I confirm each point"', () => {
  it('keeps the arrow on a point that the user is standing on', async () => {
    const phone = await startWith('I confirm each point');

    await moveTo(phone, gate);

    expect(screen.getByText('1/3 · Gate')).toBeVisible();
  });

  it('does not let a double tap confirm the next point too', async () => {
    await startWith('I confirm each point');

    await press('Reached');

    expect(screen.getByRole('button', { name: 'Reached' })).toBeDisabled();
  });

  it('finishes when the last point is confirmed', async () => {
    await startWith('I confirm each point');

    await press('Reached');
    await press('Reached');
    await press('Reached');

    expect(reading('Waypoints reached')).toBe('3 / 3');
  });
});

describe('a reversed copy', () => {
  async function reverse() {
    await openDetail();
    await press('More actions');
    await press('Make a reversed copy');
  }

  it('opens with the waypoints in reverse', async () => {
    await reverse();

    expect(waypointNames()).toEqual(['Mill', 'Ford', 'Gate']);
  });

  it('is listed beside the original', async () => {
    await reverse();

    await press('Back');

    expect(screen.getAllByText(/^River walk( \(reversed\))?$/)).toHaveLength(2);
  });
});
