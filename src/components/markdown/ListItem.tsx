import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { getNodeText, type MarkdownNode } from './parser/MarkdownNode';
import { isRightToLeft } from './textDirection';

function TaskMarker({ isDone }: { isDone: boolean }): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <View
      accessible
      role="img"
      aria-label={t(isDone ? 'markdown.taskDone' : 'markdown.taskOpen')}
      className="pt-0.5"
    >
      <Icon
        name={isDone ? 'check-box' : 'check-box-outline-blank'}
        size={20}
        tone={isDone ? 'accent' : 'secondary'}
      />
    </View>
  );
}

const ListMarker = memo(function ListMarker({
  task,
  itemNumber,
}: {
  task: string | undefined;
  itemNumber: number | null;
}): ReactElement {
  if (task) return <TaskMarker isDone={task === 'done'} />;
  return (
    <Text variant="message" tone="secondary" isTabular className="min-w-4 text-center">
      {itemNumber === null ? '•' : `${itemNumber}.`}
    </Text>
  );
});

interface ListItemProps {
  node: MarkdownNode;
  /** Null in a bullet list. */
  itemNumber: number | null;
  renderBlock: (node: MarkdownNode) => ReactElement | null;
}

export const ListItem = memo(function ListItem({
  node,
  itemNumber,
  renderBlock,
}: ListItemProps): ReactElement {
  return (
    <View
      role="listitem"
      className={clsx('gap-2', isRightToLeft(getNodeText(node)) ? 'flex-row-reverse' : 'flex-row')}
    >
      <ListMarker task={node.attributes.task} itemNumber={itemNumber} />
      <View className="flex-1 gap-1.5">{node.children.map(renderBlock)}</View>
    </View>
  );
});
