import { execFileSync } from 'node:child_process';
import path from 'node:path';

function runNode(...args) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return JSON.parse(execFileSync(process.execPath, args, { env, encoding: 'utf8' }));
}

describe('Expo’s resolved configuration', () => {
  const config = runNode(
    require.resolve('expo/bin/cli'),
    'config',
    '--type',
    'introspect',
    '--json',
  );
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  const permissions = (node) =>
    manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] === node)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  test('keeps the notes out of Android’s cloud backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('removes the network, overlay and storage permissions', () => {
    expect(permissions('remove')).toEqual([
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(permissions(undefined)).toEqual(['SCHEDULE_EXACT_ALARM', 'VIBRATE']);
  });

  test('has no push entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  test('gives the store room for every full collection and for kept text', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '64',
    });
  });
});

test('a phone build cannot reach dev/ or test/', () => {
  const files = ['dev/sampleData.ts', 'test/fakes/FakePhone.ts', 'src/device/files.ts'];
  const isBlocked = `(file) => require('./metro.config').resolver.blockList.some((rule) => rule.test(file))`;
  const script = `JSON.stringify(process.argv.slice(1).map(${isBlocked}))`;
  expect(runNode('-p', script, ...files.map((file) => path.resolve(file)))).toEqual([
    true,
    true,
    false,
  ]);
});
