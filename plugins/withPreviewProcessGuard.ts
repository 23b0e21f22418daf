import { withMainApplication, type ConfigPlugin } from 'expo/config-plugins';

export const previewProcessGuard = 'if (Application.getProcessName().endsWith(":preview")) return';

const superCalls = ['super.onCreate()', 'super.onConfigurationChanged(newConfig)'];

/** Android creates `MainApplication` in every process. The engine's process must not start React Native. */
export const withPreviewProcessGuard: ConfigPlugin = (config) =>
  withMainApplication(config, (modConfig) => {
    modConfig.modResults.contents = superCalls.reduce(insertGuard, modConfig.modResults.contents);
    return modConfig;
  });

function insertGuard(source: string, superCall: string): string {
  const guardedCall = `${superCall}\n    ${previewProcessGuard}`;
  if (source.includes(guardedCall)) return source;
  if (!source.includes(superCall)) throw new Error(`MainApplication.kt has no call ${superCall}`);
  return source.replace(superCall, guardedCall);
}
