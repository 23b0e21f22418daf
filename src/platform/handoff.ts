/** Relative to the device's shared storage. */
export const EXPORT_DIRECTORY = 'Download/Pipit';

export interface ApkViewer {
  packageName: string;
  className: string;
  label: string;
  /** True when the app also handles the INSTALL_PACKAGE action. */
  isPackageInstaller: boolean;
}

export interface PickedFile {
  name: string;
  /** A copy in the cache directory, which the caller removes. */
  path: string;
}

/** Moves files between Pipit's private directories and other apps. */
export interface FileHandoff {
  /** Every activity that can VIEW the APK's content URI, package installers included. */
  listApkViewers: (apkPath: string) => Promise<ApkViewer[]>;
  /** Starts VIEW on `viewer` with a read grant. Rejects with `activityNotFound`. */
  openApkInViewer: (apkPath: string, viewer: ApkViewer) => Promise<void>;
  hasSystemFilesApp: () => Promise<boolean>;
  /** Opens the system Files app on `Download/Pipit`. Rejects with `activityNotFound`. */
  openExportDirectory: () => Promise<void>;
  /**
   * Copies a file to `Download/Pipit`, never over another and never leaving a partial one.
   * Returns its location, or only its name where Android made the user choose the directory.
   * Rejects with `diskFull`, `permissionDenied` or `cancelled`.
   */
  exportToDownloads: (sourcePath: string, fileName: string, mimeType: string) => Promise<string>;
  shareFile: (path: string, mimeType: string) => Promise<void>;
  /** Null when the user dismisses the picker. */
  pickFile: () => Promise<PickedFile | null>;
}
