import type { ReactNode } from 'react';

import type { MarkdownNode } from './parser/MarkdownNode';

export type NodeRenderer = (node: MarkdownNode) => ReactNode;

/**
 * Returns the same element for the same node, which React skips. Unlike `memo`, this also saves
 * creating an element for every finished node on each update of a long reply.
 */
export function memoizeByNode(renderNode: NodeRenderer): NodeRenderer {
  const elements = new WeakMap<MarkdownNode, ReactNode>();
  return (node) => {
    const element = elements.get(node) ?? renderNode(node);
    elements.set(node, element);
    return element;
  };
}
