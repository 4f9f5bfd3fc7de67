import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** Android 13 and later grant the first at install. Android 12 (API 31 and 32) needs the second. */
const EXACT_ALARM_PERMISSIONS = [
  { $: { 'android:name': 'android.permission.USE_EXACT_ALARM' } },
  {
    $: { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
  },
];

/** Declares the permissions without which expo-notifications silently sets inexact alarms. */
const withExactAlarms: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => !permission.$['android:name'].endsWith('_EXACT_ALARM'),
    );
    manifest['uses-permission'] = [...otherPermissions, ...EXACT_ALARM_PERMISSIONS];
    return modConfig;
  });

export default withExactAlarms;
