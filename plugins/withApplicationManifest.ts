import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const { addMetaDataItemToMainApplication, getMainActivityOrThrow, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

// The template covers size and orientation. Folding can also change these, by moving to another display.
const displayConfigChanges = ['density', 'colorMode', 'touchscreen', 'navigation'];

export const withApplicationManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:networkSecurityConfig'] = '@xml/network_security_config';
    // Scoped storage lets the app insert into Downloads without a storage permission.
    application.$['android:requestLegacyExternalStorage'] = 'false';
    // expo-notifications links Firebase Messaging, which Pipit never configures.
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    addMetaDataItemToMainApplication(application, 'firebase_data_collection_default_enabled', 'false');
    // WebView otherwise sends usage statistics and Safe Browsing lookups to Google.
    addMetaDataItemToMainApplication(application, 'android.webkit.WebView.MetricsOptOut', 'true');
    addMetaDataItemToMainApplication(application, 'android.webkit.WebView.EnableSafeBrowsing', 'false');

    const activity = getMainActivityOrThrow(modConfig.modResults);
    const configChanges = activity.$['android:configChanges']?.split('|') ?? [];
    activity.$['android:configChanges'] = [...new Set([...configChanges, ...displayConfigChanges])].join('|');
    activity.$['android:resizeableActivity'] = 'true';
    return modConfig;
  });
