import type { ASTNode } from 'react-native-markdown-display';

/** The library's AST node, with a field that its declarations omit. */
export interface MarkdownNode extends ASTNode {
  /** The info string of a code fence. */
  sourceInfo: string;
  children: MarkdownNode[];
}

/** The markdown-it `env` that the plugins read. */
export interface ParseEnvironment {
  /** True while more text may follow the source. */
  isStreaming: boolean;
}

/** Returns the text of a node and its descendants, without markup. */
export function getNodeText(node: MarkdownNode): string {
  return node.children.length > 0 ? node.children.map(getNodeText).join('') : node.content;
}
