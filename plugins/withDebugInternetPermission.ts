import { AndroidConfig, type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];
const INTERNET_PERMISSION = 'android.permission.INTERNET';

async function addInternetPermission(manifestPath: string): Promise<void> {
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const otherPermissions = (document.manifest['uses-permission'] ?? []).filter(
    (permission) => permission.$['android:name'] !== INTERNET_PERMISSION,
  );
  document.manifest['uses-permission'] = [
    ...otherPermissions,
    { $: { 'android:name': INTERNET_PERMISSION, 'tools:node': 'replace' } },
  ];
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, document);
}

/**
 * Lets debug builds reach Metro. `android.blockedPermissions` marks INTERNET for removal in the
 * main manifest. A build type's manifest has a higher merge priority, and `tools:node="replace"`
 * discards the main manifest's element together with its marker.
 */
const withDebugInternetPermission: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = `${modConfig.modRequest.platformProjectRoot}/app/src`;
      for (const buildType of DEBUG_BUILD_TYPES) {
        await addInternetPermission(`${sourceDirectory}/${buildType}/AndroidManifest.xml`);
      }
      return modConfig;
    },
  ]);

export default withDebugInternetPermission;
