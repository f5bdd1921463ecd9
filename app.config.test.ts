import { execFileSync } from 'node:child_process';

const introspect = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
const { ios, android } = JSON.parse(execFileSync(process.execPath, introspect))._internal
  .modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

const permissionsWhere = (node) =>
  manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] === node)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

const mimeTypesFor = (action) =>
  application.activity[0]['intent-filter']
    .filter((filter) => filter.action[0].$['android:name'] === `android.intent.action.${action}`)
    .flatMap((filter) => filter.data.map(({ $ }) => $['android:mimeType']));

describe('the generated Info.plist', () => {
  it('allows location in the background', () => {
    expect(ios.infoPlist.UIBackgroundModes).toContain('location');
  });

  it.each(['LocationWhenInUse', 'LocationAlways', 'LocationAlwaysAndWhenInUse', 'Motion'])(
    'gives our own purpose for %s',
    (use) => {
      expect(ios.infoPlist[`NS${use}UsageDescription`]).toMatch(/^Waybead /);
    },
  );

  it('adopts scenes', () => {
    expect(ios.infoPlist.UIApplicationSceneManifest).toBeDefined();
  });

  it('opens the GPX, KML and KMZ types that it declares', () => {
    const types = ['com.topografix.gpx', 'com.google.earth.kml', 'com.google.earth.kmz'];

    expect(ios.infoPlist.CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes)).toEqual(
      types,
    );
    expect(ios.infoPlist.UTImportedTypeDeclarations.map((type) => type.UTTypeIdentifier)).toEqual(
      types,
    );
  });

  it('shows Documents to a computer, and takes opened files as copies', () => {
    expect(ios.infoPlist).toMatchObject({
      UIFileSharingEnabled: true,
      LSSupportsOpeningDocumentsInPlace: false,
    });
  });

  it('claims no push entitlement', () => {
    expect(ios.entitlements).not.toHaveProperty('aps-environment');
  });
});

describe('the generated Android manifest', () => {
  it.each([
    'ACCESS_FINE_LOCATION',
    'ACCESS_BACKGROUND_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'RECEIVE_BOOT_COMPLETED',
    'POST_NOTIFICATIONS',
  ])('asks for %s', (permission) => {
    expect(permissionsWhere(undefined)).toContain(permission);
  });

  it.each([
    'SYSTEM_ALERT_WINDOW',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'ACTIVITY_RECOGNITION',
  ])('blocks %s', (permission) => {
    expect(permissionsWhere('remove')).toContain(permission);
  });

  it.each(['VIEW', 'SEND'])('takes route files, typed or not, through %s', (action) => {
    expect(mimeTypesFor(action)).toEqual(
      expect.arrayContaining([
        'application/gpx+xml',
        'application/vnd.google-earth.kml+xml',
        'application/vnd.google-earth.kmz',
        'text/xml',
        'application/octet-stream',
      ]),
    );
  });

  it('is locked to portrait', () => {
    expect(application.activity[0].$['android:screenOrientation']).toBe('portrait');
  });

  it('points both kinds of backup at our rules', () => {
    expect(application.$).toMatchObject({
      'android:fullBackupContent': '@xml/full_backup_content',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });
});
