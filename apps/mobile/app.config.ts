import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withGradleProperties, withInfoPlist } from 'expo/config-plugins';
import permissionPrompts from './permissionPrompts.json';

const APP_ID = 'app.aitourguide';
const ACCENT_COLOR = '#0B6E5F';
const STORE_VARIABLES = ['EXPO_PUBLIC_REPORT_URL', 'EXPO_PUBLIC_PRIVACY_POLICY_URL'];
const BUILD_VARIABLES = ['EXPO_PUBLIC_API_URL', 'GOOGLE_MAPS_ANDROID_API_KEY', ...STORE_VARIABLES];
/** The default of 6 MB fills after a few hundred tours. */
const ASYNC_STORAGE_SIZE_MB = 500;
/** In addition to those of Expo's template and, for the language, of expo-localization. */
const HANDLED_CONFIG_CHANGES = ['density', 'fontScale', 'fontWeightAdjustment', 'navigation'];

// Expo's types declare the values of process.env as `any`.
const environment: Partial<Record<string, string>> = process.env;

const IOS_CONFIG: ExpoConfig['ios'] = {
  bundleIdentifier: APP_ID,
  config: { usesNonExemptEncryption: false },
  infoPlist: {
    CFBundleAllowMixedLocalizations: true,
    // Plain HTTP is allowed only to a development server on the local network.
    NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
  },
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
    // The categories that React Native and the native modules declare in their own manifests.
    NSPrivacyAccessedAPITypes: [
      declareApiUse('DiskSpace', ['E174.1']),
      declareApiUse('FileTimestamp', ['C617.1']),
      declareApiUse('SystemBootTime', ['35F9.1']),
      declareApiUse('UserDefaults', ['CA92.1']),
    ],
  },
};

const ANDROID_CONFIG: ExpoConfig['android'] = {
  package: APP_ID,
  allowBackup: false,
  adaptiveIcon: {
    backgroundColor: ACCENT_COLOR,
    foregroundImage: './assets/adaptive-icon.png',
    monochromeImage: './assets/adaptive-icon.png',
  },
  permissions: ['android.permission.VIBRATE'],
  // Expo's template and the native modules add these for features that the app does not use.
  blockedPermissions: [
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ],
};

const LOCATION_OPTIONS = {
  locationWhenInUsePermission: permissionPrompts.en,
  locationAlwaysPermission: false,
  locationAlwaysAndWhenInUsePermission: false,
  locationFullAccuracyPermission: false,
  motionUsagePermission: false,
  isIosBackgroundLocationEnabled: true,
  isAndroidForegroundServiceEnabled: true,
  androidForegroundServiceIcon: './assets/logo.png',
};

const SPLASH_OPTIONS = {
  image: './assets/logo.png',
  imageWidth: 140,
  backgroundColor: ACCENT_COLOR,
  dark: { image: './assets/logo.png', backgroundColor: '#000000' },
};

export default function createAppConfig({ projectRoot }: ConfigContext): ExpoConfig {
  loadBuildVariables(path.join(projectRoot, '../../.env'));
  // Expo sets NODE_ENV to production in an export, a native release build and a build on EAS.
  if (environment.NODE_ENV === 'production') assertReleaseUrls();
  const googleMapsKey = environment.GOOGLE_MAPS_ANDROID_API_KEY;

  const config: ExpoConfig = {
    name: 'Ai Tour Guide',
    slug: 'ai-tour-guide',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    primaryColor: ACCENT_COLOR,
    ios: IOS_CONFIG,
    android: ANDROID_CONFIG,
    locales: Object.fromEntries(
      Object.entries(permissionPrompts).map(([languageTag, prompt]) => [
        languageTag,
        { ios: { NSLocationWhenInUseUsageDescription: prompt } },
      ]),
    ),
    plugins: [
      ['expo-audio', { microphonePermission: false, recordAudioAndroid: false }],
      ['expo-location', LOCATION_OPTIONS],
      // No language of the app is written right to left, so the layout must not mirror.
      ['expo-localization', { supportsRTL: false, allowDynamicLocaleChangesAndroid: true }],
      ['expo-splash-screen', SPLASH_OPTIONS],
      ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
    ],
    extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
  };
  return withoutBackgroundFetch(withAsyncStorageSize(withoutActivityRestarts(config)));
}

/** Expo reads only a `.env` beside this file. The root one also holds server secrets, which are left out. */
function loadBuildVariables(envPath: string): void {
  if (!existsSync(envPath)) return;
  const fileVariables = parseEnv(readFileSync(envPath, 'utf8'));
  for (const name of BUILD_VARIABLES) {
    if (fileVariables[name]) environment[name] ??= fileVariables[name];
  }
}

function assertReleaseUrls(): void {
  assertHttpsUrl('EXPO_PUBLIC_API_URL');
  const isStoreBuild = environment.EAS_BUILD_PROFILE === 'production';
  for (const name of STORE_VARIABLES) {
    if (isStoreBuild || environment[name]) assertHttpsUrl(name);
  }
}

function assertHttpsUrl(variableName: string): void {
  const url = environment[variableName] ?? '';
  if (URL.canParse(url) && new URL(url).protocol === 'https:') return;
  throw new Error(`${variableName} must be an https:// URL in a release build, received "${url}"`);
}

function declareApiUse(
  category: string,
  reasons: string[],
): { NSPrivacyAccessedAPIType: string; NSPrivacyAccessedAPITypeReasons: string[] } {
  return {
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  };
}

function withAsyncStorageSize(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return gradleConfig;
  });
}

/** Android restarts the activity for each other configuration change, and expo-speech does not survive that. */
function withoutActivityRestarts(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const configChanges = attributes['android:configChanges']?.split('|') ?? [];
    attributes['android:configChanges'] = [...new Set([...configChanges, ...HANDLED_CONFIG_CHANGES])].join(
      '|',
    );
    return manifestConfig;
  });
}

/** expo-task-manager always adds the `fetch` mode, and App Review rejects a mode that is not used. */
function withoutBackgroundFetch(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (plistConfig) => {
    const { modResults } = plistConfig;
    if (Array.isArray(modResults.UIBackgroundModes)) {
      modResults.UIBackgroundModes = modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    }
    return plistConfig;
  });
}
