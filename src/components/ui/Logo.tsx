import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

/** The brand mark, whose colours are the same in both themes. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={26} fill="#2F5BEA" />
        <Path
          d="M37 31v-3a8 8 0 0 1 8-8h6a8 8 0 0 1 8 8v3"
          fill="none"
          stroke="#BFD0FF"
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Path
          d="M29 31h38a10 10 0 0 1 10 10v20a10 10 0 0 1-10 10H42l-12 9v-9h-1a10 10 0 0 1-10-10V41a10 10 0 0 1 10-10z"
          fill="#FFFFFF"
        />
        <Path d="M19 43c8 7 18 9 29 9s21-2 29-9" fill="none" stroke="#2F5BEA" strokeWidth={3.5} />
        <Rect x={42.5} y={46} width={11} height={13} rx={4} fill="#F7B23B" />
      </Svg>
    </View>
  );
}
