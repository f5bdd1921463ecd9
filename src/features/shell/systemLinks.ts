import { isHandover, packLink } from '@core/formats/handover';

/** The time makes each handover a new route, since Android's Share always uses the same link. */
export function importRouteFor(link: string) {
  return `/import?file=${packLink(link)}&at=${Date.now()}` as const;
}

/** Sends a file from another app to Import. The router would take its URI for an unknown route. */
export function redirectSystemPath({ path }: { path: string }): string {
  return isHandover(path) ? importRouteFor(path) : path;
}
