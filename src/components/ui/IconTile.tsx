import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TONES, type Tone } from '@/theme/colors';

import { Icon, type IconName } from './Icon';

const SIZES = {
  small: { className: 'size-[34px] rounded-[11px]', iconSize: 19 },
  medium: { className: 'size-10 rounded-tile', iconSize: 22 },
  large: { className: 'size-20 rounded-sheet', iconSize: 40 },
};

export interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function IconTile({ icon, tone = 'accent', size = 'medium' }: IconTileProps): ReactElement {
  return (
    <View
      className={clsx(
        'items-center justify-center',
        SIZES[size].className,
        TONES[tone].backgroundClassName,
      )}
    >
      <Icon name={icon} size={SIZES[size].iconSize} tone={TONES[tone].color} />
    </View>
  );
}
