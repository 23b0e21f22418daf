import {
  AndroidConfig,
  withAppBuildGradle,
  withGradleProperties,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { flutterEngineHash, partExtension, payloadOutputDirectory } from '../src/platform/payloadLayout';

const gradleProperties = {
  // The highest target at which Android executes unpacked programs. expo-build-properties rejects it.
  'android.targetSdkVersion': '28',
  // Packaging reads whole payload parts into memory.
  'org.gradle.jvmargs': '-Xmx4096m -XX:MaxMetaspaceSize=1024m',
  'pipit.flutterEngineHash': flutterEngineHash,
  'pipit.payloadDirectory': payloadOutputDirectory,
  'pipit.payloadPartExtension': partExtension,
};

// Both scripts come from plugins/overlay/app.
const applyStatements = ["apply from: 'payload.gradle'", "apply from: 'release-check.gradle'"];

const withProperties: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    for (const [name, value] of Object.entries(gradleProperties)) {
      modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
        modConfig.modResults,
        name,
        value,
      );
    }
    return modConfig;
  });

const withScripts: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (modConfig) => {
    for (const statement of applyStatements) {
      if (!modConfig.modResults.contents.includes(statement))
        modConfig.modResults.contents += `\n${statement}\n`;
    }
    return modConfig;
  });

export const withToolchainGradle: ConfigPlugin = (config) =>
  withPlugins(config, [withProperties, withScripts]);
