import type { LucideIcon } from 'lucide-react-native';
import Package from 'lucide-react-native/icons/package';
import Puzzle from 'lucide-react-native/icons/puzzle';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import Wrench from 'lucide-react-native/icons/wrench';

import type { PackageRole } from '@/services/dependencies/PubCache';

export const roleIcons: Record<PackageRole, LucideIcon> = {
  runtime: Package,
  dev: Wrench,
  plugin: Puzzle,
  codegen: WandSparkles,
};
