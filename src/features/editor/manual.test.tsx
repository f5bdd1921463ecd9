import { router } from 'expo-router';
import ReorderableList from 'react-native-reorderable-list';

import { at, place, roadbook } from '@dev/samples/terrain';
import {
  happen,
  killAndReopen,
  openApp,
  openDetail,
  openRide,
  press,
  reading,
  screen,
  type,
  wait,
  waypointNames,
} from '@dev/testing/screens';

async function openNew(setup) {
  const phone = await openApp(setup);
  await press('Add a roadbook');
  await press(/^New manual/);
  return phone;
}

async function openExisting(setup) {
  const phone = await openDetail(setup);
  await press('Edit');
  return phone;
}

const onMap = (phone, message) => happen(() => phone.map.send(message));
const longPress = (phone, position) => onMap(phone, { type: 'longPress', position });

it('acceptance 5: three long-pressed, named spots are listed in order after saving', async () => {
  const phone = await openNew();

  for (const [seq, name] of ['Oak', 'Ash', 'Elm'].entries()) {
    await longPress(phone, at(500 * seq, 0));
    await onMap(phone, { type: 'beadTapped', seq });
    await type('Name', name);
    await press('Save');
  }
  await press('Save');

  expect(reading('Waypoints')).toBe('3');
  expect(waypointNames()).toEqual(['Oak', 'Ash', 'Elm']);
});

describe('a new roadbook', () => {
  it('cannot be saved with no waypoint', async () => {
    await openNew();

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('opens its map on the user', async () => {
    const phone = await openNew();

    expect(phone.map.takeMessages()).toContainEqual({ type: 'follow', isOn: true });
  });

  it('takes a waypoint at the centre, with location denied and no network', async () => {
    const phone = await openNew({ conditions: { foreground: 'denied', network: 'offline' } });
    await onMap(phone, { type: 'view', centre: at(0, 0), zoom: 15 });

    await press('Add a waypoint at the centre');

    expect(waypointNames()).toEqual(['WP 1']);
  });

  it('is offered again after the app is killed', async () => {
    const phone = await openNew();
    await longPress(phone, at(0, 0));

    await killAndReopen(phone);
    await press(/^Continue editing/);

    expect(waypointNames()).toEqual(['WP 1']);
  });
});

describe('editing', () => {
  it.each([
    ['Move Mill up', ['Gate', 'Mill', 'Ford']],
    ['Move Gate down', ['Ford', 'Gate', 'Mill']],
    ['Remove Ford', ['Gate', 'Mill']],
  ])('"%s" leaves %j', async (button, names) => {
    await openExisting();

    await press(button);

    expect(waypointNames()).toEqual(names);
  });

  it('reorders when a row is dropped', async () => {
    await openExisting();

    await happen(() =>
      screen.UNSAFE_getByType(ReorderableList).props.onReorder({ from: 0, to: 2 }),
    );

    expect(waypointNames()).toEqual(['Ford', 'Mill', 'Gate']);
  });

  it('moves a dragged waypoint', async () => {
    const phone = await openExisting();

    await onMap(phone, { type: 'beadDragged', seq: 2, position: at(1000, 3000) });
    await press('Save');

    expect(reading('Distance')).toBe('4.0 km');
  });

  it('takes back only the last change on Undo', async () => {
    await openExisting();
    await press('Remove Ford');
    await press('Remove Mill');

    await press('Undo');

    expect(waypointNames()).toEqual(['Gate', 'Mill']);
  });

  it('changes the name and the description', async () => {
    await openExisting();

    await press('Rename River walk');
    await type('Name', 'Mill walk');
    await type('Description', 'Muddy');
    await press('Save');
    await press('Save');

    expect(screen.getAllByText(/^(Mill walk|Muddy)$/)).toHaveLength(2);
  });

  it('keeps the changes, and says so, when saving fails', async () => {
    const phone = await openExisting();
    await press('Remove Ford');
    phone.sqlite.failOn(/INTO waypoints/);

    await press('Save');

    expect(screen.getByText(/^The roadbook was not saved/)).toBeVisible();
    expect(waypointNames()).toEqual(['Gate', 'Mill']);
  });

  it('says so when work in progress cannot be stored', async () => {
    const phone = await openExisting();
    phone.sqlite.failOn(/INTO drafts/);

    await press('Remove Ford');

    expect(screen.getByText(/^Your last change would be lost/)).toBeVisible();
  });

  it('is refused during a ride', async () => {
    await openRide();
    await happen(router.back);

    await press('Edit');

    expect(screen.getByText('A ride is under way')).toBeVisible();
  });

  it('makes the offline map offer Update', async () => {
    const phone = await openDetail();
    await press(/^Download offline map/);
    await press('Towns', 'radio');
    await press('Download');
    await press('Back');
    await press('Edit');
    await longPress(phone, at(40_000, 0));
    await press('Save');

    await press(/^Offline map/);
    await press('Update');
    await wait();

    expect(screen.getByText(/^Ready · /)).toBeVisible();
  });
});

describe('leaving', () => {
  it('needs no confirmation without changes', async () => {
    await openExisting();

    await press('Close');

    expect(screen.getByRole('button', { name: 'Navigate' })).toBeVisible();
  });

  it('by the system’s back asks first when there are changes', async () => {
    await openExisting();
    await press('Remove Ford');

    await happen(router.back);

    expect(screen.getByText('Leave without saving?')).toBeVisible();
  });

  it('with Discard keeps the roadbook as it was, and no draft', async () => {
    const phone = await openExisting();
    await press('Remove Ford');

    await press('Close');
    await press('Discard');

    expect([reading('Waypoints'), phone.sqlite.count('drafts')]).toEqual(['3', 0]);
  });
});

describe('with 2,000 waypoints', () => {
  const full = roadbook(Array.from({ length: 2000 }, (_, index) => place('Post', index, 0)));

  it('the drawer draws only a few rows', async () => {
    await openExisting({ roadbooks: [full] });

    expect(waypointNames().length).toBeLessThan(30);
  });

  it('one more is refused with the limit', async () => {
    await longPress(await openExisting({ roadbooks: [full] }), at(0, 0));

    expect(screen.getByText('The limit is 2,000 waypoints.')).toBeVisible();
  });
});
