import type { ReactNode } from 'react';

import type { Colors } from '@/theme/colors';

import { createMarkdownParser } from './parser/createMarkdownParser';
import { renderBlock } from './renderBlock';

const GROUP_SIZE = 8;

export type BlockRenderer = (text: string, isStreaming: boolean) => ReactNode[][];

function hasSameElements(first: ReactNode[], second: ReactNode[]): boolean {
  return (
    first.length === second.length && first.every((element, index) => element === second[index])
  );
}

/**
 * Creates a renderer for one growing text. It returns the blocks in groups, and an unchanged group
 * keeps its identity, so React skips it in one step instead of visiting each finished block.
 */
export function createBlockRenderer(colors: Colors): BlockRenderer {
  const parseMarkdown = createMarkdownParser();
  let previousGroups: ReactNode[][] = [];

  return (text, isStreaming) => {
    const blocks = parseMarkdown(text, isStreaming);
    const groups: ReactNode[][] = [];
    for (let index = 0; index < blocks.length; index += GROUP_SIZE) {
      const group = blocks
        .slice(index, index + GROUP_SIZE)
        .map((block) => renderBlock(block, colors));
      const previousGroup = previousGroups[groups.length] ?? [];
      groups.push(hasSameElements(group, previousGroup) ? previousGroup : group);
    }
    previousGroups = groups;
    return groups;
  };
}
