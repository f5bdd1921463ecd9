import * as Haptics from 'expo-haptics';
import * as Notifications from 'expo-notifications';
import { AccessibilityInfo } from 'react-native';

import { cuePlayer } from './cuePlayer';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const reached = { text: 'Gate reached', isWarning: false };
const missed = { text: 'Missed 2 · Ford', isWarning: true };

it('makes a warning feel different from progress', async () => {
  await cuePlayer.onScreen(reached);
  await cuePlayer.onScreen(missed);

  expect(Haptics.notificationAsync.mock.calls).toEqual([['success'], ['error']]);
});

it('announces a cue to screen readers', async () => {
  await cuePlayer.onScreen(reached);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Gate reached');
});

it('notifies with sound, on a high-importance channel', async () => {
  await cuePlayer.inBackground(reached);

  const [[channelId, channel]] = Notifications.setNotificationChannelAsync.mock.calls;
  expect(channel.importance).toBe(Notifications.AndroidImportance.HIGH);
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { body: 'Gate reached', sound: true }, trigger: { channelId } }],
  ]);
});

it('replaces the last notification', async () => {
  await cuePlayer.inBackground(reached);
  await cuePlayer.inBackground(missed);

  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: 'cue' }],
    [{ identifier: 'cue' }],
  ]);
});
