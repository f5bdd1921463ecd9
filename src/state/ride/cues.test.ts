import { at, travel } from '@dev/samples/terrain';
import { ford, gate, mill, riverWalk } from '@dev/testing/fixtures';
import { startRide } from '@dev/testing/headless';

async function inPocket(corners, setup) {
  const { phone } = await startRide(setup);
  phone.conditions.setState({ isInBackground: true });
  return { phone, fixes: travel(corners, { startAt: phone.clock.now(), everyS: 4 }) };
}

/** Each fix comes twice, from the watch and from the task, as on a phone. */
async function cuesAlong(corners, setup) {
  const { phone, fixes } = await inPocket(corners, setup);
  for (const fix of fixes) {
    phone.location.toWatch(fix);
    await phone.location.toTask([fix]);
  }
  return phone.cues.inBackground;
}

it('gives exactly one cue a waypoint on a background ride', async () => {
  expect(await cuesAlong([at(-200, 0), gate, ford, mill])).toEqual([
    'Gate reached · next: Ford, 1.0 km, ahead',
    'Ford reached · next: Mill, 1.0 km, left',
    'Mill reached · roadbook complete',
  ]);
});

it('gives one cue, the latest, for a late batch', async () => {
  const { phone, fixes } = await inPocket([gate, ford, at(1000, 400)]);

  await phone.location.toTask(fixes);

  expect(phone.cues.inBackground).toEqual(['Ford reached · next: Mill, 600 m, ahead']);
});

it('cues a missed waypoint once', async () => {
  expect(await cuesAlong([at(-300, 70), at(600, 70)])).toEqual(['Missed 1 · Gate']);
});

it('names the finish, and not the waypoint that was missed before it', async () => {
  const cues = await cuesAlong([gate, at(930, 70), mill]);

  expect(cues.at(-1)).toBe('Mill reached · roadbook complete');
});

it('cues leaving the track, and coming back to it', async () => {
  const roadbooks = [{ ...riverWalk, track: [[at(-2000, 0), gate]] }];

  const cues = await cuesAlong([at(-2000, 0), at(-2000, 200), at(-1500, 0)], { roadbooks });

  expect(cues).toEqual(['Off the track by 80 m', 'Back on the track']);
});

it('gives no cue for a fix that could not be stored', async () => {
  const { phone, fixes } = await inPocket([gate]);
  phone.sqlite.failOn(/COMMIT/);

  await phone.location.toTask(fixes);

  expect(phone.cues.inBackground).toEqual([]);
});
