import type { ReactElement } from 'react';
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

const blockElements = new WeakMap<MarkdownNode, ReactElement | null>();

function createListElement(list: MarkdownNode): ReactElement {
  return (
    <View key={list.key} role="list" className="gap-1.5">
      {list.children.map((item) => (
        <ListItem
          key={item.key}
          node={item}
          itemNumber={getItemNumber(list, item)}
          renderBlock={renderBlock}
        />
      ))}
    </View>
  );
}

function createBlockElement(node: MarkdownNode): ReactElement | null {
  const { key, type } = node;
  switch (type) {
    case 'paragraph':
      return <InlineContent key={key} node={node} />;
    case 'heading1':
    case 'heading2':
    case 'heading3':
      return (
        <InlineContent key={key} node={node} role="heading" weight="bold" style={styles[type]} />
      );
    case 'heading4':
    case 'heading5':
    case 'heading6':
      return <InlineContent key={key} node={node} role="heading" weight="semibold" />;
    case 'bullet_list':
    case 'ordered_list':
      return createListElement(node);
    case 'blockquote':
      return (
        <View key={key} className="gap-3 border-l-[3px] border-outline pl-3">
          {node.children.map(renderBlock)}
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

/**
 * Returns the same element for the same node, which React skips. Unlike `memo`, this also saves
 * creating an element for every earlier block on each update of a long reply.
 */
export function renderBlock(node: MarkdownNode): ReactElement | null {
  const element = blockElements.get(node) ?? createBlockElement(node);
  blockElements.set(node, element);
  return element;
}
