import type { ReactNode } from 'react';

import type { Colors } from '@/theme/colors';

import type { MarkdownNode } from './parser/MarkdownNode';

export type NodeRenderer = (node: MarkdownNode, colors: Colors) => ReactNode;

/**
 * Returns the same element for the same node, which React skips. Unlike `memo`, this also saves
 * creating an element for every finished node on each update of a long reply. A node must always be
 * passed with the same `colors`.
 */
export function memoizeByNode(renderNode: NodeRenderer): NodeRenderer {
  const elements = new WeakMap<MarkdownNode, ReactNode>();
  return (node, colors) => {
    const element = elements.get(node) ?? renderNode(node, colors);
    elements.set(node, element);
    return element;
  };
}
