import { getLogLevel } from '@/services/build/logLines';
import type { ColorRole } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';

const colorByLevel = { error: 'danger', warning: 'warning', info: 'textSecondary' } as const;

export function getLineColor(line: string): ColorRole {
  return colorByLevel[getLogLevel(line)];
}

export const useLogStyles = createStyles(({ colors, radii }) => ({
  panel: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sunken,
    overflow: 'hidden',
  },
  text: { fontSize: 12, lineHeight: 19 },
}));
