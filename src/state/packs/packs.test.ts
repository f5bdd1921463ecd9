import { rmSync } from 'node:fs';

import { estimatePack } from '@core/tiles/plan';
import { riverWalk } from '@dev/testing/fixtures';
import { install, restart } from '@dev/testing/headless';

const choice = { shape: 'box', maxZoom: 15 };
const { tileCount } = estimatePack([riverWalk.waypoints], choice, null).size;
const pass = (ms = 60_000) => jest.advanceTimersByTimeAsync(ms);
const packsOf = (app) => app.packs.store.getState().packs;

/** Each tile takes 400 ms. */
async function startDownload(conditions) {
  const installed = await install({
    roadbooks: [riverWalk, riverWalk],
    conditions: { network: 'slow', ...conditions },
  });
  const { app, phone, roadbookId } = installed;
  const requests = jest.spyOn(phone.services.tileClient, 'get');
  await app.open();
  await app.packs.download(roadbookId, choice);
  const pack = () => packsOf(app).find((each) => each.roadbookId === roadbookId);
  return { ...installed, requests, pack, folders: phone.services.tileStore.listPackIds };
}

describe('a download', () => {
  it('makes four requests at once', async () => {
    const { requests } = await startDownload();

    await pass(100);

    expect(requests).toHaveBeenCalledTimes(4);
  });

  it('ends ready, with the size of its tiles', async () => {
    const { pack, requests } = await startDownload();

    await pass();

    const { body } = await requests.mock.results[0].value;
    expect(pack()).toMatchObject({ state: 'ready', progress: 1, bytes: tileCount * body.length });
  });

  it('does not write its progress once a tile', async () => {
    const { phone } = await startDownload();

    const statements = await phone.sqlite.statementsDuring(pass);

    expect(statements.filter((sql) => sql.includes('INTO packs')).length).toBeLessThan(
      tileCount / 4,
    );
  });

  it('keeps the screen from locking', async () => {
    const { phone } = await startDownload();

    await pass(100);

    expect(phone.device.isKeptAwake).toBe(true);
  });

  it('makes the next one wait its turn', async () => {
    const { app, ids } = await startDownload();

    await app.packs.download(ids[1], choice);
    await pass(1000);

    expect(
      packsOf(app)
        .map(({ state }) => state)
        .sort(),
    ).toEqual(['downloading', 'queued']);
  });
});

describe('a tile that the server lacks', () => {
  const notFound = { status: 404, retryAfter: null, body: new Uint8Array() };

  it('is passed over, and counted', async () => {
    const { pack, requests } = await startDownload();
    await pass(1000);

    requests.mockResolvedValueOnce(notFound);
    await pass();

    expect(pack()).toMatchObject({
      state: 'ready',
      failure: 'The map server lacks 1 tile of this area.',
    });
  });

  it('fails the pack when most are like it', async () => {
    const { pack, requests } = await startDownload();
    await pass(1000);

    requests.mockResolvedValue(notFound);
    await pass();

    expect(pack().state).toBe('failed');
  });
});

describe('a failure', () => {
  it.each([
    [{ network: 'offline' }, 'The map server could not be reached.'],
    [{ tilesLeft: 0 }, 'The map server is getting too many requests (HTTP 429).'],
    [{ freeBytes: 0 }, 'The phone’s storage is full.'],
  ])('on %j gives its reason and keeps the progress', async (trouble, failure) => {
    const { pack, phone } = await startDownload();
    await pass(1000);

    phone.conditions.setState(trouble);
    await pass();

    expect(pack()).toMatchObject({ state: 'failed', failure });
    expect(pack().progress * tileCount).toBeGreaterThanOrEqual(8);
  });

  it('of the database fails the pack too', async () => {
    const { pack, phone } = await startDownload();

    phone.sqlite.failOn(/INTO packs/);
    await pass();

    expect(pack()).toMatchObject({ state: 'failed', failure: 'The phone’s storage is full.' });
  });

  it('stops every worker', async () => {
    const { requests } = await startDownload({ tilesLeft: 0 });

    await pass();

    expect(requests).toHaveBeenCalledTimes(4);
  });
});

describe('Retry', () => {
  async function retryAfter(ms) {
    const download = await startDownload({ tilesLeft: 8 });
    await pass(ms);
    download.phone.conditions.setState({ tilesLeft: Infinity });
    download.requests.mockClear();
    await download.app.packs.download(download.roadbookId, choice);
    return download;
  }

  it('fetches only what is missing', async () => {
    const { requests } = await retryAfter(90_000);

    await pass();

    expect(requests).toHaveBeenCalledTimes(tileCount - 8);
  });

  it('asks nothing of the server before its Retry-After', async () => {
    const { requests } = await retryAfter(5000);

    await pass();

    expect(requests).not.toHaveBeenCalled();
  });

  it('keeps its tiles when cancelled', async () => {
    const { app, pack } = await retryAfter(90_000);

    await Promise.all([app.packs.cancel(pack()), pass()]);

    expect(pack()).toMatchObject({ state: 'failed', progress: 8 / tileCount });
  });
});

describe('nothing is left', () => {
  it('of a first download that is cancelled', async () => {
    const { app, pack, folders } = await startDownload();
    await pass(1000);

    await Promise.all([app.packs.cancel(pack()), pass()]);

    expect([packsOf(app), await folders()]).toEqual([[], []]);
  });

  it('of a download whose roadbook is deleted', async () => {
    const { app, roadbookId, folders } = await startDownload();
    await pass(1000);

    await Promise.all([app.library.remove(roadbookId), pass()]);

    expect([packsOf(app), await folders()]).toEqual([[], []]);
  });

  it('at launch, of tiles whose pack has gone', async () => {
    const { phone, folders } = await startDownload();
    await pass();
    await phone.sqlite.sql.exec('DELETE FROM packs');

    await restart(phone).open();

    expect(await folders()).toEqual([]);
  });
});

describe('at launch, a pack has failed', () => {
  async function stateAfterRestart(phone) {
    const app = restart(phone);
    await app.open();
    return packsOf(app)[0].state;
  }

  it('if the app was killed during its download', async () => {
    const { phone } = await startDownload();
    await pass(1000);

    expect(await stateAfterRestart(phone)).toBe('failed');
  });

  it('if a restored backup came without its tiles', async () => {
    const { phone } = await startDownload();
    await pass();
    rmSync(phone.tilesFolder, { recursive: true });

    expect(await stateAfterRestart(phone)).toBe('failed');
  });
});
