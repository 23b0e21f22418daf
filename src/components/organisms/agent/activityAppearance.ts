import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldX from 'lucide-react-native/icons/shield-x';
import X from 'lucide-react-native/icons/x';

import type { ActivityStatus } from '@/services/agent/ActivityLog';
import type { Tone } from '@/theme/colors';

export const activityAppearance: Record<ActivityStatus, { icon: LucideIcon; tone: Tone }> = {
  running: { icon: Hourglass, tone: 'highlight' },
  succeeded: { icon: Check, tone: 'success' },
  failed: { icon: X, tone: 'danger' },
  refused: { icon: ShieldX, tone: 'warning' },
  cancelled: { icon: Ban, tone: 'neutral' },
};
