import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import packageJson from '../../package.json';

const EXPO_CLI = require.resolve('expo/bin/cli');
const NEEDED_PERMISSIONS = [
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
];

function runNode(...args) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync(process.execPath, args, { env, encoding: 'utf8', stdio: 'pipe' });
}

/** The permissions in the manifests of the installed packages. */
function listLibraryPermissions() {
  const { packages } = JSON.parse(fs.readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .map((packagePath) => path.join(packagePath, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .map((manifestPath) => fs.readFileSync(manifestPath, 'utf8'))
    .flatMap((xml) => [...xml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map(([, permission]) => permission);
}

describe('Expo’s resolved configuration', () => {
  const config = JSON.parse(runNode(EXPO_CLI, 'config', '--type', 'introspect', '--json'));
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  const listPermissions = (mergeRule) =>
    manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] === mergeRule)
      .map(({ $ }) => $['android:name']);
  const blockedPermissions = listPermissions('remove');
  const toValuesByName = (items) => Object.fromEntries(items.map(({ $, _ }) => [$.name, _]));

  test('takes the version from package.json', () => {
    expect(ios.infoPlist.CFBundleShortVersionString).toBe(packageJson.version);
  });

  test('gives both platforms the same build number, above the default', () => {
    expect(config.android.versionCode).toBeGreaterThan(1);
    expect(ios.infoPlist.CFBundleVersion).toBe(String(config.android.versionCode));
  });

  test('adopts the scene life cycle that iOS 27 requires', () => {
    expect(ios.infoPlist).toHaveProperty(
      'UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication',
    );
  });

  test('declares no non-exempt encryption', () => {
    expect(ios.infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
  });

  test('has no push entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  test('keeps the notes out of Android’s cloud backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('keeps only the needed permissions of the app and its installed packages', () => {
    const declared = new Set([...listPermissions(undefined), ...listLibraryPermissions()]);
    const merged = [...declared].filter((permission) => !blockedPermissions.includes(permission));
    expect(merged.sort()).toEqual(NEEDED_PERMISSIONS);
  });

  test.each([
    ['android.permission.ACCESS_NETWORK_STATE', 'firebase-messaging'],
    ['android.permission.WAKE_LOCK', 'firebase-messaging'],
    ['com.google.android.c2dm.permission.RECEIVE', 'firebase-messaging'],
    ['com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE', 'installreferrer'],
  ])('blocks %s from the Gradle dependency %s', (permission) => {
    expect(blockedPermissions).toContain(permission);
  });

  test('blocks the 17 launcher permissions from the Gradle dependency ShortcutBadger', () => {
    expect(blockedPermissions.filter((name) => /badge|launcher/i.test(name))).toHaveLength(17);
  });

  test('raises the size limit of AsyncStorage on Android', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '64',
    });
  });

  test('wraps text by advance width on Android 15', () => {
    const appTheme = android.styles.resources.style.find(({ $ }) => $.name === 'AppTheme');
    expect(toValuesByName(appTheme.item)['android:useBoundsForWidth']).toBe('false');
  });

  test('gives the icons and the splash screens the app’s colours', () => {
    expect(toValuesByName(android.colors.resources.color)).toMatchObject({
      colorPrimary: '#2E6A4E',
      iconBackground: '#2E6A4E',
      notification_icon_color: '#2E6A4E',
      splashscreen_background: '#F1ECE6',
    });
    expect(toValuesByName(android.colorsNight.resources.color)).toMatchObject({
      splashscreen_background: '#1B1630',
    });
  });
});

// Introspection skips the mods that edit Gradle scripts and the debug manifests.
describe('the generated Android project', () => {
  let projectRoot;
  const resolveAppPath = (file) => path.join(projectRoot, 'android/app', file);
  const readAppFile = (file) => fs.readFileSync(resolveAppPath(file), 'utf8');

  beforeAll(() => {
    projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'saijai-prebuild-'));
    for (const entry of ['app.json', 'package.json', 'assets', 'plugins']) {
      fs.cpSync(entry, path.join(projectRoot, entry), { recursive: true });
    }
    fs.symlinkSync(
      path.resolve('node_modules'),
      path.join(projectRoot, 'node_modules'),
      'junction',
    );
    runNode(EXPO_CLI, 'prebuild', projectRoot, '--no-install', '--platform', 'android');
  });

  afterAll(() => fs.rmSync(projectRoot, { recursive: true }));

  test('applies the signing script after the template’s signing config', () => {
    const [, scriptPath] = readAppFile('build.gradle').match(/apply from: '(.+)'\n$/) ?? [];
    expect(scriptPath).toBe('../../plugins/releaseSigning.gradle');
    expect(fs.existsSync(resolveAppPath(scriptPath))).toBe(true);
  });

  test.each(['debug', 'debugOptimized'])('lets a %s build reach Metro', (buildType) => {
    expect(readAppFile(`src/${buildType}/AndroidManifest.xml`)).toContain(
      '<uses-permission android:name="android.permission.INTERNET" tools:node="replace"/>',
    );
  });
});

test('a phone build cannot reach dev/ or test/', () => {
  const files = ['dev/sampleData.ts', 'test/fakes/FakePhone.ts', 'src/device/files.ts'];
  const isBlocked = `(file) => require('./metro.config').resolver.blockList.some((rule) => rule.test(file))`;
  const script = `JSON.stringify(process.argv.slice(1).map(${isBlocked}))`;
  const output = runNode('-p', script, ...files.map((file) => path.resolve(file)));
  expect(JSON.parse(output)).toEqual([true, true, false]);
});
