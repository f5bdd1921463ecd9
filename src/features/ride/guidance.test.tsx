import { at } from '@dev/samples/terrain';
import { ford, gate, riverWalk } from '@dev/testing/fixtures';
import { moveTo, openRide, press, reading, screen } from '@dev/testing/screens';
import { PALETTES } from '@ui/theme/palettes';

describe('cues', () => {
  it('come as a haptic, with no notification, while the app is on screen', async () => {
    const phone = await openRide();

    await moveTo(phone, gate);

    expect(phone.cues).toEqual({
      onScreen: ['Gate reached · next: Ford, 1.0 km'],
      inBackground: [],
    });
  });

  it('can be turned off during a ride', async () => {
    const phone = await openRide();
    await press('Ride menu');
    await press('Settings');
    await press('Cues', 'switch');

    await moveTo(phone, gate);

    expect(phone.cues.onScreen).toEqual([]);
  });
});

describe('the off-track banner', () => {
  async function strayFrom(track) {
    const phone = await openRide({ roadbooks: [{ ...riverWalk, track }] });
    await moveTo(phone, gate);
    await moveTo(phone, at(300, 120));
    return phone;
  }

  it('gives the distance to the track', async () => {
    await strayFrom([[gate, ford]]);

    expect(screen.getByText('Off the track by 120 m')).toBeVisible();
  });

  it('clears back on the track', async () => {
    await moveTo(await strayFrom([[gate, ford]]), at(500, 30));

    expect(screen.getByText('GPS ±5 m')).toBeVisible();
  });

  it('never shows for a roadbook with no track', async () => {
    await strayFrom([]);

    expect(screen.getByText('GPS ±5 m')).toBeVisible();
  });
});

describe('what comes next', () => {
  async function leaveTheGate(module, speedMs) {
    await moveTo(await openRide(), gate, { speedMs });
    await press(module, 'tab');
  }

  it('shows the turn after the active waypoint', async () => {
    await leaveTheGate('Orientation', 5);

    expect(screen.getByText('then left 90°')).toBeVisible();
  });

  it('shows the distance remaining and the time to the waypoint', async () => {
    await leaveTheGate('Measures', 5);

    expect(['Remaining', 'Time to waypoint'].map(reading)).toEqual(['2.0 km', '3:20 min']);
  });

  it('shows no time at rest', async () => {
    await leaveTheGate('Measures', 0.1);

    expect(reading('Time to waypoint')).toBe('—');
  });
});

describe('the display', () => {
  it('turns night red from the ride screen, map included', async () => {
    const phone = await openRide();
    await press('Map', 'tab');

    await press('Ride menu');
    await press('Night red', 'radio');

    expect(screen.getByText('Pause')).toHaveStyle({ color: PALETTES.night.onFill });
    expect(phone.map.takeMessages().at(-1).look).toEqual({
      colors: PALETTES.night,
      tiles: 'tinted',
    });
  });

  it('turns to sunlight from Settings', async () => {
    await openRide();
    await press('Ride menu');
    await press('Settings');

    await press('Sunlight', 'radio');

    expect(screen.getByText('Units')).toHaveStyle({ color: PALETTES.sunlight.text });
  });
});
