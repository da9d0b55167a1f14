import 'react-native-mathjax-svg';

declare module 'react-native-mathjax-svg' {
  /** Exported by the package but missing from its declarations. Sizes are in ex, times `scale`. */
  export function texToSvg(tex: string, scale?: number): string;
}
