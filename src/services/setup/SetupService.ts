import { createStore } from 'zustand/vanilla';

import { isPlatformError } from '@/platform/PlatformError';
import type { UnpackProgress } from '@/platform/toolchain';

import type { BuildService } from '../build/BuildService';
import { getErrorText } from '../core/AppError';
import type { CoreServices } from '../core/CoreServices';
import { assertFreeSpace } from '../core/freeSpace';
import type { SigningService } from '../signing/SigningService';
import { checkTools } from './checkTools';
import { createDeviceReport, type DeviceReport } from './deviceReport';
import { SetupError } from './SetupError';

export type SetupStatus =
  | { phase: 'idle' }
  /** `progress` is null until the first bytes are unpacked. */
  | { phase: 'unpacking'; progress: UnpackProgress | null }
  | { phase: 'checkingTools' }
  | { phase: 'failed'; error: unknown };

interface SetupState {
  /** True once Setup has run to its end for the bundled payload. The root layout shows Setup until then. */
  isComplete: boolean;
  status: SetupStatus;
}

interface Dependencies extends CoreServices {
  signing: SigningService;
  builds: BuildService;
}

/** Prepares the device on the first run, and again when an update of the app brings new tools. */
export class SetupService {
  readonly store = createStore<SetupState>(() => ({ isComplete: false, status: { phase: 'idle' } }));
  private activeRun: Promise<void> | null = null;

  constructor(private readonly dependencies: Dependencies) {}

  async initialize(): Promise<void> {
    const { platform, settings } = this.dependencies;
    const { bundled, installed } = await platform.toolchain.getPayloadStatus();
    const isUnpacked = installed !== null && installed.payloadId === (bundled ?? installed).payloadId;
    this.store.setState({
      isComplete: isUnpacked && installed.payloadId === settings.store.getState().checkedPayloadId,
    });
  }

  getDeviceReport(): Promise<DeviceReport> {
    return createDeviceReport(this.dependencies.platform);
  }

  /** Unpacks, checks the tools, creates the debug key and configures Gradle. A second call joins the active run. */
  runSetup(): Promise<void> {
    const { backgroundWork, i18n, events } = this.dependencies;
    this.activeRun ??= backgroundWork
      .runWithHold(i18n.t('setup:notificationTitle'), () => this.runSteps())
      .catch((error: unknown) => {
        this.store.setState({ status: { phase: 'failed', error } });
        throw error;
      })
      .finally(() => {
        this.activeRun = null;
        events.emit('dataChanged', { scope: 'storage' });
      });
    return this.activeRun;
  }

  private async runSteps(): Promise<void> {
    const { platform, signing, builds, settings } = this.dependencies;
    const { blocker, unpackReason, shortfallBytes, toolBytes } = await this.getDeviceReport();
    if (blocker) throw new SetupError(blocker, `Setup cannot start: ${blocker}`);
    if (shortfallBytes > 0) await assertFreeSpace(platform.fileSystem, toolBytes ?? 0);

    if (unpackReason) await this.unpackPayload();
    this.store.setState({ status: { phase: 'checkingTools' } });
    await checkTools(this.dependencies);
    await signing.createDebugKeyIfMissing();
    await builds.configureGradle();

    const { installed } = await platform.toolchain.getPayloadStatus();
    await settings.updateSettings({ checkedPayloadId: installed?.payloadId ?? null });
    this.store.setState({ isComplete: true, status: { phase: 'idle' } });
  }

  private async unpackPayload(): Promise<void> {
    const reportProgress = (progress: UnpackProgress | null) =>
      this.store.setState({ status: { phase: 'unpacking', progress } });
    reportProgress(null);
    try {
      await this.dependencies.platform.toolchain.unpackPayload(reportProgress);
    } catch (error) {
      if (isPlatformError(error, 'payloadCorrupt'))
        throw new SetupError('payloadCorrupt', getErrorText(error));
      throw error;
    }
  }
}
