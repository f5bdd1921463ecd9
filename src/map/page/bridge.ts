import type { LatLng } from 'leaflet';

import { signedDeg } from '@core/geo/angles';
import type { Position } from '@core/geo/position';
import type { FromPage, ToPage } from '@map/messages';

declare const ReactNativeWebView: { postMessage(json: string): void };

export function send(message: FromPage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function listen(onMessage: (message: ToPage) => void): void {
  // iOS dispatches on `window` and Android on `document`. Capturing on `window` hears both.
  window.addEventListener(
    'message',
    (event: MessageEvent<string>) => onMessage(JSON.parse(event.data) as ToPage),
    { capture: true },
  );
}

/** Leaflet's longitudes run past ±180. */
export function toPosition({ lat, lng }: LatLng): Position {
  return { lat, lon: signedDeg(lng) };
}
