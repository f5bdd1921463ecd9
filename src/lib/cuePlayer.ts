import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import type { CuePlayer } from '@core/ports/cues';

import { notify } from './notifications';

export const cuePlayer: CuePlayer = {
  async onScreen({ text, isWarning }) {
    AccessibilityInfo.announceForAccessibility(text);
    await notificationAsync(
      isWarning ? NotificationFeedbackType.Error : NotificationFeedbackType.Success,
    );
  },

  inBackground: ({ text }) => notify(text),
};
