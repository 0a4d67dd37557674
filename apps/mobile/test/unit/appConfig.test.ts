import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';

const APP_DIRECTORY = path.join(__dirname, '../..');

function introspectReleaseConfig(variables = {}) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: APP_DIRECTORY,
      encoding: 'utf8',
      stdio: 'pipe',
      env: {
        ...process.env,
        EAS_BUILD: 'true',
        EAS_BUILD_PROFILE: 'production',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        EXPO_PUBLIC_API_URL: 'https://api.example.invalid',
        EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://example.invalid/privacy',
        EXPO_PUBLIC_REPORT_URL: 'https://example.invalid/reports',
        GOOGLE_MAPS_ANDROID_API_KEY: 'sample-maps-key',
        ...variables,
      },
    },
  );
  return JSON.parse(output);
}

/** Gradle merges these into the app's manifest, which introspection does not do. */
function readLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) =>
      path.join(APP_DIRECTORY, '../../node_modules', name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*name="(.+?)"/g),
    ])
    .map(([, permission]) => permission);
}

const config = introspectReleaseConfig();
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

describe('Android', () => {
  test('requests exactly the permissions that the app uses', () => {
    const permissions = new Set(readLibraryPermissions());
    for (const { $: attributes } of manifest['uses-permission']) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }

    expect([...permissions].sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_LOCATION',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.VIBRATE',
    ]);
  });

  test('keeps the activity, and with it the speech engine, when the font size or the language changes', () => {
    expect(manifest.application[0].activity[0].$['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['density', 'fontScale', 'locale', 'layoutDirection', 'uiMode']),
    );
  });

  test('keeps stored data out of cloud backups', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test("raises AsyncStorage's size limit", () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '500',
    });
  });

  test('puts the Google Maps key in the manifest', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'sample-maps-key' },
    });
  });

  test('tells the app that it has a Google Maps key', () => {
    expect(config.extra.hasGoogleMapsKey).toBe(true);
  });
});

describe('iOS', () => {
  test('prompts only for location while in use', () => {
    const promptKeys = Object.keys(ios.infoPlist).filter((key) => key.includes('UsageDescription'));

    expect(promptKeys).toEqual(['NSLocationWhenInUseUsageDescription']);
  });

  test('has the prompt in 10 languages', () => {
    const prompts = Object.values(config.locales).map(
      (locale) => locale.ios.NSLocationWhenInUseUsageDescription,
    );

    expect(new Set(prompts).size).toBe(10);
  });

  test('runs in the background only for audio and location', () => {
    expect([...ios.infoPlist.UIBackgroundModes].sort()).toEqual(['audio', 'location']);
  });

  test('requires HTTPS outside the local network', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
  });

  test('declares no tracking and no collected data', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

test.each(['', 'http://api.example.invalid'])('a release build fails with the API address "%s"', (apiUrl) => {
  expect(() => introspectReleaseConfig({ EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
    `EXPO_PUBLIC_API_URL must be an https:// URL in a release build, received "${apiUrl}"`,
  );
});

test.each(['EXPO_PUBLIC_REPORT_URL', 'EXPO_PUBLIC_PRIVACY_POLICY_URL'])(
  'a store build fails without %s',
  (name) => {
    expect(() => introspectReleaseConfig({ [name]: '' })).toThrow(`${name} must be an https:// URL`);
  },
);

test('a build for testers needs no report address and no privacy policy', () => {
  const variables = {
    EAS_BUILD_PROFILE: 'preview',
    EXPO_PUBLIC_REPORT_URL: '',
    EXPO_PUBLIC_PRIVACY_POLICY_URL: '',
  };

  expect(introspectReleaseConfig(variables).name).toBe('Ai Tour Guide');
});
