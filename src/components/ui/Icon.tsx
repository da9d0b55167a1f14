import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';

import type { ColorRole } from '@/theme/colors';
import { useColors } from '@/theme/ThemeScope';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorRole;
}

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export function Icon({ name, size = 22, tone = 'secondary' }: IconProps): ReactElement {
  return <MaterialIcons aria-hidden name={name} size={size} color={useColors()[tone]} />;
}
