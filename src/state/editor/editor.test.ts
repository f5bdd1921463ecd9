import { isOutdated } from '@core/tiles/pack';
import { at, place } from '@dev/samples/terrain';
import { riverWalk } from '@dev/testing/fixtures';
import { install } from '@dev/testing/headless';

import { createEditor } from './editor';

async function edit() {
  const installed = await install();
  const { app } = installed;
  const id = await app.library.add(
    { ...riverWalk, track: [[at(0, 0), at(1, 1), at(1000, 0)]] },
    'kml',
  );
  const editor = createEditor(app.drafts, await app.drafts.readSource(id), 'manual', 0);
  return {
    ...installed,
    id,
    editor,
    stored: async () => (await app.library.readRoute(id)).roadbook,
  };
}

it('updates the count, the distance and the thumbnail on save', async () => {
  const { editor, stored } = await edit();

  editor.remove(2);
  await editor.save();

  expect(await stored()).toMatchObject({
    waypointCount: 2,
    totalDistanceM: expect.closeTo(1000, 0),
    sketch: { beads: [{}, {}] },
  });
});

it('keeps an imported roadbook’s track and source', async () => {
  const { editor, phone, stored } = await edit();

  editor.remove(2);
  await editor.save();

  expect([phone.sqlite.count('trackPoints'), (await stored()).sourceFormat]).toEqual([3, 'kml']);
});

it('changes nothing when a save fails halfway', async () => {
  const { editor, phone, stored } = await edit();
  const before = await stored();
  editor.remove(2);
  phone.sqlite.failOn(/INTO waypoints/);

  await Promise.allSettled([editor.save()]);

  expect([await stored(), phone.sqlite.count('waypoints')]).toEqual([before, 3]);
});

it('leaves no draft behind when every change is undone', async () => {
  const { app, editor } = await edit();

  editor.remove(2);
  editor.undo();

  expect(await app.drafts.list()).toEqual([]);
});

it('does not hand out a default name twice', async () => {
  const { editor } = await edit();
  editor.add(place('', 0, 0));
  editor.remove(0);

  editor.add(place('', 0, 0));

  expect(editor.store.getState().draft.waypoints.map(({ name }) => name)).toEqual([
    'Ford',
    'Mill',
    'WP 4',
    'WP 5',
  ]);
});

it.each([
  ['moving', at(9000, 0), true],
  ['renaming', { name: 'Weir' }, false],
])(
  'after %s a waypoint to %j, the offline map being outdated is %s',
  async (_, changes, expected) => {
    const { app, id, editor, stored } = await edit();
    await app.packs.download(id, { shape: 'box', maxZoom: 8 });

    editor.change(1, changes);
    await editor.save();

    expect(isOutdated(app.packs.store.getState().packs[0], await stored())).toBe(expected);
  },
);
