import { randomUUID } from 'node:crypto';
import path from 'node:path';

import type { Services } from '@core/ports/services';

import { createFiles } from './files';
import { createMapPage } from './mapPage';
import { createNodeSqlite } from './nodeSqlite';
import { createNodeTileFolder, createNodeTileStore } from './nodeTiles';
import { createStandIns } from './standIns';
import { createTileServer } from './tileServer';

/** A whole imaginary phone, for tests, tools and benchmarks. It outlives the apps started on it. */
export function createNodePhone() {
  const standIns = createStandIns();
  const sqlite = createNodeSqlite();
  const { files, services: fileServices } = createFiles();
  const cues = { onScreen: [] as string[], inBackground: [] as string[] };
  const device = { isKeptAwake: false, wasAskedToNotify: false };

  // Playwright empties this folder at the start of each run.
  const folder = path.resolve('test-results', randomUUID());
  const tilesFolder = path.join(folder, 'tiles');

  const services: Services = {
    ...createTileServer(standIns.conditions, createNodeTileFolder(folder)),
    tileStore: createNodeTileStore(tilesFolder, standIns.conditions),
    ...standIns.services,
    ...fileServices,
    openDatabase: async () => sqlite.sql,
    newId: randomUUID,
    keepAwake() {
      device.isKeptAwake = true;
      return () => {
        device.isKeptAwake = false;
      };
    },
    cuePlayer: {
      onScreen: async (cue) => void cues.onScreen.push(cue.text),
      inBackground: async (cue) => void cues.inBackground.push(cue.text),
    },
    async askToNotify() {
      device.wasAskedToNotify = true;
    },
  };

  return { ...standIns, services, sqlite, files, device, cues, tilesFolder, map: createMapPage() };
}

export type NodePhone = ReturnType<typeof createNodePhone>;
