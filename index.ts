import { registerRootComponent } from 'expo';

import { startApp } from '@features/shell/startApp';
import { deviceServices } from '@lib/services';
import { USER_AGENT } from '@lib/tileSource';
import { publishMapPage } from '@lib/tileStore';
import { createWebViewFrame } from '@map/webViewFrame';

const { Root } = startApp(deviceServices, createWebViewFrame(publishMapPage, USER_AGENT));

registerRootComponent(Root);
