import { at } from '@dev/samples/terrain';
import { gate } from '@dev/testing/fixtures';
import { happen, moveTo, openRide, press, screen } from '@dev/testing/screens';

async function openMapTab() {
  const phone = await openRide();
  await press('Map', 'tab');
  phone.map.takeMessages();
  return phone;
}

const sentTypes = (phone) => phone.map.takeMessages().map((message) => message.type);

it('sends the page the position for a fix, never the route', async () => {
  const phone = await openMapTab();

  await moveTo(phone, at(-500, 0));

  expect(sentTypes(phone)).toEqual(['position']);
});

it('sends the page the beads’ states when a waypoint is reached', async () => {
  const phone = await openMapTab();

  await moveTo(phone, gate);

  expect(phone.map.takeMessages()).toContainEqual({
    type: 'progress',
    progress: { activeWaypointSeq: 1, reachedSeqs: [0] },
  });
});

it('sends everything again to a page that has restarted', async () => {
  const phone = await openMapTab();

  await happen(() => phone.map.send({ type: 'ready' }));

  expect(sentTypes(phone)).toEqual([
    'look',
    'route',
    'track',
    'open',
    'progress',
    'position',
    'follow',
    'heading',
  ]);
});

it('says that the map is unavailable when its tiles fail', async () => {
  const phone = await openMapTab();

  await happen(() => phone.map.send({ type: 'coverage', isBlank: true }));

  expect(screen.getByText('Map unavailable offline')).toBeVisible();
});

it('stops following when the user drags the map', async () => {
  const phone = await openMapTab();

  await happen(() => phone.map.send({ type: 'grabbed' }));

  expect(phone.map.takeMessages()).toEqual([{ type: 'follow', isOn: false }]);
});

it.each([
  ['Zoom in', { type: 'zoom', steps: 1 }],
  ['Zoom out', { type: 'zoom', steps: -1 }],
  ['Show the whole route', { type: 'fit' }],
])('passes "%s" on to the page', async (button, message) => {
  const phone = await openMapTab();

  await press(button);

  expect(phone.map.takeMessages()).toContainEqual(message);
});
