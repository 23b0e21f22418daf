import type { LucideIcon } from 'lucide-react-native';
import File from 'lucide-react-native/icons/file';
import Folder from 'lucide-react-native/icons/folder';
import Image from 'lucide-react-native/icons/image';
import Type from 'lucide-react-native/icons/type';

export function getAssetIcon(path: string): LucideIcon {
  if (path.endsWith('/')) return Folder;
  if (/\.(ttf|otf|ttc)$/i.test(path)) return Type;
  return /\.(png|jpe?g|gif|webp|svg)$/i.test(path) ? Image : File;
}
