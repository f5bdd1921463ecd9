import { randomUUID } from 'node:crypto';

import type { Services } from '@core/ports/services';

import { createFiles } from './files';
import { createNodeSqlite } from './nodeSqlite';
import { createStandIns } from './standIns';

/** A whole imaginary phone, for tests, tools and benchmarks. It outlives the apps started on it. */
export function createNodePhone() {
  const standIns = createStandIns();
  const sqlite = createNodeSqlite();
  const { files, services: fileServices } = createFiles();
  const device = { isKeptAwake: false, wasAskedToNotify: false };

  const services: Services = {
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
    async askToNotify() {
      device.wasAskedToNotify = true;
    },
  };

  return { ...standIns, services, sqlite, files, device };
}

export type NodePhone = ReturnType<typeof createNodePhone>;
