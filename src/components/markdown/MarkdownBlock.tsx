import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Card';

import { CodeBlock } from './code/CodeBlock';
import { InlineContent } from './InlineContent';
import { ListItem } from './ListItem';
import { DisplayFormula } from './math/Formula';
import { getItemNumber, type MarkdownNode } from './parser/MarkdownNode';
import { Table } from './Table';

const styles = StyleSheet.create({
  heading1: { fontSize: 22, lineHeight: 28, letterSpacing: -0.4, marginTop: 4 },
  heading2: { fontSize: 19, lineHeight: 26, letterSpacing: -0.2, marginTop: 4 },
  heading3: { fontSize: 17, lineHeight: 24 },
});

function renderChildBlocks(node: MarkdownNode): ReactElement[] {
  return node.children.map((child) => <MarkdownBlock key={child.key} node={child} />);
}

function renderList(list: MarkdownNode): ReactElement {
  return (
    <View role="list" className="gap-1.5">
      {list.children.map((item) => (
        <ListItem
          key={item.key}
          node={item}
          itemNumber={getItemNumber(list, item)}
          renderContent={renderChildBlocks}
        />
      ))}
    </View>
  );
}

/** Renders one block. The parser keeps the identity of an unchanged node, so `memo` skips it. */
export const MarkdownBlock = memo(function MarkdownBlock({
  node,
}: {
  node: MarkdownNode;
}): ReactElement | null {
  switch (node.type) {
    case 'paragraph':
      return <InlineContent node={node} />;
    case 'heading1':
    case 'heading2':
    case 'heading3':
      return <InlineContent node={node} role="heading" weight="bold" style={styles[node.type]} />;
    case 'heading4':
    case 'heading5':
    case 'heading6':
      return <InlineContent node={node} role="heading" weight="semibold" />;
    case 'bullet_list':
    case 'ordered_list':
      return renderList(node);
    case 'blockquote':
      return (
        <View className="gap-3 border-l-[3px] border-outline pl-3">{renderChildBlocks(node)}</View>
      );
    case 'fence':
    case 'code_block':
      return <CodeBlock source={node.content} info={node.sourceInfo} />;
    case 'table':
      return <Table node={node} />;
    case 'math_block':
      return <DisplayFormula tex={node.content} source={node.markup} />;
    case 'hr':
      return <Divider />;
    default:
      return null;
  }
});
