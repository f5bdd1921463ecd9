import * as Notifications from 'expo-notifications';

/** Without this, Android 13 and later hide the ride's notification. */
export async function askToNotify(): Promise<void> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
}
