import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from "expo/config-plugins";

/** Before Android 9, HTTP is allowed unless an app says no. The debug manifest overrides this. */
const withoutCleartextTraffic: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:usesCleartextTraffic"] = "false";
    return mod;
  });

export default withoutCleartextTraffic;
