const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// ML Kit, the Android barcode scanner, has no opt-out for usage metrics. Without a backend, its transport drops them.
const REMOVED_NODE_NAMES = {
  service: 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
  'meta-data': 'com.google.mlkit.vision.DEPENDENCIES',
};

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    for (const [tagName, nodeName] of Object.entries(REMOVED_NODE_NAMES)) {
      const otherNodes = (application[tagName] ?? []).filter((node) => node.$['android:name'] !== nodeName);
      application[tagName] = [...otherNodes, { $: { 'android:name': nodeName, 'tools:node': 'remove' } }];
    }
    return manifestConfig;
  });
