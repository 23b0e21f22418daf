import Folder from 'lucide-react-native/icons/folder';
import { useTranslation } from 'react-i18next';

import { useMenu } from '@/components/overlays/useMenu';

/** Returns a function that asks which result of `findFlutterApps` to open. It resolves to null when dismissed. */
export function useAppDirectoryChoice(): (appSubdirectories: string[]) => Promise<string | null> {
  const menu = useMenu();
  const { t } = useTranslation();

  return async (appSubdirectories) => {
    if (appSubdirectories.length === 1 && appSubdirectories[0] === '') return '';
    return menu.open({
      title: t('appChoice.title'),
      subtitle: t('appChoice.subtitle'),
      items: appSubdirectories.map((value) => ({ value, label: value || t('appChoice.root'), icon: Folder })),
    });
  };
}
