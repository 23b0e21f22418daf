import type { LucideIcon } from 'lucide-react-native';
import FileCode from 'lucide-react-native/icons/file-code';
import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';

export function getFileIcon(name: string): LucideIcon {
  if (/\.(dart|kts?|java|gradle|xml|html|js|sh)$/i.test(name)) return FileCode;
  return /\.(png|jpe?g|gif|webp|bmp|svg)$/i.test(name) ? FileImage : FileText;
}
