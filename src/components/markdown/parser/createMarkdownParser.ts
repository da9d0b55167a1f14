import MarkdownIt from 'markdown-it';
import type Token from 'markdown-it/lib/token.mjs';
import { tokensToAST } from 'react-native-markdown-display';

import { applyListPlugin } from './listPlugin';
import type { MarkdownNode, ParseEnvironment } from './MarkdownNode';
import { applyMathPlugin } from './mathPlugin';
import { reuseNodes } from './reuseNodes';
import { applyStreamingPlugin, hasCursor } from './streamingPlugin';

/** A blank line and then a letter. No appended text merges such a block into the one before it. */
const INDEPENDENT_BLOCK_PATTERN = /^\n\n\p{L}/u;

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
 * Returns the index and the source offset of the first block that appended text can change. That is
 * the last block, or the one before it if the two can still merge, as `2` does when it becomes `2.`.
 */
function findFirstOpenBlock(
  source: string,
  blocks: MarkdownNode[],
  tokens: Token[],
): { index: number; offset: number } {
  function locateBlock(index: number) {
    const block = blocks[index];
    const lineIndex = block && tokens[block.tokenIndex]?.map?.[0];
    return lineIndex
      ? { index, offset: getLineOffset(source, lineIndex) }
      : { index: 0, offset: 0 };
  }
  const lastBlock = locateBlock(blocks.length - 1);
  const isIndependent = INDEPENDENT_BLOCK_PATTERN.test(
    source.slice(lastBlock.offset - '\n\n'.length),
  );
  if (isIndependent) return lastBlock;

  // The block with the cursor can have withheld text, and empty blocks can follow it.
  const cursorTokenIndex = tokens.findIndex(hasCursor);
  const cursorBlockIndex =
    blocks.filter(({ tokenIndex }) => tokenIndex <= cursorTokenIndex).length - 1;
  const previousIndex = blocks.length - 2;
  return locateBlock(
    cursorTokenIndex === -1 ? previousIndex : Math.min(previousIndex, cursorBlockIndex),
  );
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
    const openBlocks = reuseNodes(parsedBlocks, blocks, settledBlockCount);
    blocks = blocks.slice(0, settledBlockCount).concat(openBlocks);

    const { index, offset } = findFirstOpenBlock(openSource, parsedBlocks, tokens);
    settledSource += openSource.slice(0, offset);
    settledBlockCount += index;
    return blocks;
  };
}
