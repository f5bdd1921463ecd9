import { useEffect } from 'react';
import type { StoreApi } from 'zustand';

import type { Line } from '@core/geo/position';
import type { BeadProgress } from '@core/ride/beadState';
import type { Fix } from '@core/ride/fix';
import type { Heading } from '@core/ride/heading';
import type { Look } from '@ui/theme/palettes';
import { useColors, useLook } from '@ui/theme/Theme';

import type { FrameHandle } from './frame';
import type { MapLook, MapWaypoint, ToPage } from './messages';

export interface MapContent {
  waypoints: MapWaypoint[];
  outline: Line[];
  progress?: BeadProgress;
  /** Null while there is none. Leave it out on a map that never shows the user. */
  fix?: Fix | null;
  heading?: StoreApi<Heading>;
}

export function tell(page: FrameHandle | null, message: ToPage): void {
  page?.post(JSON.stringify(message));
}

const TILE_LOOKS: Record<Look, MapLook['tiles']> = {
  light: 'plain',
  dark: 'dimmed',
  sunlight: 'plain',
  night: 'tinted',
};

/** Sends a small message whenever its content changes. */
function useSmallMessage(page: FrameHandle | null, message: ToPage | undefined): void {
  const json = message && JSON.stringify(message);
  useEffect(() => {
    if (json) page?.post(json);
  }, [page, json]);
}

/** Keeps the page up to date, sending only the part that has changed. */
export function usePageSync(
  page: FrameHandle | null,
  { waypoints, outline, progress, fix, heading }: MapContent,
  { isEditable, isFollowing }: { isEditable: boolean; isFollowing: boolean },
): void {
  const look = { colors: useColors(), tiles: TILE_LOOKS[useLook()] };
  useSmallMessage(page, { type: 'look', look });

  useEffect(() => {
    const bare = waypoints.map(({ lat, lon, name }) => ({ lat, lon, name }));
    tell(page, { type: 'route', waypoints: bare, isEditable });
  }, [page, waypoints, isEditable]);
  useEffect(() => tell(page, { type: 'track', lines: outline }), [page, outline]);
  // After the route, which it frames, and before following, which overrules that.
  useEffect(() => tell(page, { type: 'open' }), [page]);

  // Only these two, because the rest of a ride changes with every fix.
  const beads = progress && {
    activeWaypointSeq: progress.activeWaypointSeq,
    reachedSeqs: progress.reachedSeqs,
  };
  useSmallMessage(page, beads && { type: 'progress', progress: beads });

  const position = fix ? { lat: fix.lat, lon: fix.lon, accuracyM: fix.accuracyM ?? 0 } : null;
  useSmallMessage(page, { type: 'position', position });
  useSmallMessage(page, { type: 'follow', isOn: isFollowing });

  useEffect(() => {
    if (!heading) return;
    let sentDeg: number | null | undefined;
    function sendHeading({ deg, source }: Heading): void {
      const headingDeg = source === 'none' ? null : Math.round(deg);
      if (headingDeg !== sentDeg) tell(page, { type: 'heading', headingDeg });
      sentDeg = headingDeg;
    }
    sendHeading(heading.getState());
    return heading.subscribe(sendHeading);
  }, [page, heading]);
}
