import type { CuePlayer } from './cues';
import type { Clock, Stop, Visibility } from './device';
import type { FileInbox, FileOutbox } from './files';
import type { Compass, LocationSource } from './location';
import type { Sql } from './sql';
import type { TileClient, TileSource, TileStore } from './tiles';

/** Everything that the app needs from the device. An entry point builds one. */
export interface Services {
  openDatabase(): Promise<Sql>;
  newId(): string;
  clock: Clock;
  visibility: Visibility;
  keepAwake(): Stop;
  location: LocationSource;
  compass: Compass;
  askToNotify(): Promise<void>;
  cuePlayer: CuePlayer;
  inbox: FileInbox;
  outbox: FileOutbox;
  /** Null in a build that was given no tile address. */
  tileSource: TileSource | null;
  tileClient: TileClient;
  tileStore: TileStore;
}
