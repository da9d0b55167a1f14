import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from '@/theme/ThemeScope';

import { createBlockRenderer } from './createBlockRenderer';

/**
 * Returns the formatted blocks of `text`, for a `MarkdownLayout`. When `text` grows, only the blocks
 * that changed render again. While `isStreaming`, half-written syntax is withheld or closed, and a
 * cursor follows the text.
 */
export function useMarkdownBlocks(text: string, isStreaming: boolean): ReactNode {
  const colors = useColors();
  const renderBlocks = useMemo(() => createBlockRenderer(colors), [colors]);
  return renderBlocks(text, isStreaming);
}

export function MarkdownLayout({ children }: { children: ReactNode }): ReactElement {
  return <View className="gap-3">{children}</View>;
}

interface MarkdownProps {
  text: string;
  isStreaming?: boolean;
}

export const Markdown = memo(function Markdown({
  text,
  isStreaming = false,
}: MarkdownProps): ReactElement {
  const blocks = useMarkdownBlocks(text, isStreaming);
  return <MarkdownLayout>{blocks}</MarkdownLayout>;
});
