import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withGradleProperties,
} from "expo/config-plugins";

/**
 * ML Kit sends metrics to Google. This takes two of the four steps that keep it out; the others are
 * expo-camera's `barcodeScannerEnabled` and `buildFromSource` in package.json.
 */
const withoutMlKit: ConfigPlugin = (config) => {
  const withoutScanner = withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      "expo.camera.document-scanner-enabled",
      "false",
    );
    return gradle;
  });

  return withAndroidManifest(withoutScanner, (android) => {
    const name = "com.google.mlkit.vision.DEPENDENCIES";
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(android.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const removal = { "android:name": name, "tools:node": "remove" };
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, name);
    (application["meta-data"] ??= []).push({ $: removal });
    return android;
  });
};

export default withoutMlKit;
