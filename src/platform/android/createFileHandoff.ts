import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { IntentLauncherParams } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';

import { fromFileUri, toFileUri } from '@/utils/fileUri';

import type { HandoffModule } from '../../../modules/toolchain/nativeModules';
import type { FileSystem } from '../fileSystem';
import { type ApkViewer, EXPORT_DIRECTORY, type FileHandoff } from '../handoff';
import { PlatformError } from '../PlatformError';
import { mapErrors, toPlatformError } from './mapErrors';
import { startActivity } from './startActivity';

const apkMimeType = 'application/vnd.android.package-archive';
const viewAction = 'android.intent.action.VIEW';
const installPackageAction = 'android.intent.action.INSTALL_PACKAGE';
const grantReadUriPermissionFlag = 0x1;

/** In order of preference. The second opens the Downloads provider, from which the installer may refuse an APK. */
const filesAppIntents: { action: string; params: IntentLauncherParams }[] = [
  {
    action: viewAction,
    params: {
      data: `content://com.android.externalstorage.documents/document/${encodeURIComponent(`primary:${EXPORT_DIRECTORY}`)}`,
      type: 'vnd.android.document/directory',
    },
  },
  { action: 'android.intent.action.VIEW_DOWNLOADS', params: {} },
];

export function createFileHandoff(
  handoff: HandoffModule,
  fileSystem: Pick<FileSystem, 'getRealPath'>,
): FileHandoff {
  return {
    listApkViewers: (apkPath) => mapErrors(() => listApkViewers(handoff, apkPath)),
    openApkInViewer: (apkPath, { packageName, className }) =>
      mapErrors(() =>
        startActivity(viewAction, {
          data: getContentUri(apkPath),
          type: apkMimeType,
          packageName,
          className,
          flags: grantReadUriPermissionFlag,
        }),
      ),
    hasSystemFilesApp: async () => (await findFilesAppIntent(handoff)) !== null,
    openExportDirectory: async () => {
      const intent = await findFilesAppIntent(handoff);
      if (!intent) throw new PlatformError('activityNotFound', `No activity can open ${EXPORT_DIRECTORY}`);
      await startActivity(intent.action, intent.params);
    },
    exportToDownloads: (sourcePath, fileName, mimeType) =>
      mapErrors(() => exportToDownloads(handoff, sourcePath, fileName, mimeType)),
    shareFile: (path, mimeType) => mapErrors(() => shareAsync(toFileUri(path), { mimeType })),
    pickFile: async () => {
      const result = await mapErrors(() => getDocumentAsync({ copyToCacheDirectory: true }));
      const asset = result.assets?.[0];
      return asset ? { name: asset.name, path: await fileSystem.getRealPath(fromFileUri(asset.uri)) } : null;
    },
  };
}

function getContentUri(path: string): string {
  return new File(toFileUri(path)).contentUri;
}

async function listApkViewers(handoff: HandoffModule, apkPath: string): Promise<ApkViewer[]> {
  const contentUri = getContentUri(apkPath);
  const [viewers, installers] = await Promise.all([
    handoff.queryActivities(viewAction, contentUri, apkMimeType),
    handoff.queryActivities(installPackageAction, contentUri, apkMimeType),
  ]);
  return viewers.map((viewer) => ({
    ...viewer,
    isPackageInstaller: installers.some(({ packageName }) => packageName === viewer.packageName),
  }));
}

async function findFilesAppIntent(handoff: HandoffModule) {
  for (const intent of filesAppIntents) {
    const { data = null, type = null } = intent.params;
    const activities = await mapErrors(() => handoff.queryActivities(intent.action, data, type));
    if (activities.length > 0) return intent;
  }
  return null;
}

async function exportToDownloads(
  handoff: HandoffModule,
  sourcePath: string,
  fileName: string,
  mimeType: string,
): Promise<string> {
  try {
    return `${EXPORT_DIRECTORY}/${await handoff.exportToMediaStore(sourcePath, EXPORT_DIRECTORY, fileName, mimeType)}`;
  } catch (error) {
    // Android 9 has no MediaStore.Downloads, and later versions may refuse an app that targets SDK 28.
    if (toPlatformError(error).code !== 'permissionDenied') throw error;
    return handoff.exportWithDocumentPicker(sourcePath, fileName, mimeType);
  }
}
