import path from 'node:path';

import packageJson from '../../package.json';
import { runExpoCli } from '../helpers/runExpoCli';

let config;
let android;
let ios;

function getPermissionAttributes(name) {
  return android.manifest.manifest['uses-permission']
    .map((permission) => permission.$)
    .filter((attributes) => attributes['android:name'] === `android.permission.${name}`);
}

function getApplication() {
  return android.manifest.manifest.application[0];
}

beforeAll(() => {
  const projectRoot = path.resolve(__dirname, '../..');
  config = JSON.parse(runExpoCli(projectRoot, ['config', '--type', 'introspect', '--json']));
  ({ android, ios } = config._internal.modResults);
});

it('has the version of package.json', () => {
  expect(config.version).toBe(packageJson.version);
});

it('targets iOS and Android only', () => {
  expect(config.platforms).toEqual(['ios', 'android']);
});

describe('Android', () => {
  it.each([
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ])('marks %s for removal from the merged manifest', (name) => {
    expect(getPermissionAttributes(name)).toMatchObject([{ 'tools:node': 'remove' }]);
  });

  it('declares only the permissions that reminders need', () => {
    const names = android.manifest.manifest['uses-permission']
      .filter((permission) => permission.$['tools:node'] !== 'remove')
      .map((permission) => permission.$['android:name']);

    expect(names.sort()).toEqual([
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  it('declares USE_EXACT_ALARM for every API level', () => {
    expect(getPermissionAttributes('USE_EXACT_ALARM')).toEqual([
      { 'android:name': 'android.permission.USE_EXACT_ALARM' },
    ]);
  });

  it('limits SCHEDULE_EXACT_ALARM to API level 32', () => {
    expect(getPermissionAttributes('SCHEDULE_EXACT_ALARM')).toMatchObject([
      { 'android:maxSdkVersion': '32' },
    ]);
  });

  it('disables cloud backup', () => {
    expect(getApplication().$['android:allowBackup']).toBe('false');
  });

  it('declares no audio service', () => {
    expect(getApplication().service).toBeUndefined();
  });

  it('raises the database limit to 1024 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '1024',
    });
  });

  it('disables right-to-left mirroring', () => {
    expect(android.strings.resources.string).toContainEqual({
      $: { name: 'ExpoLocalization_supportsRTL', translatable: 'false' },
      _: 'false',
    });
  });

  it('follows the system theme', () => {
    expect(android.strings.resources.string).toContainEqual({
      $: { name: 'expo_system_ui_user_interface_style', translatable: 'false' },
      _: 'automatic',
    });
  });

  it('leaves the orientation unlocked', () => {
    expect(getApplication().activity[0].$['android:screenOrientation']).toBe('unspecified');
  });

  it.each([
    ['colors', '#F3F6F4'],
    ['colorsNight', '#101513'],
  ])('sets the splash background in %s to %s', (resourceName, expectedColor) => {
    expect(android[resourceName].resources.color).toContainEqual({
      $: { name: 'splashscreen_background' },
      _: expectedColor,
    });
  });

  it('disables over-the-air updates', () => {
    expect(getApplication()['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });
});

describe('iOS', () => {
  it('has the time-sensitive entitlement', () => {
    expect(ios.entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
  });

  it('has no push entitlement', () => {
    expect(ios.entitlements).not.toHaveProperty('aps-environment');
  });

  it('has no background modes', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  it('has no usage description for the microphone or any other resource', () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual(
      [],
    );
  });

  it('disables right-to-left mirroring', () => {
    expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  });

  it('omits forcesRTL, which enables mirroring even when false', () => {
    expect(ios.infoPlist).not.toHaveProperty('ExpoLocalization_forcesRTL');
  });

  it('follows the system theme', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  it('supports all four orientations', () => {
    expect(ios.infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
  });

  it('disables over-the-air updates', () => {
    expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  });
});
