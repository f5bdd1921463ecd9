import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import type { Services } from '@core/ports/services';
import { startApp } from '@features/shell/startApp';
import { deviceServices } from '@lib/services';
import { openSqlite, privateDirectory } from '@lib/sqlite';
import { USER_AGENT } from '@lib/tileSource';
import { publishMapPage } from '@lib/tileStore';
import { createWebViewFrame } from '@map/webViewFrame';

import { IframeFrame } from './browser/IframeFrame';
import { browserServices } from './browser/services';
import { browserTileFolder } from './browser/tiles';
import { addSampleOnce } from './simulator/devData';
import { Panel } from './simulator/Panel';
import { startTraveller } from './simulator/traveller';
import { DEV_ID_PREFIX, phoneTileFolder, phoneTileStore } from './standIns/phoneTiles';
import { createStandIns } from './standIns/standIns';
import { createTileServer } from './standIns/tileServer';

const isBrowser = Platform.OS === 'web';
const standIns = createStandIns();

const services: Services = {
  ...deviceServices,
  ...(isBrowser ? browserServices : { tileStore: phoneTileStore }),
  ...createTileServer(standIns.conditions, isBrowser ? browserTileFolder : phoneTileFolder),
  ...standIns.services,
  // Its own ids and file, so that simulated data never mixes with real data on a phone.
  newId: () => DEV_ID_PREFIX + deviceServices.newId(),
  openDatabase: () => openSqlite('waybead-dev.db', privateDirectory()),
};

const mapFrame = isBrowser ? IframeFrame : createWebViewFrame(publishMapPage, USER_AGENT);
const { app, Root } = startApp(services, mapFrame);
const traveller = startTraveller(app, standIns);
void addSampleOnce(app);

registerRootComponent(function DevRoot() {
  return (
    <>
      <Root />
      <Panel app={app} standIns={standIns} traveller={traveller} />
    </>
  );
});
