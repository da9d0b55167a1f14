import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { createMarkdownParser } from './parser/createMarkdownParser';
import { renderBlock } from './renderBlock';

interface MarkdownProps {
  text: string;
  /** While true, half-written syntax is withheld or closed, and a cursor follows the text. */
  isStreaming?: boolean;
}

/** Formats Markdown. When `text` grows, only the blocks that changed render again. */
export const Markdown = memo(function Markdown({
  text,
  isStreaming = false,
}: MarkdownProps): ReactElement {
  const [parseMarkdown] = useState(createMarkdownParser);
  return <View style={{ gap: 12 }}>{parseMarkdown(text, isStreaming).map(renderBlock)}</View>;
});
