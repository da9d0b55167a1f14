import {
  createContext,
  lazy,
  memo,
  Suspense,
  use,
  useEffect,
  useRef,
  type ReactElement,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCopyText } from '@/hooks/useCopyText';

import { HorizontalScroll } from '../HorizontalScroll';
import { getLanguage, type Language } from './languages';

const HighlightedLines = lazy(async () => ({
  default: (await import('./HighlightedLines')).HighlightedLines,
}));

/** Carries the growing source past the frame, which therefore renders once. */
const SourceContext = createContext('');

const removeFinalLineFeed = (source: string): string => source.replace(/\n$/, '');

function CodeHeader({
  label,
  sourceRef,
}: {
  label: string | undefined;
  sourceRef: RefObject<string>;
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
        onPress={() => copyText(removeFinalLineFeed(sourceRef.current))}
        className="min-h-11 flex-row items-center gap-1 px-3.5"
      >
        <Icon name={isCopied ? 'check' : 'content-copy'} size={16} />
        <Text variant="caption" weight="semibold" tone="secondary">
          {t(isCopied ? 'common:copied' : 'common:copy')}
        </Text>
      </Touchable>
    </View>
  );
}

function PlainLines(): ReactElement {
  return <Text variant="code">{removeFinalLineFeed(use(SourceContext))}</Text>;
}

function CodeLines({ language }: { language: Language }): ReactElement {
  const source = use(SourceContext);
  const completeLines = source.slice(0, source.lastIndexOf('\n') + 1);
  return (
    <HighlightedLines
      completeLines={completeLines}
      openLine={source.slice(completeLines.length)}
      grammar={language.grammar}
    />
  );
}

const CodeFrame = memo(function CodeFrame({
  info,
  sourceRef,
}: {
  info: string;
  sourceRef: RefObject<string>;
}): ReactElement {
  const language = getLanguage(info);
  return (
    <Card>
      <CodeHeader label={language?.label} sourceRef={sourceRef} />
      <HorizontalScroll>
        <View className="px-3.5 py-3">
          <Suspense fallback={<PlainLines />}>
            {language ? <CodeLines language={language} /> : <PlainLines />}
          </Suspense>
        </View>
      </HorizontalScroll>
    </Card>
  );
});

interface CodeBlockProps {
  /** Each complete line ends with a line feed; a line that is still streaming does not. */
  source: string;
  info: string;
}

export function CodeBlock({ source, info }: CodeBlockProps): ReactElement {
  const sourceRef = useRef(source);
  useEffect(() => {
    sourceRef.current = source;
  }, [source]);

  return (
    <SourceContext value={source}>
      <CodeFrame info={info} sourceRef={sourceRef} />
    </SourceContext>
  );
}
