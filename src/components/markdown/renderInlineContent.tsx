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
import { memoizeByNode } from './memoizeByNode';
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
const renderSpan = memoizeByNode((node) => inlineRenderer.renderNode(node, []));

/** Renders the text and spans of a paragraph, heading or table cell as one native text view. */
export function renderInlineContent(
  node: MarkdownNode,
  { style, ...props }: TextProps = {},
): ReactElement {
  const [inlineNode] = node.children;
  const text = getNodeText(node);
  return (
    <Text
      key={node.key}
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
