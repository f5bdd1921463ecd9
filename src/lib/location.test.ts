import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { FULL_SAMPLING } from '@core/ride/sampling';

import { locationSource } from './location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(async () => ({ status: 'undetermined' })),
  watchPositionAsync: jest.fn(async () => ({ remove: jest.fn() })),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const MISSING = Platform.OS === 'ios' ? -1 : 0;

const reported = (coords) => ({
  timestamp: 1000.4,
  mocked: true,
  coords: {
    latitude: 46,
    longitude: 7,
    accuracy: 5,
    speed: 3,
    heading: 90,
    altitude: 800,
    altitudeAccuracy: 3,
    ...coords,
  },
});

async function watched(coords) {
  const onFix = jest.fn();
  await locationSource.watch(FULL_SAMPLING, onFix, jest.fn());
  Location.watchPositionAsync.mock.calls[0][1](reported(coords));
  return onFix.mock.calls[0][0];
}

function taskFor(handler) {
  locationSource.handleBackgroundFixes(handler);
  return TaskManager.defineTask.mock.calls[0][1];
}

describe('a fix', () => {
  it('keeps the receiver’s values, also from an external receiver', async () => {
    expect(await watched({})).toEqual({
      t: 1000,
      lat: 46,
      lon: 7,
      accuracyM: 5,
      speedMs: 3,
      courseDeg: 90,
      altitudeM: 800,
    });
  });

  it('does not read a missing course as north', async () => {
    expect((await watched({ heading: MISSING })).courseDeg).toBeNull();
  });

  it('does not read a missing accuracy as perfect', async () => {
    expect((await watched({ accuracy: MISSING })).accuracyM).toBeNull();
  });

  it('does not read a missing altitude as sea level', async () => {
    expect((await watched({ altitude: 0, altitudeAccuracy: MISSING })).altitudeM).toBeNull();
  });
});

describe('access', () => {
  const granted = { status: 'granted', granted: true };

  it.each([
    ['granted', true, granted],
    ['unasked', true, { status: 'undetermined', canAskAgain: true }],
    ['unasked', true, { status: 'denied', canAskAgain: true }],
    ['denied', true, { status: 'denied' }],
    ['approximate', true, { ...granted, android: { accuracy: 'coarse' } }],
    ['approximate', true, { ...granted, ios: { accuracy: 'reduced' } }],
    ['servicesOff', false, { status: 'denied' }],
  ])('is %s with services on: %s, and %j', async (expected, hasServices, permission) => {
    Location.hasServicesEnabledAsync.mockResolvedValue(hasServices);
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

    expect((await locationSource.checkAccess()).foreground).toBe(expected);
  });
});

describe('the background task', () => {
  it('starts with the options that keep it running', async () => {
    await locationSource.startBackground(FULL_SAMPLING);

    expect(Location.startLocationUpdatesAsync.mock.calls[0][1]).toMatchObject({
      accuracy: Location.Accuracy.BestForNavigation,
      timeInterval: 1000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      mayShowUserSettingsDialog: false,
      activityType: Location.ActivityType.OtherNavigation,
      foregroundService: { notificationTitle: 'Waybead is navigating' },
    });
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('when started is %s, is stopped %d times', async (hasStarted, stops) => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);

    await locationSource.stopBackground();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(stops);
  });

  it('returns only when the handler has finished', async () => {
    const stored = [];
    const task = taskFor(async (fixes) => {
      await new Promise((resolve) => setTimeout(resolve));
      stored.push(...fixes);
    });

    await task({ data: { locations: [reported({})] }, error: null });

    expect(stored).toHaveLength(1);
  });

  it('hands nothing on after an error', async () => {
    const handler = jest.fn();

    await taskFor(handler)({ data: null, error: { message: 'Denied' } });

    expect(handler).not.toHaveBeenCalled();
  });
});
