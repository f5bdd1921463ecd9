import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import type { LocationAccess, LocationSource } from '@core/ports/location';
import type { Fix } from '@core/ride/fix';
import type { Sampling } from '@core/ride/sampling';

const RIDE_TASK = 'waybead-ride';

const ACCURACIES = {
  best: Location.Accuracy.BestForNavigation,
  high: Location.Accuracy.High,
  balanced: Location.Accuracy.Balanced,
};

function toOptions(sampling: Sampling): Location.LocationOptions {
  return {
    accuracy: ACCURACIES[sampling.accuracy],
    timeInterval: sampling.intervalMs,
    // Left out, Android picks a filter of up to 100 m.
    distanceInterval: sampling.distanceFilterM,
    mayShowUserSettingsDialog: false,
  };
}

/** iOS reports a missing value as a negative one. */
function unlessNegative(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

/** Android reports a missing value as 0, which would read as due north or sea level. */
function unlessAndroidZero(value: number | null): number | null {
  return Platform.OS === 'android' && value === 0 ? null : value;
}

function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  return {
    t: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: unlessNegative(coords.accuracy) || null,
    speedMs: unlessNegative(coords.speed),
    courseDeg: unlessAndroidZero(unlessNegative(coords.heading)),
    altitudeM:
      unlessNegative(coords.altitudeAccuracy ?? 0) === null
        ? null
        : unlessAndroidZero(coords.altitude),
  };
}

function toAnswer({ status }: Location.PermissionResponse): LocationAccess['background'] {
  if (status === Location.PermissionStatus.GRANTED) return 'granted';
  return status === Location.PermissionStatus.UNDETERMINED ? 'unasked' : 'denied';
}

async function checkForeground(): Promise<LocationAccess['foreground']> {
  // First, because iOS reports every app as denied while the services are off.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  const permission = await Location.getForegroundPermissionsAsync();
  const isCoarse =
    permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
  if (permission.granted) return isCoarse ? 'approximate' : 'granted';
  // Android reports an "only this time" that has run out as denied.
  return permission.canAskAgain ? 'unasked' : 'denied';
}

export const locationSource: LocationSource = {
  checkAccess: async () => ({
    foreground: await checkForeground(),
    background: toAnswer(await Location.getBackgroundPermissionsAsync()),
  }),
  askForForeground: Location.requestForegroundPermissionsAsync,
  askForBackground: Location.requestBackgroundPermissionsAsync,
  async openSystemSettings() {
    // The app's own page on Android has no switch for the location services.
    const needsSwitch = Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync());
    if (needsSwitch) await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    else await Linking.openSettings();
  },

  async watch(sampling, onFix, onError) {
    const onLocation = (location: Location.LocationObject) => onFix(toFix(location));
    const watch = await Location.watchPositionAsync(toOptions(sampling), onLocation, onError);
    return () => watch.remove();
  },

  handleBackgroundFixes(handler) {
    type Batch = { locations: Location.LocationObject[] };
    TaskManager.defineTask<Batch>(RIDE_TASK, async ({ data, error }) => {
      // Awaited, because Android ends the runtime soon after the task returns.
      if (!error) await handler(data.locations.map(toFix));
    });
  },

  startBackground: (sampling) =>
    Location.startLocationUpdatesAsync(RIDE_TASK, {
      ...toOptions(sampling),
      activityType: Location.ActivityType.OtherNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: 'Waybead is navigating',
        notificationBody: 'GPS stays on until you pause or stop the ride.',
      },
    }),

  async stopBackground() {
    if (await Location.hasStartedLocationUpdatesAsync(RIDE_TASK)) {
      await Location.stopLocationUpdatesAsync(RIDE_TASK);
    }
  },
};
