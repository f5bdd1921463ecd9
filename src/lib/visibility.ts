import { AppState } from 'react-native';

import type { Visibility } from '@core/ports/device';

/** iOS's `inactive` (a call, the app switcher, a system dialog) is not the background. */
const isInBackground = () => AppState.currentState === 'background';

export const visibility: Visibility = {
  isInBackground,

  watch(onChange) {
    let wasInBackground = isInBackground();
    const subscription = AppState.addEventListener('change', (state) => {
      if ((state === 'background') === wasInBackground) return;
      wasInBackground = !wasInBackground;
      onChange(wasInBackground);
    });
    return () => subscription.remove();
  },
};
