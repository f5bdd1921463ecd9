import { randomUUID } from 'expo-crypto';

import type { Services } from '@core/ports/services';

import { compass } from './compass';
import { cuePlayer } from './cuePlayer';
import { fileInbox } from './fileInbox';
import { fileOutbox } from './fileOutbox';
import { keepAwake } from './keepAwake';
import { locationSource } from './location';
import { askToNotify } from './notifications';
import { openSqlite, privateDirectory } from './sqlite';
import { createTileClient } from './tileClient';
import { configuredTileSource, USER_AGENT } from './tileSource';
import { tileStore } from './tileStore';
import { visibility } from './visibility';

export const deviceServices: Services = {
  openDatabase: () => openSqlite('waybead.db', privateDirectory()),
  newId: randomUUID,
  clock: { now: Date.now },
  visibility,
  keepAwake,
  location: locationSource,
  compass,
  askToNotify,
  cuePlayer,
  inbox: fileInbox,
  outbox: fileOutbox,
  tileSource: configuredTileSource(),
  tileClient: createTileClient(USER_AGENT),
  tileStore,
};
