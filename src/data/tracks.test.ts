import * as fc from 'fast-check';

import { closestPass } from '@core/geo/sphere';
import { at } from '@dev/samples/terrain';
import { tour } from '@dev/samples/tour';
import { install } from '@dev/testing/headless';

import { readOutline, readOutlineNear } from './tracks';

const gapM = (point, lines) =>
  Math.min(
    ...lines.flatMap((line) =>
      line.slice(1).map((to, index) => closestPass(point, line[index], to).gapM),
    ),
  );

it('reads a few hundred of 50,000 points for a fix on the track', async () => {
  const long = tour(2, 50_000);
  const { phone, roadbookId } = await install({ roadbooks: [long] });

  const near = await readOutlineNear(phone.sqlite.sql, roadbookId, long.track[0][31_000]);

  expect(near.flat().length).toBeLessThan(300);
});

it('always includes the piece that is truly nearest', async () => {
  const { phone, roadbookId } = await install({ roadbooks: [tour(2, 5000)] });
  const whole = await readOutline(phone.sqlite.sql, roadbookId);
  const offsetM = fc.integer({ min: -5000, max: 35_000 });

  const holds = fc.asyncProperty(offsetM, offsetM, async (east, north) => {
    const near = await readOutlineNear(phone.sqlite.sql, roadbookId, at(east, north));
    expect(gapM(at(east, north), near)).toBe(gapM(at(east, north), whole));
  });

  await fc.assert(holds, { seed: 6 });
});
