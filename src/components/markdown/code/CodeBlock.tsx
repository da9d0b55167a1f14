import { lazy, memo, Suspense, useEffect, useRef, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCopyText } from '@/hooks/useCopyText';

import { HorizontalScroll } from '../HorizontalScroll';
import { getLanguage } from './languages';

const HighlightedLines = lazy(async () => ({
  default: (await import('./HighlightedLines')).HighlightedLines,
}));

const CodeHeader = memo(function CodeHeader({
  label,
  codeRef,
}: {
  label: string | undefined;
  /** A ref, so that the header does not render again for each streamed token. */
  codeRef: RefObject<string>;
}): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const { isCopied, copyText } = useCopyText();
  return (
    <View className="flex-row items-center bg-inset pl-3.5">
      <Text
        variant="caption"
        weight="semibold"
        tone="secondary"
        numberOfLines={1}
        className="flex-1"
      >
        {label ?? t('markdown.code')}
      </Text>
      <Touchable
        label={t(isCopied ? 'common:copied' : 'markdown.copyCode')}
        onPress={() => copyText(codeRef.current)}
        className="min-h-11 flex-row items-center gap-1 px-3.5"
      >
        <Icon name={isCopied ? 'check' : 'content-copy'} size={16} />
        <Text variant="caption" weight="semibold" tone="secondary">
          {t(isCopied ? 'common:copied' : 'common:copy')}
        </Text>
      </Touchable>
    </View>
  );
});

interface CodeBlockProps {
  /** Each complete line ends with a line feed; a line that is still streaming does not. */
  source: string;
  info: string;
}

export function CodeBlock({ source, info }: CodeBlockProps): ReactElement {
  const language = getLanguage(info);
  const completeLines = source.slice(0, source.lastIndexOf('\n') + 1);
  const code = source.replace(/\n$/, '');
  const codeRef = useRef(code);
  useEffect(() => {
    codeRef.current = code;
  }, [code]);

  const plainCode = <Text variant="code">{code}</Text>;
  return (
    <Card>
      <CodeHeader label={language?.label} codeRef={codeRef} />
      <HorizontalScroll>
        <View className="px-3.5 py-3">
          {language ? (
            <Suspense fallback={plainCode}>
              <HighlightedLines
                completeLines={completeLines}
                openLine={source.slice(completeLines.length)}
                grammar={language.grammar}
              />
            </Suspense>
          ) : (
            plainCode
          )}
        </View>
      </HorizontalScroll>
    </Card>
  );
}
