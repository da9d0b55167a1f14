import { lazy, memo, Suspense, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { CodeSpan } from '../InlineSpans';

const FormulaView = lazy(async () => ({ default: (await import('./FormulaView')).FormulaView }));

interface FormulaProps {
  tex: string;
  /** The TeX with its delimiters, shown while MathJax loads and when it cannot typeset `tex`. */
  source: string;
}

export const InlineFormula = memo(function InlineFormula({
  tex,
  source,
}: FormulaProps): ReactElement {
  const fallback = <CodeSpan code={source} />;
  return (
    <Suspense fallback={fallback}>
      <FormulaView tex={tex} isInline fallback={fallback} />
    </Suspense>
  );
});

export function DisplayFormula({ tex, source }: FormulaProps): ReactElement {
  const fallback = (
    <Text variant="code" className="rounded-tile bg-inset px-3.5 py-3">
      {source}
    </Text>
  );
  return (
    <View className="py-1">
      <Suspense fallback={fallback}>
        <FormulaView tex={tex} isInline={false} fallback={fallback} />
      </Suspense>
    </View>
  );
}
