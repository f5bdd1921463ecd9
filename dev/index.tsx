import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import type { Services } from '@core/ports/services';
import { startApp } from '@features/shell/startApp';
import { deviceServices } from '@lib/services';
import { openSqlite, privateDirectory } from '@lib/sqlite';

import { browserServices } from './browser/services';
import { addSampleOnce } from './simulator/devData';
import { Panel } from './simulator/Panel';
import { startTraveller } from './simulator/traveller';
import { createStandIns } from './standIns/standIns';

const standIns = createStandIns();

const services: Services = {
  ...deviceServices,
  ...(Platform.OS === 'web' && browserServices),
  ...standIns.services,
  // Its own file, so that simulated rides never mix with real ones on a phone.
  openDatabase: () => openSqlite('waybead-dev.db', privateDirectory()),
};

const { app, Root } = startApp(services);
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
