import Check from 'lucide-react-native/icons/check';
import CornerLeftUp from 'lucide-react-native/icons/corner-left-up';
import Folder from 'lucide-react-native/icons/folder';
import { basename, dirname, join, relative } from 'pathe';
import { useTranslation } from 'react-i18next';

import { useMenu } from '@/components/overlays/useMenu';
import { useServices } from '@/hooks/useServices';
import type { Project } from '@/services/projects/Project';

/** Returns a function that lets the user browse to where `movedPath` should go. It resolves to null when dismissed. */
export function useDirectoryChoice(project: Project): (movedPath: string) => Promise<string | null> {
  const { t } = useTranslation('workspace');
  const { projectFiles } = useServices();
  const menu = useMenu();

  async function browseDirectory(directory: string, movedPath: string): Promise<string | null> {
    const subdirectoryItems = (await projectFiles.listDirectory(directory))
      .filter(({ kind }) => kind === 'directory')
      .map(({ name }) => ({ value: join(directory, name), label: name, icon: Folder }))
      .filter(({ value }) => value !== movedPath);
    const parentItem = { value: dirname(directory), label: t('files.parentDirectory'), icon: CornerLeftUp };
    const choice = await menu.open({
      title: t('files.moveTitle', { name: basename(movedPath) }),
      subtitle: relative(dirname(project.rootDirectory), directory),
      items: [
        { value: directory, label: t('files.moveHere'), icon: Check },
        ...(directory === project.rootDirectory ? [] : [parentItem]),
        ...subdirectoryItems,
      ],
    });
    return choice === null || choice === directory ? choice : browseDirectory(choice, movedPath);
  }

  return (movedPath) => browseDirectory(dirname(movedPath), movedPath);
}
