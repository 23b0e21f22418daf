import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { basename, join, parse, relative } from 'node:path';

import type { FileSystem } from '@/platform/fileSystem';
import type { ApkViewer, FileHandoff } from '@/platform/handoff';
import { PlatformError } from '@/platform/PlatformError';

import type { DeviceSystem } from '../device/DeviceSystem';
import { toPromise } from './toPromise';

// Every Android device has one, and it matches VIEW on an APK.
const PACKAGE_INSTALLER: ApkViewer = {
  packageName: 'com.android.packageinstaller',
  className: 'com.android.packageinstaller.InstallStart',
  label: 'Package installer',
  isPackageInstaller: true,
};

/** Records each handoff in the device's event log. Exported and shared files are real copies. */
export function createStandInHandoff(
  system: DeviceSystem,
  fileSystem: FileSystem,
  cacheDirectory: string,
): FileHandoff {
  const listViewers = () => [PACKAGE_INSTALLER, ...system.conditions.fileManagers.map(toViewer)];

  return {
    listApkViewers: () => Promise.resolve(listViewers()),
    openApkInViewer: async (apkPath, viewer) => {
      if (!listViewers().some(({ packageName }) => packageName === viewer.packageName)) {
        throw new PlatformError('activityNotFound', `${viewer.packageName} is not installed`);
      }
      system.recordEvent({
        kind: 'apkViewed',
        path: await fileSystem.getRealPath(apkPath),
        viewerLabel: viewer.label,
      });
    },
    hasSystemFilesApp: () => Promise.resolve(system.conditions.hasSystemFilesApp),
    openExportDirectory: () =>
      system.conditions.hasSystemFilesApp
        ? toPromise(() => system.recordEvent({ kind: 'exportDirectoryOpened', path: system.exportDirectory }))
        : Promise.reject(new PlatformError('activityNotFound', 'The system Files app is not installed')),
    exportToDownloads: async (sourcePath, fileName) => {
      const path = findUnusedPath(system.exportDirectory, fileName);
      await fileSystem.copy(sourcePath, path);
      system.recordEvent({ kind: 'fileExported', path });
      return relative(system.directory, path);
    },
    shareFile: async (sourcePath, mimeType) => {
      const path = findUnusedPath(join(system.directory, 'Shared'), basename(sourcePath));
      await fileSystem.copy(sourcePath, path);
      system.recordEvent({ kind: 'fileShared', path, mimeType });
    },
    pickFile: async () => {
      const sourcePath = system.nextPickedPath;
      if (sourcePath === null) return null;
      system.nextPickedPath = null;
      const path = join(cacheDirectory, randomUUID());
      await fileSystem.copy(sourcePath, path);
      return { name: basename(sourcePath), path };
    },
  };
}

function toViewer(label: string): ApkViewer {
  const packageName = `example.${label.toLowerCase().replace(/\W/g, '')}`;
  return { packageName, className: `${packageName}.ViewActivity`, label, isPackageInstaller: false };
}

/** Numbers a taken name as MediaStore does: `app (1).apk`. */
function findUnusedPath(directory: string, fileName: string): string {
  const { name, ext } = parse(fileName);
  let path = join(directory, fileName);
  for (let number = 1; existsSync(path); number++) path = join(directory, `${name} (${number})${ext}`);
  return path;
}
