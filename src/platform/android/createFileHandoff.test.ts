import { getDocumentAsync } from 'expo-document-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';

import { createCodedError, createMockNativeModules } from './__fixtures__/createMockNativeModules';
import { createFileHandoff } from './createFileHandoff';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: function File(uri: string) {
    return { contentUri: uri.replace('file://', 'content://provider') };
  },
}));

const apkMimeType = 'application/vnd.android.package-archive';
const fileManager = { packageName: 'org.example.files', className: 'org.example.files.Main', label: 'Files' };
const installer = {
  packageName: 'com.android.packageinstaller',
  className: 'InstallStart',
  label: 'Installer',
};

function createFixture(activitiesByAction: Record<string, (typeof fileManager)[]> = {}) {
  jest.resetAllMocks();
  const { handoff } = createMockNativeModules();
  handoff.queryActivities.mockImplementation((action) =>
    Promise.resolve(activitiesByAction[action.replace('android.intent.action.', '')] ?? []),
  );
  const getRealPath = (path: string) => Promise.resolve(path.replace('/data/user/0', '/data/data'));
  return { handoff, fileHandoff: createFileHandoff(handoff, { getRealPath }) };
}

test('marks the viewers that also install packages', async () => {
  const { fileHandoff } = createFixture({ VIEW: [fileManager, installer], INSTALL_PACKAGE: [installer] });

  await expect(fileHandoff.listApkViewers('/app.apk')).resolves.toEqual([
    { ...fileManager, isPackageInstaller: false },
    { ...installer, isPackageInstaller: true },
  ]);
});

test('aims the VIEW intent at the viewer, with a read grant and a new task', async () => {
  await createFixture().fileHandoff.openApkInViewer('/my app.apk', {
    ...fileManager,
    isPackageInstaller: false,
  });

  expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
    data: 'content://provider/my%20app.apk',
    type: apkMimeType,
    packageName: fileManager.packageName,
    className: fileManager.className,
    flags: 0x10000001,
  });
});

test('rejects with activityNotFound when the viewer was uninstalled', async () => {
  const { fileHandoff } = createFixture();
  jest
    .mocked(startActivityAsync)
    .mockRejectedValue(createCodedError('ERR_UNEXPECTED', 'android.content.ActivityNotFoundException'));

  await expect(
    fileHandoff.openApkInViewer('/app.apk', { ...fileManager, isPackageInstaller: false }),
  ).rejects.toMatchObject({ code: 'activityNotFound' });
});

describe('openExportDirectory', () => {
  test('opens Download/Pipit through the external storage provider', async () => {
    await createFixture({
      VIEW: [fileManager],
      VIEW_DOWNLOADS: [fileManager],
    }).fileHandoff.openExportDirectory();

    expect(jest.mocked(startActivityAsync).mock.lastCall?.[1]?.data).toBe(
      'content://com.android.externalstorage.documents/document/primary%3ADownload%2FPipit',
    );
  });

  test('opens Downloads when no app views a directory', async () => {
    await createFixture({ VIEW_DOWNLOADS: [fileManager] }).fileHandoff.openExportDirectory();

    expect(jest.mocked(startActivityAsync).mock.lastCall?.[0]).toBe('android.intent.action.VIEW_DOWNLOADS');
  });

  test('rejects with activityNotFound when there is no Files app', async () => {
    await expect(createFixture().fileHandoff.openExportDirectory()).rejects.toMatchObject({
      code: 'activityNotFound',
    });
  });
});

describe('exportToDownloads', () => {
  test('returns the name that MediaStore chose', async () => {
    const { handoff, fileHandoff } = createFixture();
    handoff.exportToMediaStore.mockResolvedValue('app (1).apk');

    await expect(fileHandoff.exportToDownloads('/out', 'app.apk', apkMimeType)).resolves.toBe(
      'Download/Pipit/app (1).apk',
    );
    expect(handoff.exportToMediaStore).toHaveBeenCalledWith('/out', 'Download/Pipit', 'app.apk', apkMimeType);
  });

  test('uses the save dialog when MediaStore refuses', async () => {
    const { handoff, fileHandoff } = createFixture();
    handoff.exportToMediaStore.mockRejectedValue(createCodedError('permissionDenied'));
    handoff.exportWithDocumentPicker.mockResolvedValue('chosen.apk');

    await expect(fileHandoff.exportToDownloads('/out', 'app.apk', apkMimeType)).resolves.toBe('chosen.apk');
  });

  test('opens no save dialog when the disk is full', async () => {
    const { handoff, fileHandoff } = createFixture();
    handoff.exportToMediaStore.mockRejectedValue(createCodedError('diskFull'));

    await expect(fileHandoff.exportToDownloads('/out', 'app.apk', apkMimeType)).rejects.toMatchObject({
      code: 'diskFull',
    });
    expect(handoff.exportWithDocumentPicker).not.toHaveBeenCalled();
  });
});

test('shares a file by its encoded URI', async () => {
  await createFixture().fileHandoff.shareFile('/files/100% #1.png', 'image/png');

  expect(shareAsync).toHaveBeenCalledWith('file:///files/100%25%20%231.png', { mimeType: 'image/png' });
});

test('returns the canonical plain path of a picked file', async () => {
  const { fileHandoff } = createFixture();
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'my key.jks', uri: 'file:///data/user/0/cache/my%20key.jks', lastModified: 0 }],
  });

  await expect(fileHandoff.pickFile()).resolves.toEqual({
    name: 'my key.jks',
    path: '/data/data/cache/my key.jks',
  });
});

test('returns null when the picker is dismissed', async () => {
  const { fileHandoff } = createFixture();
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  await expect(fileHandoff.pickFile()).resolves.toBeNull();
});
