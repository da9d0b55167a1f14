import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useFontScale } from '@/hooks/useFontScale';
import { useColors } from '@/theme/ThemeScope';

import { HorizontalScroll } from '../HorizontalScroll';
import { typesetFormula } from './typesetFormula';

/** The x-height of message text. */
const POINTS_PER_EX = 8.2;
/** Fits a nested list item on the narrowest phone. A wider inline formula scrolls. */
const MAX_INLINE_WIDTH = 240;

interface FormulaViewProps {
  tex: string;
  isInline: boolean;
  /** Shown for TeX that cannot be typeset. */
  fallback: ReactElement;
}

export function FormulaView({ tex, isInline, fallback }: FormulaViewProps): ReactElement {
  const color = useColors().ink;
  const scale = POINTS_PER_EX * useFontScale();
  const formula = useMemo(() => typesetFormula(tex, isInline), [tex, isInline]);
  if (!formula) return fallback;

  const width = formula.width * scale;
  const image = (
    <View accessible role="img" aria-label={tex} className="grow items-center">
      <SvgXml xml={formula.svg} width={width} height={formula.height * scale} color={color} />
    </View>
  );
  if (!isInline) return <HorizontalScroll>{image}</HorizontalScroll>;

  // A view inside text sits on the baseline, so it is lowered by the formula's depth.
  const depth = formula.depth * scale;
  return (
    <View style={{ width: Math.min(width, MAX_INLINE_WIDTH), transform: [{ translateY: depth }] }}>
      {width > MAX_INLINE_WIDTH ? <HorizontalScroll>{image}</HorizontalScroll> : image}
    </View>
  );
}
