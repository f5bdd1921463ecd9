export type Units = 'metric' | 'imperial' | 'nautical';

export type DisplayMode = 'system' | 'sunlight' | 'night';

export interface Settings {
  units: Units;
  requiredAccuracyM: number;
  autoSwitchM: number;
  energySaver: boolean;
  backgroundNav: boolean;
  cues: boolean;
  display: DisplayMode;
}

export const DEFAULT_SETTINGS: Settings = {
  units: 'metric',
  requiredAccuracyM: 25,
  autoSwitchM: 30,
  energySaver: false,
  backgroundNav: true,
  cues: true,
  display: 'system',
};

export const ACCURACY_CHOICES_M = [10, 25, 50, 100];

export const AUTO_SWITCH_STEPS_M = [10, 15, 20, 25, 30, 40, 50, 75, 100, 150, 200, 300, 400, 500];
