import MarkdownIt from 'markdown-it';
import { tokensToAST } from 'react-native-markdown-display';

import { applyListPlugin } from './listPlugin';
import type { MarkdownNode, ParseEnvironment } from './MarkdownNode';
import { applyMathPlugin } from './mathPlugin';
import { reuseNodes } from './reuseNodes';
import { applyStreamingPlugin } from './streamingPlugin';

/** Appended text can change the last block, or merge it into the one before it, as `2` to `2.` does. */
const OPEN_BLOCK_COUNT = 2;

// Reference definitions are off because a late one would change blocks that are already on screen.
const markdownIt = new MarkdownIt({ breaks: true, linkify: true })
  .disable('reference')
  .use(applyMathPlugin)
  .use(applyListPlugin)
  .use(applyStreamingPlugin);
// File names such as `main.py` would otherwise become links.
markdownIt.linkify.set({ fuzzyLink: false, fuzzyEmail: false });

export type MarkdownParser = (text: string, isStreaming: boolean) => MarkdownNode[];

function getLineOffset(source: string, lineIndex: number): number {
  return source
    .split('\n', lineIndex)
    .reduce((offset, line) => offset + line.length + '\n'.length, 0);
}

/**
 * Creates a parser for one growing text. The result depends only on the arguments, but a call
 * parses just the blocks that appended text can change, and unchanged nodes keep their identity.
 */
export function createMarkdownParser(): MarkdownParser {
  let blocks: MarkdownNode[] = [];
  let settledSource = '';
  let settledBlockCount = 0;

  return (text, isStreaming) => {
    const source = text.replace(/\r\n?/g, '\n');
    if (!source.startsWith(settledSource)) {
      settledSource = '';
      settledBlockCount = 0;
    }

    const openSource = source.slice(settledSource.length);
    const tokens = markdownIt.parse(openSource, { isStreaming } satisfies ParseEnvironment);
    const parsedBlocks = tokensToAST(tokens) as MarkdownNode[];
    blocks = [
      ...blocks.slice(0, settledBlockCount),
      ...reuseNodes(parsedBlocks, blocks, settledBlockCount),
    ];

    const firstOpenBlock = parsedBlocks[parsedBlocks.length - OPEN_BLOCK_COUNT];
    const firstOpenLine = firstOpenBlock && tokens[firstOpenBlock.tokenIndex]?.map?.[0];
    if (firstOpenLine) {
      settledSource += openSource.slice(0, getLineOffset(openSource, firstOpenLine));
      settledBlockCount += firstOpenBlock.index;
    }
    return blocks;
  };
}
