// These elements render for each delta, so they bypass NativeWind and take no `className`.
/** @jsxImportSource react */
import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText, type Role } from 'react-native';
import {
  AstRenderer,
  hasParents,
  type ASTNode,
  type RenderRules,
} from 'react-native-markdown-display';

import { getTextStyle, type TextAppearance } from '@/components/ui/getTextStyle';
import type { Colors } from '@/theme/colors';
import { FONT_FAMILIES, MAX_FONT_SCALE } from '@/theme/typography';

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
    <NativeText key={node.key} style={{ fontFamily }}>
      {children}
    </NativeText>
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
    <NativeText key={node.key} style={{ textDecorationLine: 'line-through' }}>
      {children}
    </NativeText>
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
  colors: Colors,
  appearance: TextAppearance & { role?: Role } = {},
): ReactElement {
  const [inlineNode] = node.children;
  const text = getNodeText(node);
  const { variant = 'message', tone, weight, style, role } = appearance;
  return (
    <NativeText
      key={node.key}
      role={role}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        getTextStyle(colors, { variant, tone, weight }),
        getDirectionStyle(text),
        TALL_FORMULA_PATTERN.test(text) && NATURAL_LINE_HEIGHT,
        style,
      ]}
    >
      {inlineNode?.children.map((child) => renderSpan(child, colors))}
    </NativeText>
  );
}
