import type { MarkdownNode } from './MarkdownNode';

function isSameNode(first: MarkdownNode, second: MarkdownNode): boolean {
  return (
    first.type === second.type &&
    first.content === second.content &&
    first.markup === second.markup &&
    first.sourceInfo === second.sourceInfo &&
    first.children.length === second.children.length &&
    first.children.every((child, index) => child === second.children[index]) &&
    JSON.stringify(first.attributes) === JSON.stringify(second.attributes)
  );
}

/**
 * Keys `nodes` in place by index, counting from `startIndex`, and substitutes the node of `previousNodes` at
 * that index wherever the two are equal, so that React neither remounts nor re-renders it.
 */
export function reuseNodes(
  nodes: MarkdownNode[],
  previousNodes: MarkdownNode[],
  startIndex = 0,
): MarkdownNode[] {
  return nodes.map((node, offset) => {
    const index = startIndex + offset;
    const previousNode = previousNodes[index];
    node.key = `${index}`;
    node.index = index;
    node.children = reuseNodes(node.children, previousNode?.children ?? []);
    return previousNode && isSameNode(previousNode, node) ? previousNode : node;
  });
}
