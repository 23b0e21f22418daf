import FilePlus from 'lucide-react-native/icons/file-plus';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Upload from 'lucide-react-native/icons/upload';
import { basename } from 'pathe';
import { useTranslation } from 'react-i18next';

import { useErrorToast } from '@/components/organisms/common/useErrorToast';
import { useOpenSource } from '@/components/organisms/common/useOpenSource';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useMenu } from '@/components/overlays/useMenu';
import { useToast } from '@/components/overlays/useToast';
import { useServices } from '@/hooks/useServices';
import { isValidFileName } from '@/services/projects/fileNames';
import type { Project } from '@/services/projects/Project';

import { useDirectoryChoice } from './useDirectoryChoice';

type Target = { path: string; isDirectory: boolean };

const creationItems = [
  { value: 'newFile', icon: FilePlus },
  { value: 'newDirectory', icon: FolderPlus },
  { value: 'addFromDevice', icon: Upload },
] as const;
const changeItems = [
  { value: 'rename', icon: Pencil },
  { value: 'move', icon: FolderInput },
  { value: 'delete', icon: Trash2, isDestructive: true },
] as const;

/** Returns a function that opens the menu of a file, a directory or the project's root, and runs the choice. */
export function useFileMenu(
  project: Project,
  revealPath: (path: string) => void,
): (target: Target) => Promise<void> {
  const { t } = useTranslation(['workspace', 'projects']);
  const { projectFiles } = useServices();
  const menu = useMenu();
  const dialogs = useDialogs();
  const toast = useToast();
  const showError = useErrorToast();
  const openSource = useOpenSource();
  const chooseDirectory = useDirectoryChoice(project);

  async function askForName(title: string, confirmLabel: string, initialValue = '') {
    const validate = (name: string) =>
      isValidFileName(name) ? undefined : t('projects:errors.invalidFileName');
    const label = t('files.name');
    return (
      await dialogs.prompt({ title, label, confirmLabel, initialValue, validate, isCode: true })
    )?.trim();
  }

  const handlers = {
    newFile: async ({ path }: Target) => {
      const name = await askForName(t('files.newFile'), t('files.create'));
      if (name === undefined) return;
      const filePath = await projectFiles.createFile(project, path, name);
      revealPath(filePath);
      await openSource(project, filePath);
    },
    newDirectory: async ({ path }: Target) => {
      const name = await askForName(t('files.newDirectory'), t('files.create'));
      if (name !== undefined) revealPath(await projectFiles.createDirectory(project, path, name));
    },
    addFromDevice: async ({ path }: Target) => {
      const addedPath = await projectFiles.addFileFromDevice(project, path);
      if (addedPath === null) return;
      revealPath(addedPath);
      toast.success(t('files.added', { name: basename(addedPath) }));
    },
    rename: async ({ path }: Target) => {
      const name = await askForName(t('files.rename'), t('files.rename'), basename(path));
      if (name !== undefined) await projectFiles.renamePath(project, path, name);
    },
    move: async ({ path }: Target) => {
      const directory = await chooseDirectory(path);
      if (directory === null) return;
      revealPath(await projectFiles.movePath(project, path, directory));
      toast.success(t('files.moved', { name: basename(path) }));
    },
    delete: async ({ path, isDirectory }: Target) => {
      const isConfirmed = await dialogs.confirm({
        title: t('files.deleteTitle', { name: basename(path) }),
        message: t(isDirectory ? 'files.deleteDirectory' : 'files.deleteFile'),
        confirmLabel: t('files.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await projectFiles.deletePath(project, path);
      toast.success(t('files.deleted', { name: basename(path) }));
    },
  };

  return async (target) => {
    const items = [
      ...(target.isDirectory ? creationItems : []),
      ...(target.path === project.rootDirectory ? [] : changeItems),
    ];
    const action = await menu.open({
      title: basename(target.path),
      items: items.map((item) => ({ ...item, label: t(`files.${item.value}`) })),
    });
    if (action !== null) await handlers[action](target).catch(showError);
  };
}
