import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

/** Ten years of 90 lifts a day take 43 MB, or about 410 MB with 280 emoji in every note. */
const DATABASE_LIMIT_MB = 1024;

/** Raises AsyncStorage's database limit on Android from 6 MB. The limit reserves no disk space. */
const withAsyncStorageLimit: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_LIMIT_MB),
    );
    return modConfig;
  });

export default withAsyncStorageLimit;
