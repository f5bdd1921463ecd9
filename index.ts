import { registerRootComponent } from 'expo';

import { startApp } from '@features/shell/startApp';
import { deviceServices } from '@lib/services';

registerRootComponent(startApp(deviceServices).Root);
