import type { ExpoConfig } from 'expo/config';

const ID = 'app.waybead';
const INK = '#14524A';
const NOTIFICATION_ICON = './assets/notification-icon.png';

const WHY_LOCATION = 'Waybead uses your location to guide you to waypoints and to mark new ones.';
const WHY_ALWAYS =
  'Waybead keeps guiding you during a ride while the screen is off or another app is open.';
const WHY_MOTION = 'Waybead reads the magnetometer to show which way you are facing.';

const ROUTE_FILES = [
  {
    extension: 'gpx',
    uti: 'com.topografix.gpx',
    mimeType: 'application/gpx+xml',
    base: 'public.xml',
  },
  {
    extension: 'kml',
    uti: 'com.google.earth.kml',
    mimeType: 'application/vnd.google-earth.kml+xml',
    base: 'public.xml',
  },
  {
    extension: 'kmz',
    uti: 'com.google.earth.kmz',
    mimeType: 'application/vnd.google-earth.kmz',
    base: 'public.zip-archive',
  },
];

/** Android's mail apps and browsers often give a route file only a general type. */
const ANDROID_MIME_TYPES = [
  ...ROUTE_FILES.map((file) => file.mimeType),
  'application/gpx',
  'application/xml',
  'text/xml',
  'application/octet-stream',
];

const TILE_URL_TEMPLATE = process.env.TILE_URL_TEMPLATE ?? '';
const TILE_ATTRIBUTION = process.env.TILE_ATTRIBUTION ?? '';

// Caught here, because on a phone a bad address only looks like having no network.
const placeholders = TILE_URL_TEMPLATE.match(/\{[^}]*\}/g)
  ?.sort()
  .join('');
if (
  TILE_URL_TEMPLATE &&
  !(TILE_URL_TEMPLATE.startsWith('https://') && placeholders === '{x}{y}{z}')
) {
  throw new Error('TILE_URL_TEMPLATE must start with https:// and hold just {z}, {x} and {y}.');
}

const config: ExpoConfig = {
  name: 'Waybead',
  slug: 'waybead',
  scheme: 'waybead',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  // The compass heading is not corrected for a turned screen.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { tileUrlTemplate: TILE_URL_TEMPLATE, tileAttribution: TILE_ATTRIBUTION },

  ios: {
    bundleIdentifier: ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      UIFileSharingEnabled: true,
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: ROUTE_FILES.map(({ extension, uti }) => ({
        CFBundleTypeName: `${extension.toUpperCase()} file`,
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: [uti],
      })),
      UTImportedTypeDeclarations: ROUTE_FILES.map(({ extension, uti, mimeType, base }) => ({
        UTTypeIdentifier: uti,
        UTTypeDescription: `${extension.toUpperCase()} file`,
        UTTypeConformsTo: [base],
        UTTypeTagSpecification: {
          'public.filename-extension': [extension],
          'public.mime-type': [mimeType],
        },
      })),
    },
  },

  android: {
    package: ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: INK,
    },
    permissions: [
      // The location task schedules persistent jobs. Without this, its first fix crashes the app.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.POST_NOTIFICATIONS',
    ],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.ACTIVITY_RECOGNITION',
    ],
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT', 'BROWSABLE'],
        data: ANDROID_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
  },

  plugins: [
    // Plugins act in reverse order, so this one undoes what expo-notifications adds.
    './plugins/withoutPush',
    './plugins/withTilesOutOfBackup',
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-sqlite',
    'expo-mail-composer',
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: WHY_LOCATION,
        locationAlwaysPermission: WHY_ALWAYS,
        locationAlwaysAndWhenInUsePermission: WHY_ALWAYS,
        motionUsagePermission: WHY_MOTION,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    ['expo-sensors', { motionPermission: WHY_MOTION }],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: INK }],
    ['expo-sharing', { android: { enabled: true, singleShareMimeTypes: ANDROID_MIME_TYPES } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F5F1E8',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#0F1614' },
      },
    ],
  ],
};

export default config;
