import type { ReactElement, ReactNode } from 'react';
import { Text as Span } from 'react-native';
import {
  AstRenderer,
  hasParents,
  type ASTNode,
  type RenderRules,
} from 'react-native-markdown-display';

import { Text, type TextProps } from '@/components/ui/Text';
import { FONT_FAMILIES } from '@/theme/typography';

import { CodeSpan, CursorSpan, ImageSpan, LinkSpan } from './InlineSpans';
import { InlineFormula } from './math/Formula';
import { getNodeText, type MarkdownNode } from './parser/MarkdownNode';
import { getDirectionStyle } from './textDirection';

/** Weight and slant select one font family together, so nested emphasis cannot inherit either. */
function renderEmphasis(node: ASTNode, children: ReactNode[], parents: ASTNode[]): ReactElement {
  const nodes = [node, ...parents];
  const italicFamily = hasParents(nodes, 'strong')
    ? FONT_FAMILIES.semiboldItalic
    : FONT_FAMILIES.italic;
  const fontFamily = hasParents(nodes, 'em') ? italicFamily : FONT_FAMILIES.semibold;
  return (
    <Span key={node.key} style={{ fontFamily }}>
      {children}
    </Span>
  );
}

/** Matrices and display-size fractions exceed the fixed line height, and would overlap other lines. */
const TALL_FORMULA_PATTERN = /\\(begin|dfrac|displaystyle)/;
const NATURAL_LINE_HEIGHT = { lineHeight: undefined };

const CURSOR = <CursorSpan key="cursor" />;

const INLINE_RULES: RenderRules = {
  text: (node) => node.content,
  softbreak: () => '\n',
  hardbreak: () => '\n',
  strong: renderEmphasis,
  em: renderEmphasis,
  s: (node, children) => (
    <Span key={node.key} style={{ textDecorationLine: 'line-through' }}>
      {children}
    </Span>
  ),
  code_inline: (node) => <CodeSpan key={node.key} code={node.content} />,
  link: (node, children) => (
    <LinkSpan key={node.key} url={node.attributes.href}>
      {children}
    </LinkSpan>
  ),
  image: (node) => (
    <ImageSpan key={node.key} url={node.attributes.src} description={node.content} />
  ),
  math_inline: (node) => <InlineFormula key={node.key} tex={node.content} source={node.markup} />,
  cursor: () => CURSOR,
};

const inlineRenderer = new AstRenderer(INLINE_RULES, {});
const spanElements = new WeakMap<MarkdownNode, ReactNode>();

/** Returns the same element for the same node, so React skips the finished spans of a growing block. */
function renderSpan(node: MarkdownNode): ReactNode {
  const element = spanElements.get(node) ?? inlineRenderer.renderNode(node, []);
  spanElements.set(node, element);
  return element;
}

interface InlineContentProps extends TextProps {
  /** A paragraph, heading or table cell. */
  node: MarkdownNode;
}

/** Renders a block's text and spans as one native text view. */
export function InlineContent({ node, style, ...props }: InlineContentProps): ReactElement {
  const [inlineNode] = node.children;
  const text = getNodeText(node);
  return (
    <Text
      variant="message"
      style={[
        getDirectionStyle(text),
        TALL_FORMULA_PATTERN.test(text) && NATURAL_LINE_HEIGHT,
        style,
      ]}
      {...props}
    >
      {inlineNode?.children.map(renderSpan)}
    </Text>
  );
}
