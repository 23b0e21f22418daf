import { onProjectGradient, projectGradients } from '@/theme/colors';

import { GradientTile } from './GradientTile';
import { Text } from './Text';

type Props = { name: string; size?: number };

export function ProjectAvatar({ name, size = 54 }: Props) {
  const [initial = ''] = name;
  return (
    <GradientTile colors={selectGradient(name)} size={size}>
      <Text
        weight="extraBold"
        allowFontScaling={false}
        style={{ color: onProjectGradient, fontSize: size * 0.4, lineHeight: size * 0.56 }}
      >
        {initial.toUpperCase()}
      </Text>
    </GradientTile>
  );
}

function selectGradient(name: string) {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return projectGradients[checksum % projectGradients.length] ?? projectGradients[0];
}
