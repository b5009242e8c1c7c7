import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const PERMISSION_NAME = 'android.permission.ACCESS_FINE_LOCATION';
const LIMITED_PERMISSION = {
  $: { 'android:name': PERMISSION_NAME, 'android:maxSdkVersion': '30', 'tools:node': 'replace' },
};

/** Bluetooth discovery needs location only up to API level 30, but both libraries declare it for every level. */
const limitLocationPermission: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => permission.$['android:name'] !== PERMISSION_NAME,
    );
    manifest['uses-permission'] = [...otherPermissions, LIMITED_PERMISSION];
    return manifestConfig;
  });

export default limitLocationPermission;
