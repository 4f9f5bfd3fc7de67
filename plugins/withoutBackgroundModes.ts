import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';

/** Removes `UIBackgroundModes`. expo-task-manager adds `fetch`, but only Android runs a task. */
const withoutBackgroundModes: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.UIBackgroundModes;
    return modConfig;
  });

export default withoutBackgroundModes;
