import type { Line, Position } from '@core/geo/position';
import type { BeadProgress } from '@core/ride/beadState';
import type { Tile } from '@core/tiles/tile';
import type { TileUrls } from '@core/tiles/tileUrls';

export interface MapWaypoint extends Position {
  name: string;
}

export interface MapLook {
  /** Each becomes a CSS variable. */
  colors: { route: string; card: string; action: string };
  tiles: 'plain' | 'dimmed' | 'tinted';
}

export interface PuckPosition extends Position {
  accuracyM: number;
}

export type ToPage =
  | { type: 'look'; look: MapLook }
  | { type: 'route'; waypoints: MapWaypoint[]; isEditable: boolean }
  | { type: 'track'; lines: Line[] }
  | { type: 'progress'; progress: BeadProgress }
  | { type: 'position'; position: PuckPosition | null }
  | { type: 'heading'; headingDeg: number | null }
  | { type: 'follow'; isOn: boolean }
  /** The route has been sent: frame it, and start loading tiles. */
  | { type: 'open' }
  | { type: 'fit' }
  | { type: 'zoom'; steps: number }
  | { type: 'tileUrls'; tile: Tile; urls: TileUrls };

export type FromPage =
  /** The page has loaded, or loaded again, and knows nothing. */
  | { type: 'ready' }
  | { type: 'tileWanted'; tile: Tile }
  | { type: 'view'; centre: Position; zoom: number }
  /** Whether the tile in the middle of the view has failed to load. */
  | { type: 'coverage'; isBlank: boolean }
  /** The user has taken hold of the map. */
  | { type: 'grabbed' }
  | { type: 'longPress'; position: Position }
  | { type: 'beadTapped'; seq: number }
  | { type: 'beadDragged'; seq: number; position: Position };
