import type { EngineModule } from '../../../modules/toolchain/nativeModules';
import type { EngineOptions, PreviewEngine } from '../preview';
import { mapErrors } from './mapErrors';

export function createPreviewEngine(engine: EngineModule): PreviewEngine {
  let reportCrash: EngineOptions['onCrash'] | null = null;
  engine.addListener('onEngineCrash', ({ reason }) => reportCrash?.(reason));

  return {
    startEngine: ({ engineLibraryPath, bundleDirectory, onCrash }) => {
      reportCrash = onCrash;
      return mapErrors(
        () => engine.startEngine(engineLibraryPath, bundleDirectory),
        () => 'engineFailed',
      );
    },
    stopEngine: () => {
      reportCrash = null;
      return mapErrors(() => engine.stopEngine());
    },
  };
}
