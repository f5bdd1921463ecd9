import type { DisplayMode } from '@core/settings';

import type { Segment } from './Segments';

export const DISPLAY_MODES: Segment<DisplayMode>[] = [
  { value: 'system', label: 'Standard', icon: 'theme-light-dark' },
  { value: 'sunlight', label: 'Sunlight', icon: 'white-balance-sunny' },
  { value: 'night', label: 'Night red', icon: 'weather-night' },
];
