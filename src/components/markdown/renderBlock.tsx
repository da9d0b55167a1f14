import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Card';
import type { Colors } from '@/theme/colors';

import { CodeBlock } from './code/CodeBlock';
import { ListItem } from './ListItem';
import { DisplayFormula } from './math/Formula';
import { memoizeByNode, type NodeRenderer } from './memoizeByNode';
import type { MarkdownNode } from './parser/MarkdownNode';
import { renderInlineContent } from './renderInlineContent';
import { Table } from './Table';

const styles = StyleSheet.create({
  heading1: { fontSize: 22, lineHeight: 28, letterSpacing: -0.4, marginTop: 4 },
  heading2: { fontSize: 19, lineHeight: 26, letterSpacing: -0.2, marginTop: 4 },
  heading3: { fontSize: 17, lineHeight: 24 },
});

function createBlockElement(node: MarkdownNode, colors: Colors): ReactElement | null {
  const { key, type } = node;
  const renderChildren = () => node.children.map((child) => renderBlock(child, colors));
  switch (type) {
    case 'paragraph':
      return renderInlineContent(node, colors);
    case 'heading1':
    case 'heading2':
    case 'heading3':
      return renderInlineContent(node, colors, {
        role: 'heading',
        weight: 'bold',
        style: styles[type],
      });
    case 'heading4':
    case 'heading5':
    case 'heading6':
      return renderInlineContent(node, colors, { role: 'heading', weight: 'semibold' });
    case 'bullet_list':
    case 'ordered_list':
      return (
        <View key={key} role="list" className="gap-1.5">
          {renderChildren()}
        </View>
      );
    case 'list_item':
      return (
        <ListItem key={key} node={node}>
          {renderChildren()}
        </ListItem>
      );
    case 'blockquote':
      return (
        <View key={key} className="gap-3 border-l-[3px] border-outline pl-3">
          {renderChildren()}
        </View>
      );
    case 'fence':
    case 'code_block':
      return <CodeBlock key={key} source={node.content} info={node.sourceInfo} />;
    case 'table':
      return <Table key={key} node={node} />;
    case 'math_block':
      return <DisplayFormula key={key} tex={node.content} source={node.markup} />;
    case 'hr':
      return <Divider key={key} />;
    default:
      return null;
  }
}

export const renderBlock: NodeRenderer = memoizeByNode(createBlockElement);
