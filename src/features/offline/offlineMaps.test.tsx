import { existsSync } from 'node:fs';

import { tileAt } from '@core/tiles/tile';
import { place, roadbook } from '@dev/samples/terrain';
import { gate, riverWalk } from '@dev/testing/fixtures';
import { install } from '@dev/testing/headless';
import {
  change,
  happen,
  launch,
  openApp,
  openDetail,
  press,
  screen,
  wait,
} from '@dev/testing/screens';

async function openOffer(setup) {
  const phone = await openDetail(setup);
  await press(/^Download offline map/);
  return phone;
}

async function download(conditions) {
  const phone = await openOffer({ conditions });
  await press('Download');
  await wait(1000);
  return phone;
}

it('acceptance 10: after a download, the Map tab gets its tiles in airplane mode', async () => {
  const phone = await download();
  await change(phone, { network: 'offline' });
  await press('Back');
  await press('Navigate');
  await press('Map', 'tab');

  await happen(() => phone.map.send({ type: 'tileWanted', tile: tileAt(gate, 15) }));

  const [{ url }] = phone.map.takeMessages().at(-1).urls.stored;
  expect(existsSync(decodeURI(new URL(url).pathname))).toBe(true);
});

it('shows the tiles and the size before a download', async () => {
  await openOffer();

  expect(screen.getByText(/^\d+ tiles · about [\d.]+ MB$/)).toBeVisible();
});

it('refuses the whole area of a long route, with the reason', async () => {
  await openOffer({ roadbooks: [roadbook([gate, place('Coast', 200_000, 200_000)])] });

  await press('Whole area', 'radio');

  expect(screen.getByText(/limit of 100,000 tiles/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Download' })).toBeDisabled();
});

it('keeps downloading, and shows progress, on another screen', async () => {
  await download({ network: 'slow' });

  await press('Back');
  await wait(10_000);

  expect(screen.getByText(/^Downloading [3-6]\d% · /)).toBeVisible();
});

it('goes back to the offer on Cancel', async () => {
  await download({ network: 'slow' });

  await press('Cancel');
  await wait(1000);

  expect(screen.getByRole('button', { name: 'Download' })).toBeVisible();
});

it('finishes a failed download on Retry', async () => {
  const phone = await download({ network: 'offline' });
  await change(phone, { network: 'online' });

  await press('Retry');
  await wait(1000);

  expect(screen.getByText(/^Ready · /)).toBeVisible();
});

it('deletes a map after a confirmation', async () => {
  const phone = await download();

  await press('Delete');
  await press('Delete map');

  expect(await phone.services.tileStore.listPackIds()).toEqual([]);
});

it('offers each roadbook’s map from Settings', async () => {
  await openApp({ roadbooks: [riverWalk, riverWalk] });

  await press('Settings');
  await press(/^Offline maps/);

  expect(screen.getAllByRole('button', { name: 'Download' })).toHaveLength(2);
});

it('says that a build has no map source, on the map and in place of Download', async () => {
  const { phone, roadbookId } = await install({ roadbooks: [riverWalk] });
  phone.services.tileSource = null;

  await launch(phone, `/roadbook/${roadbookId}`);

  expect(screen.getAllByText('No map source is set up')).toHaveLength(2);
});
