import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { expo as appConfig } from '../../../app.json';
import easConfig from '../../../eas.json';
import packageLock from '../../../package-lock.json';
import { LANGUAGES } from '../../../src/components/i18n/languages';
import { THEME_COLORS } from '../../../src/components/ui/palette';

const LIBRARY_MANIFEST_PATHS = [
  'android/src/main/AndroidManifest.xml',
  'android/src/main/AndroidManifestNew.xml',
  'android/src/release/AndroidManifest.xml',
  'ReactAndroid/src/main/AndroidManifest.xml',
];

/** Returns the native files that `expo prebuild` would generate under `environment`. */
function introspectConfig(environment = {}) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        APP_VARIANT: undefined,
        ...environment,
      },
    },
  );
  const { android, ios } = JSON.parse(output)._internal.modResults;
  return { manifest: android.manifest.manifest, ...ios };
}

function listLibraryPermissions() {
  return Object.keys(packageLock.packages)
    .filter((directory) => directory.startsWith('node_modules/'))
    .flatMap((directory) => LIBRARY_MANIFEST_PATHS.map((file) => `${directory}/${file}`))
    .filter((file) => existsSync(file))
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map(([, permission]) => permission);
}

/** Applies the manifest merger's rule: the union of all permissions, less those marked `remove`. */
function listMergedPermissions(manifest) {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions].sort();
}

describe('the release configuration', () => {
  const { manifest, infoPlist, entitlements } = introspectConfig();
  const [application] = manifest.application;

  test('has only the VIBRATE permission after the library manifests are merged', () => {
    expect(listLibraryPermissions()).toContain('android.permission.INTERNET');
    expect(listMergedPermissions(manifest)).toEqual(['android.permission.VIBRATE']);
  });

  test('is used unchanged by the preview and production profiles', () => {
    for (const profile of [easConfig.build.preview, easConfig.build.production]) {
      expect([profile.env, profile.extends]).toEqual([undefined, undefined]);
    }
  });

  test('turns Android backup off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('has no iOS permission, entitlement, file sharing or backup override', () => {
    const privacyKey = /UsageDescription|FileSharing|BackgroundModes|ExcludeFromBackup/;
    expect(Object.keys(infoPlist).filter((key) => privacyKey.test(key))).toEqual([]);
    expect(entitlements).toEqual({});
  });

  test('supports tablets and both orientations', () => {
    const expectedOrientations = expect.arrayContaining([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationLandscapeLeft',
    ]);
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual(expectedOrientations);
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toEqual(expectedOrientations);
    expect(application.activity[0].$['android:screenOrientation']).toBe('unspecified');
  });

  test('declares every language on both platforms', () => {
    const [, { supportedLocales }] = appConfig.plugins.find(
      ([name]) => name === 'expo-localization',
    );
    for (const locales of [infoPlist.CFBundleLocalizations, supportedLocales.android]) {
      expect(locales.map((locale) => new Intl.Locale(locale).language)).toEqual(LANGUAGES);
    }
  });

  test('uses the palette for the icon and the splash screen', () => {
    const [, splashScreen] = appConfig.plugins.find(([name]) => name === 'expo-splash-screen');
    expect(splashScreen.backgroundColor).toBe(THEME_COLORS.light.background);
    expect(splashScreen.dark.backgroundColor).toBe(THEME_COLORS.dark.background);
    expect(appConfig.android.adaptiveIcon.backgroundColor).toBe(THEME_COLORS.light.accent);
  });
});

test('the development profile can reach Metro', () => {
  const { manifest } = introspectConfig(easConfig.build.development.env);
  expect(listMergedPermissions(manifest)).toEqual([
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});
