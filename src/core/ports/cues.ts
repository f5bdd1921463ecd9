import type { Cue } from '@core/ride/cues';

export interface CuePlayer {
  /** A haptic, and an announcement for screen readers. */
  onScreen(cue: Cue): Promise<void>;
  /** A notification with sound, in place of the last. */
  inBackground(cue: Cue): Promise<void>;
}
