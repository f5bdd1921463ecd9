import * as Notifications from 'expo-notifications';

const CUE_CHANNEL = 'cues';

/** The same for every cue, so that a new one replaces the last. */
const NOTIFICATION_ID = 'cue';

/** Only Android has channels. One with no `sound` key gets the default sound. */
function ensureChannel(): Promise<unknown> {
  return Notifications.setNotificationChannelAsync(CUE_CHANNEL, {
    name: 'Ride cues',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

/** For cues, and for the ride's own notification, which Android 13 and later otherwise hide. */
export async function askToNotify(): Promise<void> {
  await ensureChannel();
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
}

export async function notify(body: string): Promise<void> {
  await ensureChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content: { body, sound: true },
    // Immediate on both systems.
    trigger: { channelId: CUE_CHANNEL },
  });
}
