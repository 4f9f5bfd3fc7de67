// Covers what introspection omits: mods that write files, and a run on an existing native project.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { Platform } from 'react-native';

import { CHIME_SOUND, SILENT_SOUND } from '../../src/services/reminders/sounds';
import { describeOnPlatform } from '../helpers/describeOnPlatform';
import { runExpoCli } from '../helpers/runExpoCli';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

let outputDirectory;

function runPrebuild() {
  const templatePath = path.join(PROJECT_ROOT, 'node_modules/expo/template.tgz');
  runExpoCli(outputDirectory, [
    'prebuild',
    '--platform',
    Platform.OS,
    '--no-install',
    '--no-clean',
    '--template',
    templatePath,
  ]);
}

function findLines(filePath, searchText) {
  const lines = fs.readFileSync(path.join(outputDirectory, filePath), 'utf8').split('\n');
  return lines.filter((line) => line.includes(searchText)).map((line) => line.trim());
}

function findManifestLines(sourceSet, searchText) {
  return findLines(`android/app/src/${sourceSet}/AndroidManifest.xml`, searchText);
}

beforeAll(() => {
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'sitwell-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    fs.cpSync(path.join(PROJECT_ROOT, name), path.join(outputDirectory, name), { recursive: true });
  }
  fs.symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  // The second run exposes a plugin that is not idempotent.
  runPrebuild();
  runPrebuild();
});

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

describeOnPlatform('android', () => {
  it.each(['debug', 'debugOptimized'])(
    'overrides the INTERNET removal in %s builds',
    (buildType) => {
      expect(findManifestLines(buildType, 'INTERNET')).toEqual([
        '<uses-permission android:name="android.permission.INTERNET" tools:node="replace"/>',
      ]);
    },
  );

  it.each(['debug', 'debugOptimized'])(
    'allows cleartext traffic to Metro in %s builds',
    (buildType) => {
      expect(findManifestLines(buildType, 'android:usesCleartextTraffic="true"')).toHaveLength(1);
    },
  );

  it('removes INTERNET in the main manifest', () => {
    expect(findManifestLines('main', 'INTERNET')).toEqual([
      '<uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>',
    ]);
  });

  it('has no release source set that could override the main manifest', () => {
    expect(fs.readdirSync(path.join(outputDirectory, 'android/app/src')).sort()).toEqual([
      'debug',
      'debugOptimized',
      'main',
    ]);
  });

  it.each(['USE_EXACT_ALARM', 'SCHEDULE_EXACT_ALARM'])('declares %s once', (name) => {
    expect(findManifestLines('main', name)).toHaveLength(1);
  });

  it('sets the database limit once', () => {
    expect(findLines('android/gradle.properties', 'AsyncStorage')).toEqual([
      'AsyncStorage_db_size_in_MB=1024',
    ]);
  });

  it('bundles the sound that the channels name', () => {
    expect(fs.readdirSync(path.join(outputDirectory, 'android/app/src/main/res/raw'))).toContain(
      CHIME_SOUND,
    );
  });
});

describeOnPlatform('ios', () => {
  it.each([CHIME_SOUND, SILENT_SOUND])('bundles %s', (fileName) => {
    expect(fs.readdirSync(path.join(outputDirectory, 'ios/Sitwell'))).toContain(fileName);
  });

  it('writes no push entitlement', () => {
    expect(findLines('ios/Sitwell/Sitwell.entitlements', 'aps-environment')).toEqual([]);
  });

  it('writes no background modes', () => {
    expect(findLines('ios/Sitwell/Info.plist', 'UIBackgroundModes')).toEqual([]);
  });
});
